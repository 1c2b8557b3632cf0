import {type ReactElement, useState} from 'react';
import {FlatList, View} from 'react-native';

import {SurroundingsMap} from '@/map/SurroundingsMap';
import {PlaceRow} from '@/places/components/PlaceRow';
import {SensorStatus} from '@/places/components/SensorStatus';
import {useOpenPlace} from '@/places/useOpenPlace';
import {useTextScale} from '@/theme/useTextScale';
import type {FacilityCategory} from '@gilnoon/domain';

import {useFacilities} from '../hooks/useFacilities';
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
  const openPlace = useOpenPlace();
  const CategoryPicker = useTextScale().isLargeText
    ? CategoryMenu
    : CategoryChips;

  function selectCategory(newCategory: FacilityCategory): void {
    setCategory(newCategory);
    requestSummary();
  }

  function refreshList(): void {
    facilities.refresh();
    requestSummary();
  }

  // Not FlashList: it recycles views out of list order, and a screen reader follows the view order.
  return (
    <FlatList
      data={facilities.places}
      keyExtractor={place => place.id}
      renderItem={({item}) => <PlaceRow place={item} onPress={openPlace} />}
      removeClippedSubviews={false}
      contentContainerClassName="grow px-4 pb-3 pt-2"
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          <AroundHeader />
          <ArrivalCard />
          {facilities.status !== 'locating' && (
            <>
              <ServiceAreaBanner />
              <SurroundingsMap places={facilities.places} />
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
      ListFooterComponentStyle={
        facilities.places.length === 0 ? {flexGrow: 1} : undefined
      }
      ListFooterComponent={
        <FacilityListFooter
          facilities={facilities}
          category={category}
          onRefresh={refreshList}
        />
      }
    />
  );
}
