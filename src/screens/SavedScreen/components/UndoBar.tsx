import {useAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {deletedPlacesAtom} from '@/places/useSavedPlaceActions';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {Place} from '@gilnoon/domain';

interface UndoBarProps {
  onRestore(place: Place): void;
}

/** Offers the latest deletion, then the one before it. It has no timeout. From 200% text, only its buttons fit. */
export function UndoBar({onRestore}: UndoBarProps): ReactElement | null {
  const {t} = useTranslation(['saved', 'common']);
  const {isLargeText, isStacked} = useTextScale();
  const [deletedPlaces, setDeletedPlaces] = useAtom(deletedPlacesAtom);
  const latest = deletedPlaces.at(-1);
  if (!latest) {
    return null;
  }
  const name = latest.customName;
  return (
    <View
      className={mergeClasses(
        'mx-4 my-2 rounded-card bg-surface pl-4',
        !isLargeText && 'flex-row items-center gap-2',
      )}>
      {!isStacked && (
        <AppText className={isLargeText ? 'pr-4 pt-3' : 'flex-1 py-2'}>
          {t('succeeded.delete', {name})}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center justify-between">
        <Button
          variant="link"
          label={t('undoNamed', {name})}
          text={t('undo')}
          confirmation={null}
          onPress={() => onRestore(latest.place)}
          className="-ml-1.5"
        />
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common:close')}
          onPress={() => setDeletedPlaces([])}
        />
      </View>
    </View>
  );
}
