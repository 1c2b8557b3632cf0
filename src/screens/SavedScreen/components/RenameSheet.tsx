import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {StatusLine} from '@/components/StatusLine';
import {TextField} from '@/components/TextField';
import {BottomSheet} from '@/modals/BottomSheet';
import {WriteFailure} from '@/places/components/WriteFailure';
import {useOpenPlace} from '@/places/useOpenPlace';
import {useSavedPlaceActions} from '@/places/useSavedPlaceActions';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import {
  MAX_SAVED_NAME_LENGTH,
  type SavedPlace,
  savedNameSchema,
} from '@gilnoon/domain';

interface RenameSheetProps {
  savedPlace: SavedPlace;
  onDelete(savedPlace: SavedPlace): void;
  onClose(): void;
}

export function RenameSheet({
  savedPlace,
  onDelete,
  onClose,
}: RenameSheetProps): ReactElement {
  const {t} = useTranslation('saved');
  const announcer = useAnnouncer();
  const openPlace = useOpenPlace();
  const {renamePlace, failureMessage} = useSavedPlaceActions();
  const [text, setText] = useState(savedPlace.customName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = savedNameSchema.safeParse(text);
  const nameError = t('nameError', {max: MAX_SAVED_NAME_LENGTH});
  const hasUnsavedName =
    text.trim() !== '' && text.trim() !== savedPlace.customName;
  const isDiscardOffered = hasUnsavedName && isConfirmingDiscard;

  function submitName(): void {
    if (name.success) {
      renamePlace(savedPlace, name.data, onClose);
    } else {
      announcer.announce(nameError);
    }
  }

  /** Returns false, and asks first, if closing would lose typed text. */
  function requestClose(): boolean {
    if (hasUnsavedName && !isConfirmingDiscard) {
      setIsConfirmingDiscard(true);
      announcer.announce(t('unsavedName'));
      return false;
    }
    onClose();
    return true;
  }

  return (
    <BottomSheet
      title={t(isDiscardOffered ? 'unsavedName' : 'rename')}
      onClose={requestClose}
      primaryAction={
        <Button
          label={t('saveName')}
          confirmation={null}
          onPress={submitName}
        />
      }>
      <TextField
        label={t('nameLabel')}
        defaultValue={savedPlace.customName}
        onChangeText={setText}
        onSubmitEditing={submitName}
        isInvalid={!name.success}
        multiline
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
      {name.success ? (
        <AppText variant="caption" color="textMuted">
          {t('nameLength', {
            length: Array.from(name.data).length,
            max: MAX_SAVED_NAME_LENGTH,
          })}
        </AppText>
      ) : (
        <StatusLine icon={CircleAlert} text={nameError} color="danger" />
      )}
      <WriteFailure message={failureMessage} />
      {isDiscardOffered ? (
        <Button
          variant="secondary"
          label={t('discardName')}
          onPress={onClose}
        />
      ) : (
        <ButtonPair>
          <Button
            variant="secondary"
            icon={Info}
            label={t('details')}
            onPress={() => requestClose() && openPlace(savedPlace.place)}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t('delete')}
            confirmation={null}
            onPress={() => {
              onClose();
              onDelete(savedPlace);
            }}
          />
        </ButtonPair>
      )}
    </BottomSheet>
  );
}
