import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BackHeader} from '@/components/BackHeader';
import {Button} from '@/components/Button';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import type {RootScreenProps} from '@/navigation/routes';
import {SensorStatus} from '@/places/components/SensorStatus';
import {useSavedPlaces} from '@/places/useSavedPlaces';
import {useTextScale} from '@/theme/useTextScale';

import {EntranceSection} from './components/EntranceSection';
import {ListenButton} from './components/ListenButton';
import {PlaceDirection} from './components/PlaceDirection';
import {PlaceFacts} from './components/PlaceFacts';
import {PlaceHeading} from './components/PlaceHeading';
import {RoadMedianWarning} from './components/RoadMedianWarning';
import {SecondaryActions} from './components/SecondaryActions';
import {useOrderedEntrances} from './hooks/useOrderedEntrances';

export function PlaceInfoScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceInfo'>): ReactElement {
  const {place} = route.params;
  const {t} = useTranslation('place');
  const {isStacked} = useTextScale();
  const entrances = useOrderedEntrances(place);
  const savedPlace = useSavedPlaces().data?.find(
    ({placeId}) => placeId === place.id,
  );
  // From 200% text these scroll. They precede the entrances, of which a station has a dozen.
  const secondaryActions = (
    <SecondaryActions place={place} savedPlace={savedPlace} />
  );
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
        secondaryActions={!isStacked && secondaryActions}>
        <View className="flex-row flex-wrap items-center justify-between">
          <BackHeader />
          <ListenButton place={place} entrances={entrances} />
        </View>
        <PlaceHeading place={place} savedName={savedPlace?.customName} />
        {place.isInRoadMedian && <RoadMedianWarning />}
        <PlaceDirection place={place} />
        <SensorStatus />
        {isStacked && secondaryActions}
        <PlaceFacts place={place} />
        <EntranceSection place={place} entrances={entrances} />
      </ScrollLayout>
    </ScreenFrame>
  );
}
