import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {getDistanceM, roundSpokenDistanceM} from '@gilnoon/domain';

import {type Endpoint, getEndpointPosition} from '../Endpoint';
import {usableFixAtom} from '../usableFix';

/** Beyond the largest off-route threshold plus the error of a good fix. */
const FAR_DISTANCE_M = 50;

/** Returns the walker's rounded distance from a chosen start if it is far, and otherwise `null`. */
export function useFarStartDistanceM(start: Endpoint | null): number | null {
  const distanceAtom = useMemo(
    () =>
      atom(get => {
        const fix = get(usableFixAtom);
        const distanceM =
          start && fix ? getDistanceM(fix, getEndpointPosition(start)) : 0;
        return distanceM > FAR_DISTANCE_M
          ? roundSpokenDistanceM(distanceM)
          : null;
      }),
    [start],
  );
  return useAtomValue(distanceAtom);
}
