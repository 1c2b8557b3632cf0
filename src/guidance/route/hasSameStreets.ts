import type {GuidedRoute} from './guidedRoute';
import {getCoordinatesAt, getDistanceToLineM} from './routeLine';

const SAMPLE_INTERVAL_M = 10;
/** Less than the width of a street, so that the opposite sidewalk counts as different. */
const TOLERANCE_M = 4;

/** True if the mapped part of `next` lies on `previous`. */
export function hasSameStreets(
  previous: GuidedRoute,
  next: GuidedRoute,
): boolean {
  for (
    let offsetM = next.pathStartM;
    offsetM <= next.pathEnd.offsetM;
    offsetM += SAMPLE_INTERVAL_M
  ) {
    const position = getCoordinatesAt(next.line, offsetM);
    if (getDistanceToLineM(previous.line, position) > TOLERANCE_M) {
      return false;
    }
  }
  return true;
}
