import {
  type Coordinates,
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
} from '@gilnoon/domain';

/**
 * A position in an equirectangular projection, in meters. Its east-west scale is within 5%
 * throughout South Korea, which suffices for searching. Reported distances use the haversine formula.
 */
export interface Point {
  x: number;
  y: number;
}

const STANDARD_PARALLEL_DEG = 37;
const METERS_PER_LAT_DEG = toRadians(1) * EARTH_RADIUS_M;
const METERS_PER_LON_DEG =
  METERS_PER_LAT_DEG * Math.cos(toRadians(STANDARD_PARALLEL_DEG));

export function toPoint({lat, lon}: Coordinates): Point {
  return {x: lon * METERS_PER_LON_DEG, y: lat * METERS_PER_LAT_DEG};
}

/** Rounds to 7 decimals, which is about a centimeter. */
export function toCoordinates({x, y}: Point): Coordinates {
  return {
    lat: Math.round((1e7 * y) / METERS_PER_LAT_DEG) / 1e7,
    lon: Math.round((1e7 * x) / METERS_PER_LON_DEG) / 1e7,
  };
}

export function roundToCentimeters(lengthM: number): number {
  return Math.round(100 * lengthM) / 100;
}

export function getPlanarDistanceM(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getPlanarLengthM(points: Point[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getPlanarDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Clockwise from north, in (-180, 180]. */
export function getPlanarBearingDeg(from: Point, to: Point): number {
  return toDegrees(Math.atan2(to.x - from.x, to.y - from.y));
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export function projectOntoSegment(
  point: Point,
  from: Point,
  to: Point,
): Point {
  const squaredLength = (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
  const dotProduct =
    (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const fraction = squaredLength === 0 ? 0 : dotProduct / squaredLength;
  return interpolatePoint(from, to, Math.min(1, Math.max(0, fraction)));
}

function isOnLeft(point: Point, from: Point, to: Point): boolean {
  return (
    (to.x - from.x) * (point.y - from.y) > (to.y - from.y) * (point.x - from.x)
  );
}

export function doSegmentsIntersect(
  firstFrom: Point,
  firstTo: Point,
  secondFrom: Point,
  secondTo: Point,
): boolean {
  return (
    isOnLeft(secondFrom, firstFrom, firstTo) !==
      isOnLeft(secondTo, firstFrom, firstTo) &&
    isOnLeft(firstFrom, secondFrom, secondTo) !==
      isOnLeft(firstTo, secondFrom, secondTo)
  );
}
