import type {Coordinates} from './coordinates';

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any angle to the range [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). Positive is clockwise. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/** Returns the position `distanceM` from `origin` along the great circle with initial bearing `bearingDeg`. */
export function offsetCoordinates(
  origin: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) +
      Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return {lat: toDegrees(lat), lon: origin.lon + toDegrees(lonDelta)};
}
