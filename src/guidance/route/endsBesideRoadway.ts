import {type Route, getDistanceM} from '@gilnoon/domain';

/** Covers the rounding of coordinates. */
const SAME_POSITION_M = 1;

/** True when the destination lies in the roadway, so the polyline ends on the sidewalk. Nothing may point at such a destination. */
export function endsBesideRoadway({polyline, destination}: Route): boolean {
  return (
    getDistanceM(polyline[polyline.length - 1], destination) > SAME_POSITION_M
  );
}
