import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  toRadians,
} from '@gilnoon/domain';

/** Wide enough that a walker who retraces the track is recognized despite GPS error. */
const POINT_SPACING_M = 6;
const MAX_POINT_COUNT = 30;
/** The ground between two points that are farther apart was not seen to be walked. */
const MAX_GAP_M = 15;
/** A point this near the route counts as on it. */
const ON_ROUTE_M = 10;
/** Less than the smallest off-route threshold, and more than the sum of the noise in the course. */
const MIN_DEPARTURE_M = 10;

export interface TrackPoint extends Coordinates {
  routeDistanceM: number;
  isWalking: boolean;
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
export function getWayBack({
  track,
  fix: position,
}: {
  track: TrackPoint[];
  fix: Coordinates | null;
}): WayBack | null {
  const departure = getDeparture(track);
  if (
    position === null ||
    departure.length === 0 ||
    departure[0].routeDistanceM > ON_ROUTE_M
  ) {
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

/** True if the walker left the route on foot toward `bearingDeg`, at any angle. In GPS drift the course does not follow the position. */
export function hasWalkedToward(
  track: TrackPoint[],
  bearingDeg: number,
): boolean {
  const departure = getDeparture(track);
  const walkedM = departure
    .slice(1)
    .reduce(
      (sumM, point, index) =>
        sumM + getWalkedDistanceM(departure[index], point, bearingDeg),
      0,
    );
  return walkedM >= MIN_DEPARTURE_M;
}

/** Returns the component toward `bearingDeg` of the walk between two points. Without a course, the positions are trusted. */
function getWalkedDistanceM(
  from: TrackPoint,
  to: TrackPoint,
  bearingDeg: number,
): number {
  const courseDeg = to.courseDeg ?? getBearingDeg(from, to);
  return to.isWalking
    ? getDistanceM(from, to) * Math.cos(toRadians(courseDeg - bearingDeg))
    : 0;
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
