import type {LocationFix} from '@/services/sensors';

import {type RouteLine, isAgainstRoute} from './routeLine';

/** Below 1, so that noise in the speed does not add up and the estimate returns to the match. */
const SPEED_RATIO = 0.8;
const MAX_LEAD_M = 20;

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
  const isWalkingBack =
    courseDeg !== null && isAgainstRoute(line, matchedOffsetM, courseDeg);
  const advanceM =
    (speedMps ?? 0) * elapsedS * (isWalkingBack ? -1 : SPEED_RATIO);
  return Math.max(
    matchedOffsetM,
    Math.min(previousM + advanceM, matchedOffsetM + MAX_LEAD_M),
  );
}
