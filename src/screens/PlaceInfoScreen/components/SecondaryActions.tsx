import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {WriteFailure} from '@/places/components/WriteFailure';
import {useSavedPlaceActions} from '@/places/useSavedPlaceActions';
import type {Place, SavedPlace} from '@gilnoon/domain';

interface SecondaryActionsProps {
  place: Place;
  savedPlace: SavedPlace | undefined;
}

export function SecondaryActions({
  place,
  savedPlace,
}: SecondaryActionsProps): ReactElement {
  const {t} = useTranslation('place');
  const navigation = useNavigation();
  const {savePlace, deletePlace, failureMessage} = useSavedPlaceActions();
  return (
    <>
      <ButtonPair>
        <Button
          variant="secondary"
          icon={Flag}
          label={t('startHere')}
          className="px-1.5"
          onPress={() => navigation.navigate('RouteSetup', {start: place})}
        />
        <Button
          variant="secondary"
          icon={savedPlace ? BookmarkCheck : Bookmark}
          label={t(savedPlace ? 'unsave' : 'save')}
          text={t(savedPlace ? 'saved' : 'save')}
          confirmation={null}
          onPress={() =>
            savedPlace ? deletePlace(savedPlace) : savePlace(place)
          }
        />
      </ButtonPair>
      <WriteFailure message={failureMessage} />
    </>
  );
}
