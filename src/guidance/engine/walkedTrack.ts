import {
  type Coordinates,
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
} from '@gilnoon/domain';

/** Wide enough that a walker who retraces the track is recognized despite GPS error. */
const POINT_SPACING_M = 6;
const MAX_POINT_COUNT = 30;
/** The ground between two points that are farther apart was not seen to be walked. */
const MAX_GAP_M = 15;
/** A point this near the route counts as on it. */
const ON_ROUTE_M = 10;
const MIN_DEPARTURE_POINT_COUNT = 2;
const MAX_COURSE_DEVIATION_DEG = 45;

export interface TrackPoint extends Coordinates {
  routeDistanceM: number;
  /** The direction of walking; `null` if the walker stood or it is unknown. */
  courseDeg: number | null;
}

export interface WayBack {
  bearingDeg: number;
  distanceM: number;
}

/** Returns the recent track, oldest first. Returning to an earlier point drops everything after it. */
export function extendTrack(
  track: TrackPoint[],
  point: TrackPoint,
): TrackPoint[] {
  const revisitedIndex = track.findIndex(
    earlier => getDistanceM(earlier, point) < POINT_SPACING_M,
  );
  if (revisitedIndex !== -1) {
    return track.slice(0, revisitedIndex + 1);
  }
  const isContinuous =
    track.length > 0 &&
    getDistanceM(track[track.length - 1], point) <= MAX_GAP_M;
  return isContinuous ? [...track, point].slice(-MAX_POINT_COUNT) : [point];
}

/** Returns the way along `track` to where it left the route, or `null` if it does not reach back that far. */
export function findWayBack(
  track: TrackPoint[],
  position: Coordinates,
): WayBack | null {
  const departure = getDeparture(track);
  if (departure.length === 0 || departure[0].routeDistanceM > ON_ROUTE_M) {
    return null;
  }
  // The newest point is too near for a stable bearing.
  const waypoints = departure.slice(0, Math.max(1, departure.length - 1));
  const path = [position, ...waypoints.reverse()];
  const distanceM = path
    .slice(1)
    .reduce((sumM, point, index) => sumM + getDistanceM(path[index], point), 0);
  return {bearingDeg: getBearingDeg(position, path[1]), distanceM};
}

/** True if the walker left the route on foot toward `bearingDeg`. In GPS drift the course does not follow the position. */
export function hasWalkedToward(
  track: TrackPoint[],
  bearingDeg: number,
): boolean {
  const points = getDeparture(track).filter(
    ({courseDeg}) =>
      courseDeg !== null &&
      Math.abs(getAngleDifferenceDeg(courseDeg, bearingDeg)) <=
        MAX_COURSE_DEVIATION_DEG,
  );
  return points.length >= MIN_DEPARTURE_POINT_COUNT;
}

/** Returns the end of `track`, from its last closest approach to the route. */
function getDeparture(track: TrackPoint[]): TrackPoint[] {
  let index = track.length - 1;
  while (
    index > 0 &&
    (track[index].routeDistanceM > ON_ROUTE_M ||
      track[index - 1].routeDistanceM < track[index].routeDistanceM - 1)
  ) {
    index--;
  }
  return track.slice(Math.max(0, index));
}
