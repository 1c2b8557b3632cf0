import type {EdgeKind, Obstacle} from './Graph';
import type {Snap} from './Snap';
import {type Point, interpolatePoint} from './plane';

export interface Candidate extends Snap {
  edgeKind: EdgeKind;
  /** From the requested position to `point`. */
  distanceM: number;
  /** `distanceM` plus penalties. The lowest score wins. */
  scoreM: number;
}

/** Returns the kind of each obstacle that the segment between two points crosses. */
export type ObstacleLookup = (start: Point, end: Point) => Obstacle['kind'][];

/** A wall probably has a gate somewhere, but a link that crosses none is better. */
const BARRIER_PENALTY_M = 60;
/** A position in the roadway with a path this near is on that path: an island, or a sidewalk beside an overestimated road. */
const MAX_ROADWAY_LINK_M = 3;
/** Any other position in the roadway is GPS drift, or a place that is misplaced, underground or overhead. Both reach about this far. */
const MAX_UNLINKED_DISTANCE_M = 40;
/** A position in the roadway that is farther from a bus platform belongs to a sidewalk. */
const MAX_PLATFORM_DISTANCE_M = 8;
/** A position this near a center line is on neither side of its road. */
const CENTER_LINE_RADIUS_M = 1.5;

/** Returns null when the link would cross a road, a railway or water. */
export function applyLinkRules(
  position: Point,
  candidate: Candidate,
  findObstacleKinds: ObstacleLookup,
): Candidate | null {
  const crossedKinds = findObstacleKinds(position, candidate.point);
  const scoreM = candidate.scoreM + crossedKinds.length * BARRIER_PENALTY_M;
  return crossedKinds.every(kind => kind === 'barrier')
    ? {...candidate, scoreM}
    : null;
}

/** True when `position` is on a center line or has one behind it, seen from the candidate. */
function isAmongCenterLines(
  position: Point,
  {point, distanceM}: Candidate,
  findObstacleKinds: ObstacleLookup,
): boolean {
  return findObstacleKinds(
    interpolatePoint(position, point, CENTER_LINE_RADIUS_M / distanceM),
    interpolatePoint(position, point, -1),
  ).includes('road');
}

/** For a position in the roadway, which gets no link. It keeps to its side of the road, if it has one. */
export function applyRoadwayRules(
  position: Point,
  candidate: Candidate,
  findObstacleKinds: ObstacleLookup,
): Candidate | null {
  const {distanceM, edgeKind, point} = candidate;
  const maxDistanceM =
    edgeKind === 'platform' ? MAX_PLATFORM_DISTANCE_M : MAX_UNLINKED_DISTANCE_M;
  const crossesRoad = findObstacleKinds(position, point).includes('road');
  if (
    distanceM > maxDistanceM ||
    (crossesRoad && !isAmongCenterLines(position, candidate, findObstacleKinds))
  ) {
    return null;
  }
  return applyLinkRules(
    position,
    {...candidate, isLinked: distanceM <= MAX_ROADWAY_LINK_M && !crossesRoad},
    (start, end) =>
      findObstacleKinds(start, end).filter(kind => kind !== 'road'),
  );
}
