import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
  toRadians,
} from '@gilnoon/domain';

interface LineSegment {
  from: Coordinates;
  to: Coordinates;
}

export interface Projection<Segment> {
  segment: Segment;
  point: Coordinates;
  distanceM: number;
}

function projectOnSegment(
  position: Coordinates,
  {from, to}: LineSegment,
): Coordinates {
  const bearingDeg = getBearingDeg(from, to);
  const alongM =
    getDistanceM(from, position) *
    Math.cos(toRadians(getBearingDeg(from, position) - bearingDeg));
  return offsetCoordinates(
    from,
    bearingDeg,
    Math.min(Math.max(alongM, 0), getDistanceM(from, to)),
  );
}

/** Returns the point of `segments`, which must not be empty, that is nearest to `position`. */
export function findNearestPoint<Segment extends LineSegment>(
  position: Coordinates,
  segments: Segment[],
): Projection<Segment> {
  return segments
    .map(segment => {
      const point = projectOnSegment(position, segment);
      return {segment, point, distanceM: getDistanceM(position, point)};
    })
    .reduce((nearest, candidate) =>
      candidate.distanceM < nearest.distanceM ? candidate : nearest,
    );
}
