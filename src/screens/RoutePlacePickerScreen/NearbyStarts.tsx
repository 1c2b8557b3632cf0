import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {listOriginAtom} from '@/places/listOrigin';
import {sortByDistance} from '@/places/measurePlace';
import {toExitPlace} from '@/places/toExitPlace';
import {useFacilities} from '@/places/useFacilities';
import type {Place} from '@gilnoon/domain';

import {PlaceSection} from './PlaceSection';

const MAX_ROWS_PER_SECTION = 4;

/** Exits and shops that a walker can recognize at street level. A rough fix is enough to list them. */
export function NearbyStarts({
  onSelect,
}: {
  onSelect(place: Place): void;
}): ReactElement {
  const {t} = useTranslation('routeSetup');
  const origin = useAtomValue(listOriginAtom);
  const stations = useFacilities('subway').places;
  const stores = useFacilities('convenience').places;
  const cafes = useFacilities('cafe').places;

  const [exits, shops] = useMemo(() => {
    const pickNearest = (places: Place[]): Place[] =>
      origin
        ? sortByDistance(places, origin).slice(0, MAX_ROWS_PER_SECTION)
        : [];
    return [
      pickNearest(
        stations.flatMap(station =>
          station.entrances.map(exit => toExitPlace(station, exit)),
        ),
      ),
      pickNearest(
        [...stores, ...cafes].filter(
          shop => !shop.isUnderground && (shop.floor ?? 1) === 1,
        ),
      ),
    ];
  }, [origin, stations, stores, cafes]);

  return (
    <>
      <PlaceSection
        title={t('picker.exits')}
        places={exits}
        onSelect={onSelect}
      />
      <PlaceSection
        title={t('picker.nearby')}
        places={shops}
        onSelect={onSelect}
      />
    </>
  );
}
