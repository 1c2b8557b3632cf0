import {getAngleDifferenceDeg} from '@gilnoon/domain';

import type {EdgeKind, GraphCrossing, GraphEdge} from './Graph';
import {
  type Point,
  getPlanarBearingDeg,
  getPlanarDistanceM,
  projectOntoSegment,
} from './plane';

/** Every routing cost. The unit is one meter of mapped sidewalk. */
export const COSTS = {
  /** Cost per meter. */
  perMeter: {
    sidewalk: 1,
    /** Free of traffic, but with no curb to follow. */
    footway: 1.05,
    /** Almost always exists, but its position is a guess. */
    inferred_sidewalk: 1.08,
    /** Parked and moving vehicles. */
    shared_street: 1.2,
    /** Of two lines that disagree, the one farther from the traffic is the safer guess. */
    doubtful_sidewalk: 1.3,
    /** Only for reaching its bus stop: it is narrow, with traffic on both sides. */
    platform: 3,
    /** Can be unpaved, or shared with bicycles. */
    trail: 1.4,
    /** Inferred, and often across open ground. */
    connector: 1.3,
    /** Reversing vehicles and no edge to follow. */
    parking_aisle: 1.7,
    /** The mapped sidewalk beside it is the real one. */
    redundant_sidewalk: 2,
    /** No GPS, and doors that close at night. */
    indoor: 3,
    /** Time spent in the roadway. */
    crossing: 1.2,
    ramp: 1.1,
    stairs: 2,
    escalator: 2,
    elevator: 1,
  } satisfies Record<EdgeKind, number>,
  /** Added per meter underground, where there is no GPS and so no guidance. */
  undergroundPerMeter: 3,
  /** Going down to or up from an underground passage. */
  undergroundTransition: 75,
  /** Per flight: the main risk of a fall. */
  stairs: 250,
  /** Its moving edge and its direction are hard to detect with a cane. */
  escalator: 350,
  /** Finding the door and the buttons. */
  elevator: 40,
  /** Per crossing of a major road. */
  roadCrossing: {
    /** The walker hears when and where to cross. */
    audibleSignal: 10,
    /** Traffic stops, but the phase must be judged by ear. */
    signal: 30,
    /** Drivers must yield. */
    marked: 45,
    /** No protection: a last resort, and only on two lanes or fewer. */
    unmarked: 400,
  },
  /** Added to a crossing that bends: no step describes a turn between its curbs. */
  bentCrossing: 400,
  /** The mouth of a minor street costs this share of a road crossing, since its traffic is slow. */
  streetCrossingShare: 0.1,
  /** An unmarked mouth, before that share. */
  sideStreet: 60,
  /** Per right angle: each turn is a chance to lose the route. */
  turn: 10,
} as const;

/** A smaller change of direction costs nothing. */
const MIN_TURN_DEG = 30;
/** A walker who heads straight for the far curb stays on a crosswalk that strays less than this. */
const MAX_CROSSING_DEVIATION_M = 5;

export const WALKING_SPEED_MPS = 1;
/** Half of the red phase of a typical 120 s cycle with 30 s of green. */
export const SIGNAL_WAIT_S = 45;

function getCrossingCost({
  kind,
  hasSignal,
  hasAudibleSignal,
}: GraphCrossing): number {
  if (kind === 'side_street') {
    return COSTS.sideStreet;
  }
  if (kind === 'unmarked') {
    return COSTS.roadCrossing.unmarked;
  }
  if (hasAudibleSignal) {
    return COSTS.roadCrossing.audibleSignal;
  }
  return hasSignal ? COSTS.roadCrossing.signal : COSTS.roadCrossing.marked;
}

export function getStreetCrossingCost(crossing: GraphCrossing): number {
  return COSTS.streetCrossingShare * getCrossingCost(crossing);
}

/** Returns the cost of the turns within a line. */
function getBendCost(points: Point[]): number {
  const bearingsDeg = points
    .slice(1)
    .map((to, index) => getPlanarBearingDeg(points[index], to));
  return bearingsDeg
    .slice(1)
    .reduce(
      (cost, bearingDeg, index) =>
        cost +
        getTurnCost(
          Math.abs(getAngleDifferenceDeg(bearingsDeg[index], bearingDeg)),
        ),
      0,
    );
}

function isBent(points: Point[]): boolean {
  const [from, to] = [points[0], points[points.length - 1]];
  return points.some(
    point =>
      getPlanarDistanceM(point, projectOntoSegment(point, from, to)) >
      MAX_CROSSING_DEVIATION_M,
  );
}

export function getEdgeCost({
  kind,
  level,
  lengthM,
  crossing,
  points,
}: GraphEdge): number {
  const costPerMeter =
    COSTS.perMeter[kind] +
    (level === 'underground' ? COSTS.undergroundPerMeter : 0);
  const isLevelChange =
    kind === 'stairs' || kind === 'escalator' || kind === 'elevator';
  return (
    lengthM * costPerMeter +
    getBendCost(points) +
    (isLevelChange ? COSTS[kind] : 0) +
    (crossing ? getCrossingCost(crossing) : 0) +
    (crossing && isBent(points) ? COSTS.bentCrossing : 0)
  );
}

/** `angleDeg` is the absolute change of direction, 0 to 180. */
export function getTurnCost(angleDeg: number): number {
  return angleDeg < MIN_TURN_DEG ? 0 : (COSTS.turn * angleDeg) / 90;
}
