import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Flag from 'lucide-react-native/icons/flag';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BackHeader} from '@/components/BackHeader';
import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import type {RootScreenProps} from '@/navigation/routes';
import {SensorStatus} from '@/places/components/SensorStatus';
import {WriteFailure} from '@/places/components/WriteFailure';
import {useSavedPlaceActions} from '@/places/useSavedPlaceActions';
import {useSavedPlaces} from '@/places/useSavedPlaces';

import {EntranceSection} from './components/EntranceSection';
import {ListenButton} from './components/ListenButton';
import {PlaceDirection} from './components/PlaceDirection';
import {PlaceFacts} from './components/PlaceFacts';
import {PlaceHeading} from './components/PlaceHeading';
import {RoadMedianWarning} from './components/RoadMedianWarning';

export function PlaceInfoScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceInfo'>): ReactElement {
  const {place} = route.params;
  const {t} = useTranslation('place');
  const savedPlace = useSavedPlaces().data?.find(
    ({placeId}) => placeId === place.id,
  );
  const {savePlace, deletePlace, failureMessage} = useSavedPlaceActions();
  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={
          <Button
            icon={Navigation2}
            label={t('goHere')}
            onPress={() =>
              navigation.navigate('RouteSetup', {destination: place})
            }
          />
        }
        secondaryActions={
          <>
            <ButtonPair>
              <Button
                variant="secondary"
                icon={Flag}
                label={t('startHere')}
                className="px-1.5"
                onPress={() =>
                  navigation.navigate('RouteSetup', {start: place})
                }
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
        }>
        <View className="flex-row flex-wrap items-center justify-between">
          <BackHeader />
          <ListenButton place={place} />
        </View>
        <PlaceHeading place={place} savedName={savedPlace?.customName} />
        <PlaceDirection place={place} />
        <SensorStatus />
        {place.isInRoadMedian && <RoadMedianWarning />}
        <PlaceFacts place={place} />
        <EntranceSection place={place} />
      </ScrollLayout>
    </ScreenFrame>
  );
}
