import type {Segment} from './SegmentIndex';
import {type Point, getPlanarDistanceM, projectOntoSegment} from './plane';

/** A position this near a center line is on neither side of its road. */
const CENTER_LINE_RADIUS_M = 1.5;
/** A position with center lines this near on opposite sides is between two carriageways. */
export const MEDIAN_RADIUS_M = 14;
/** Two points lie on opposite sides of a position when their distance is this share of the way through it. */
const OPPOSITE_DISTANCE_SHARE = 0.95;

/** Returns null for a position that has a side of the road. Misplaced and underground shops, and GPS drift, have none. */
export function locateInRoadway(
  position: Point,
  roadSegments: Segment[],
): 'center_line' | 'median' | null {
  const nearestPoints = roadSegments
    .map(({from, to}) => projectOntoSegment(position, from, to))
    .map(point => ({point, distanceM: getPlanarDistanceM(position, point)}))
    .filter(({distanceM}) => distanceM < MEDIAN_RADIUS_M);
  if (nearestPoints.some(({distanceM}) => distanceM < CENTER_LINE_RADIUS_M)) {
    return 'center_line';
  }
  const isBetweenRoads = nearestPoints.some(first =>
    nearestPoints.some(
      second =>
        getPlanarDistanceM(first.point, second.point) >
        OPPOSITE_DISTANCE_SHARE * (first.distanceM + second.distanceM),
    ),
  );
  return isBetweenRoads ? 'median' : null;
}
