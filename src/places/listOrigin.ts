import {atom} from 'jotai/vanilla';
import {selectAtom} from 'jotai/vanilla/utils';

import {locationFixAtom} from '@/atoms/position';
import type {LocationFix} from '@/services/sensors';
import {type Coordinates, getDistanceM} from '@gilnoon/domain';

/** About three times the median GPS error, so that standing still is not a move. */
export const MIN_MOVE_M = 15;
/** However poor a fix is, a displacement beyond this is a move. */
const MAX_IGNORED_DRIFT_M = 100;

function hasMoved(origin: Coordinates, fix: LocationFix): boolean {
  const driftM = Math.min(fix.accuracyM, MAX_IGNORED_DRIFT_M);
  return getDistanceM(origin, fix) > Math.max(MIN_MOVE_M, driftM);
}

interface OriginState {
  origin: Coordinates | null;
  resetCount: number;
}

const resetCountAtom = atom(0);

const originStateAtom = selectAtom(
  atom(get => ({fix: get(locationFixAtom), resetCount: get(resetCountAtom)})),
  ({fix, resetCount}, previous?: OriginState): OriginState =>
    fix &&
    previous?.origin &&
    previous.resetCount === resetCount &&
    !hasMoved(previous.origin, fix)
      ? previous
      : {origin: fix && {lat: fix.lat, lon: fix.lon}, resetCount},
);

/**
 * The position from which lists are fetched and sorted. It follows the walker only
 * after a real move, so rows keep their order. Setting it moves it to the latest fix.
 */
export const listOriginAtom = atom(
  get => get(originStateAtom).origin,
  (get, set) => set(resetCountAtom, get(resetCountAtom) + 1),
);

export const hasPositionAtom = atom(get => get(locationFixAtom) !== null);
