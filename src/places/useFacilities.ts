import {skipToken, useQuery} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import {useMemo} from 'react';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {
  type FacilityCategory,
  NEARBY_RADIUS_M,
  type Place,
} from '@gilnoon/domain';

import {getCell} from './geohashCell';
import {listOriginAtom} from './listOrigin';
import {type Facilities, loadFacilities} from './loadFacilities';
import {selectNearbyPlaces} from './measurePlace';

/** For this long, returning to a category or a cell reuses the server's reply. */
const STALE_TIME_MS = 5 * 60 * 1000;

export interface FacilityList {
  status: 'locating' | 'loading' | 'ready' | 'unavailable';
  /** Within the nearby radius, nearest first. */
  places: Place[];
  cachedAtMs: Facilities['cachedAtMs'];
  isFetching: boolean;
  refresh(): void;
}

/** Fetches once per geohash cell and re-sorts after each real move. */
export function useFacilities(category: FacilityCategory): FacilityList {
  const {services, repositories} = useAppRuntime();
  const [origin, resetOrigin] = useAtom(listOriginAtom);
  const cell = origin && getCell(origin);
  const {api, clock} = services;
  const query = useQuery({
    queryKey: ['facilities', category, cell],
    queryFn: cell
      ? ({signal}) =>
          loadFacilities(
            {api, clock, cache: repositories.facilityCache},
            {cell, category},
            signal,
          )
      : skipToken,
    staleTime: ({state}) =>
      state.data?.cachedAtMs === null ? STALE_TIME_MS : 0,
    // The rows stay while the next cell loads, but not while another category does.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === category ? previousData : undefined,
  });
  const {isError, isFetching, isPlaceholderData} = query;
  const facilities = isError ? undefined : query.data;
  const places = useMemo(
    () =>
      facilities && origin
        ? selectNearbyPlaces(facilities.places, origin, NEARBY_RADIUS_M)
        : [],
    [facilities, origin],
  );

  function getStatus(): FacilityList['status'] {
    if (!origin) {
      return 'locating';
    }
    if (isError && !isFetching) {
      return 'unavailable';
    }
    const isLoading = !facilities || (isPlaceholderData && places.length === 0);
    return isLoading ? 'loading' : 'ready';
  }

  return {
    status: getStatus(),
    places,
    cachedAtMs: facilities?.cachedAtMs ?? null,
    isFetching,
    refresh() {
      resetOrigin();
      query.refetch();
    },
  };
}
