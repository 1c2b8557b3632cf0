import {getZoom} from './projection';
import type {MapLayout} from './useMapLayout';

const FRAMED_PLACE_COUNT = 3;
/** The radius that is framed when there is no place. */
const DEFAULT_RADIUS_M = 60;
/** Beyond this, the streets around the walker become too fine to see. */
const MAX_RADIUS_M = 150;
/** A pin this far from the center clears the heading arrow. */
const ARROW_CLEARANCE_IN_PINS = 1.3;

/** Keeps the nearest places in the frame at every heading, unless that hides the very nearest under the arrow. `distancesM` is ascending. */
export function getSurroundingsZoom(
  lat: number,
  distancesM: number[],
  {height, pinSize}: MapLayout,
): number {
  const [nearestM = Infinity] = distancesM;
  const framedRadiusM =
    distancesM.slice(0, FRAMED_PLACE_COUNT).pop() ?? DEFAULT_RADIUS_M;
  const framingScale =
    Math.min(framedRadiusM, MAX_RADIUS_M) / ((height - pinSize) / 2);
  const clearingScale = nearestM / (pinSize * ARROW_CLEARANCE_IN_PINS);
  return getZoom(lat, Math.min(framingScale, clearingScale));
}
