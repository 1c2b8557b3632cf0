import type {LocationFix} from '@/services/sensors';

import {
  type PlanePoint,
  type RouteLine,
  getPointAt,
  projectOntoLine,
  toPlanePoint,
} from './routeLine';

// Finds the walker's offset with the Viterbi algorithm over a window of offsets.
// GPS error changes slowly, so the likeliest walk is the one whose residual
// (fix minus route point) changes least. Unlike a nearest-point projection, this
// follows the route's shape under a constant error and does not hop between legs.

/** Per axis, and its correlation time: both measured between two phones on one walk. */
const ERROR_DEVIATION_M = 6;
const ERROR_CORRELATION_S = 45;

const CANDIDATE_SPACING_M = 2;
const WINDOW_M = 20;
const MAX_WALKING_SPEED_MPS = 2;
/** Costs are negative log-likelihoods. These two are per meter. */
const BACKWARD_COST = 0.1;
const SKIP_COST = 1;
/** The cost of a sudden change of the error, as when the phone finds other satellites. */
const ERROR_JUMP_COST = 1;

/** A match this far from the fix is given up for a part of the route that is twice as near. */
const RELOCATION_DISTANCE_M = 20;
/** In a search for the nearest point, 200 m along the route weigh as much as 10 m away from it. */
const SEARCH_PENALTY_RATIO = 0.05;

interface Candidate {
  offsetM: number;
  residual: PlanePoint;
  cost: number;
}

export interface RouteMatch {
  best: Candidate;
  candidates: Candidate[];
  fixPoint: PlanePoint;
  timestampMs: number;
}

/** Searches the whole route, preferring the part around `expectedOffsetM`. */
export function startMatch(
  line: RouteLine,
  fix: LocationFix,
  expectedOffsetM: number,
): RouteMatch {
  const {offsetM} = projectOntoLine(line, toPlanePoint(line, fix), {
    expectedOffsetM,
    penaltyRatio: SEARCH_PENALTY_RATIO,
  });
  return selectMatch(line, fix, offsetM, (_, residual) =>
    getErrorCost(residual),
  );
}

export function advanceMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const match = followMatch(line, previous, fix);
  const distanceM = getMatchDistanceM(match);
  if (distanceM <= RELOCATION_DISTANCE_M) {
    return match;
  }
  const relocated = startMatch(line, fix, match.best.offsetM);
  return getMatchDistanceM(relocated) < distanceM / 2 ? relocated : match;
}

/** Keeps the offset and attributes the movement of `fix` to GPS error. */
export function holdMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const {offsetM} = previous.best;
  return selectMatch(
    line,
    fix,
    offsetM,
    candidateM => Math.abs(candidateM - offsetM) * SKIP_COST,
  );
}

/** Returns the distance from the fix to the matched point. */
export function getMatchDistanceM({best}: RouteMatch): number {
  return Math.hypot(best.residual.x, best.residual.y);
}

function followMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const {best, fixPoint} = previous;
  const {x, y} = toPlanePoint(line, fix);
  const elapsedS = Math.max(1, (fix.timestampMs - previous.timestampMs) / 1000);
  const movedM = Math.hypot(x - fixPoint.x, y - fixPoint.y);
  if (movedM > WINDOW_M / 2) {
    return startMatch(line, fix, best.offsetM);
  }
  // Around a right angle, the route is up to 1.5 times as long as the movement.
  const reachM = Math.max(MAX_WALKING_SPEED_MPS * elapsedS, movedM * 1.5);
  const correlation = Math.exp(-elapsedS / ERROR_CORRELATION_S);
  const changeVariance = ERROR_DEVIATION_M ** 2 * (1 - correlation ** 2);

  function getLowestCost(offsetM: number, residual: PlanePoint): number {
    let lowestCost = Infinity;
    for (const origin of previous.candidates) {
      const advanceM = offsetM - origin.offsetM;
      const motionCost =
        advanceM < 0
          ? -advanceM * BACKWARD_COST
          : Math.max(0, advanceM - reachM) * SKIP_COST;
      const changeX = residual.x - correlation * origin.residual.x;
      const changeY = residual.y - correlation * origin.residual.y;
      const changeCost =
        (changeX * changeX + changeY * changeY) / (2 * changeVariance);
      lowestCost = Math.min(lowestCost, origin.cost + motionCost + changeCost);
    }
    return Math.min(
      lowestCost,
      best.cost + ERROR_JUMP_COST + getErrorCost(residual),
    );
  }

  // The candidates are centered on the continuation of the best one, so an exact fix gives an exact offset.
  const correctedPoint = {
    x: x - correlation * best.residual.x,
    y: y - correlation * best.residual.y,
  };
  const center = projectOntoLine(line, correctedPoint, {
    expectedOffsetM: best.offsetM,
    penaltyRatio: SEARCH_PENALTY_RATIO,
    rangeM: reachM,
  });
  return selectMatch(line, fix, center.offsetM, getLowestCost);
}

function getErrorCost({x, y}: PlanePoint): number {
  return (x * x + y * y) / (2 * ERROR_DEVIATION_M ** 2);
}

function selectMatch(
  line: RouteLine,
  fix: LocationFix,
  centerM: number,
  getCost: (offsetM: number, residual: PlanePoint) => number,
): RouteMatch {
  const fixPoint = toPlanePoint(line, fix);
  const candidates: Candidate[] = [];
  for (
    let shiftM = -WINDOW_M;
    shiftM <= WINDOW_M;
    shiftM += CANDIDATE_SPACING_M
  ) {
    const offsetM = Math.min(Math.max(centerM + shiftM, 0), line.lengthM);
    const {x, y} = getPointAt(line, offsetM);
    const residual = {x: fixPoint.x - x, y: fixPoint.y - y};
    candidates.push({offsetM, residual, cost: getCost(offsetM, residual)});
  }
  const best = candidates.reduce((lowest, candidate) =>
    candidate.cost < lowest.cost ? candidate : lowest,
  );
  return {best, candidates, fixPoint, timestampMs: fix.timestampMs};
}
