import {useStore} from 'jotai';
import {useMemo} from 'react';

import {locationFixAtom} from '@/atoms/position';
import {sortByDistance} from '@/places/measurePlace';
import type {Entrance, Place} from '@gilnoon/domain';

/** A station's exits are nearest first. They are sorted once, so they keep their order while the walker moves. */
export function useOrderedEntrances(place: Place): Entrance[] {
  const store = useStore();
  return useMemo(() => {
    const fix = store.get(locationFixAtom);
    return place.category === 'subway' && fix
      ? sortByDistance(place.entrances, fix)
      : place.entrances;
  }, [place, store]);
}
