import type {LocationFix} from '@/services/sensors';
import {getAngleDifferenceDeg} from '@gilnoon/domain';

import {type RouteLine, getChordBearingDeg} from './routeLine';

/** Below 1, so that noise in the speed does not add up and the estimate returns to the match. */
const SPEED_RATIO = 0.8;
const MAX_LEAD_M = 20;
/** Allows for a corner that the match has not reached yet. */
const MAX_COURSE_DEVIATION_DEG = 120;

/**
 * Returns how far along the route the walker may be. When GPS error drifts
 * backward, the match stalls although the phone reports walking, and a hazard
 * call would come late. With exact fixes the result is `matchedOffsetM`.
 */
export function advanceLeadingOffset(
  line: RouteLine,
  {
    previousM,
    matchedOffsetM,
    elapsedS,
  }: {previousM: number; matchedOffsetM: number; elapsedS: number},
  {speedMps, courseDeg}: LocationFix,
): number {
  const routeDeg = getChordBearingDeg(
    line,
    matchedOffsetM - 1,
    matchedOffsetM + 1,
  );
  const isWalkingBack =
    courseDeg !== null &&
    Math.abs(getAngleDifferenceDeg(routeDeg, courseDeg)) >
      MAX_COURSE_DEVIATION_DEG;
  const advanceM =
    (speedMps ?? 0) * elapsedS * (isWalkingBack ? -1 : SPEED_RATIO);
  return Math.max(
    matchedOffsetM,
    Math.min(previousM + advanceM, matchedOffsetM + MAX_LEAD_M),
  );
}
