import {useAtom, useSetAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {arrivedPlanAtom} from '@/atoms/guidance';
import {SurroundingsMap} from '@/map/SurroundingsMap';
import {PlaceDialRow} from '@/places/components/PlaceDialRow';
import {RowList} from '@/places/components/RowList';
import {SensorStatus} from '@/places/components/SensorStatus';
import {listOriginAtom} from '@/places/listOrigin';
import {useFacilities} from '@/places/useFacilities';
import {useOpenPlace} from '@/places/useOpenPlace';
import {useTextScale} from '@/theme/useTextScale';
import type {FacilityCategory} from '@gilnoon/domain';

import {useFacilityAnnouncements} from '../hooks/useFacilityAnnouncements';
import {AroundHeader} from './AroundHeader';
import {ArrivalCard} from './ArrivalCard';
import {CategoryChips} from './CategoryChips';
import {CategoryMenu} from './CategoryMenu';
import {FacilityListFooter} from './FacilityListFooter';
import {SavedDataLine} from './SavedDataLine';
import {ServiceAreaBanner} from './ServiceAreaBanner';

export function NearbyFacilities(): ReactElement {
  const [category, setCategory] = useState<FacilityCategory>('cafe');
  const facilities = useFacilities(category);
  const requestSummary = useFacilityAnnouncements(facilities);
  const resetListOrigin = useSetAtom(listOriginAtom);
  const [arrivedPlan, setArrivedPlan] = useAtom(arrivedPlanAtom);
  const openPlace = useOpenPlace();
  const {isLargeText, isStacked} = useTextScale();
  const CategoryPicker = isLargeText ? CategoryMenu : CategoryChips;
  // From 200% text the map follows the list, whose first row it would push off the screen.
  const map = <SurroundingsMap places={facilities.places} />;

  function selectCategory(newCategory: FacilityCategory): void {
    setCategory(newCategory);
    resetListOrigin();
    requestSummary();
  }

  function refreshList(): void {
    facilities.refresh();
    requestSummary();
  }

  return (
    <RowList
      items={facilities.places}
      renderRow={place => (
        <PlaceDialRow place={place} onPress={openPlace} className="mx-4" />
      )}
      headerElement={
        <View className="gap-3 px-4 py-2">
          <AroundHeader />
          {arrivedPlan && (
            <ArrivalCard
              plan={arrivedPlan}
              onDismiss={() => setArrivedPlan(null)}
            />
          )}
          {facilities.status !== 'locating' && (
            <>
              <ServiceAreaBanner />
              {!isStacked && map}
              <CategoryPicker
                selectedCategory={category}
                onSelect={selectCategory}
              />
              <SensorStatus />
            </>
          )}
          {facilities.cachedAtMs !== null && (
            <SavedDataLine cachedAtMs={facilities.cachedAtMs} />
          )}
        </View>
      }
      footerElement={
        <View className="grow gap-3 px-4 pb-3">
          <FacilityListFooter
            facilities={facilities}
            category={category}
            onRefresh={refreshList}
          />
          {isStacked && map}
        </View>
      }
    />
  );
}
