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
// follows the route's shape under a constant error and cannot hop between legs.

/** Per axis, and its correlation time: both measured between two phones on one walk. */
const ERROR_DEVIATION_M = 6;
const ERROR_CORRELATION_S = 45;

const CELL_M = 1;
const WINDOW_M = 25;
const MAX_WALKING_SPEED_MPS = 2;
/** Costs are negative log-likelihoods. These two are per meter. */
const BACKWARD_COST = 0.2;
const SKIP_COST = 1;

/** A match this far from the fix is given up for a part of the route that is twice as near. */
const RELOCATION_DISTANCE_M = 20;
/** In a search of the whole route, 200 m along it weigh as much as 10 m away from it. */
const SEARCH_PENALTY_RATIO = 0.05;

interface Candidate {
  offsetM: number;
  residual: PlanePoint;
  cost: number;
}

export interface RouteMatch {
  offsetM: number;
  /** From the fix to the route at `offsetM`. */
  distanceM: number;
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
  const {offsetM} = projectOntoLine(
    line,
    fix,
    candidateM => Math.abs(candidateM - expectedOffsetM) * SEARCH_PENALTY_RATIO,
  );
  return selectMatch(
    line,
    fix,
    {fromM: offsetM - WINDOW_M, toM: offsetM + WINDOW_M},
    (_, {x, y}) => (x ** 2 + y ** 2) / (2 * ERROR_DEVIATION_M ** 2),
  );
}

export function advanceMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const {x, y} = toPlanePoint(line, fix);
  const elapsedS = Math.max(1, (fix.timestampMs - previous.timestampMs) / 1000);
  const movedM = Math.hypot(x - previous.fixPoint.x, y - previous.fixPoint.y);
  if (movedM > WINDOW_M) {
    return startMatch(line, fix, previous.offsetM);
  }
  const reachM = Math.max(MAX_WALKING_SPEED_MPS * elapsedS, movedM + CELL_M);
  const correlation = Math.exp(-elapsedS / ERROR_CORRELATION_S);
  const variance = ERROR_DEVIATION_M ** 2 * (1 - correlation ** 2);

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
      const errorCost = (changeX ** 2 + changeY ** 2) / (2 * variance);
      lowestCost = Math.min(lowestCost, origin.cost + motionCost + errorCost);
    }
    return lowestCost;
  }

  const match = selectMatch(
    line,
    fix,
    {fromM: previous.offsetM - WINDOW_M, toM: previous.offsetM + WINDOW_M},
    getLowestCost,
  );
  if (match.distanceM <= RELOCATION_DISTANCE_M) {
    return match;
  }
  const relocated = startMatch(line, fix, match.offsetM);
  const isElsewhere = Math.abs(relocated.offsetM - match.offsetM) > WINDOW_M;
  return isElsewhere && relocated.distanceM < match.distanceM / 2
    ? relocated
    : match;
}

/** Keeps the offset and attributes the movement of `fix` to GPS error. */
export function holdMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const fixPoint = toPlanePoint(line, fix);
  const candidates = previous.candidates.map(candidate => ({
    ...candidate,
    residual: getResidual(line, candidate.offsetM, fixPoint),
  }));
  return {...previous, candidates, fixPoint, timestampMs: fix.timestampMs};
}

function selectMatch(
  line: RouteLine,
  fix: LocationFix,
  {fromM, toM}: {fromM: number; toM: number},
  getCost: (offsetM: number, residual: PlanePoint) => number,
): RouteMatch {
  const fixPoint = toPlanePoint(line, fix);
  const firstCell = Math.max(0, Math.floor(fromM / CELL_M));
  const lastCell = Math.ceil(Math.min(toM, line.lengthM) / CELL_M);
  const candidates = Array.from(
    {length: lastCell - firstCell + 1},
    (_, index) => {
      const offsetM = Math.min((firstCell + index) * CELL_M, line.lengthM);
      const residual = getResidual(line, offsetM, fixPoint);
      return {offsetM, residual, cost: getCost(offsetM, residual)};
    },
  );
  const best = candidates.reduce((lowest, candidate) =>
    candidate.cost < lowest.cost ? candidate : lowest,
  );
  return {
    offsetM: best.offsetM,
    distanceM: Math.hypot(best.residual.x, best.residual.y),
    candidates,
    fixPoint,
    timestampMs: fix.timestampMs,
  };
}

function getResidual(
  line: RouteLine,
  offsetM: number,
  fixPoint: PlanePoint,
): PlanePoint {
  const {x, y} = getPointAt(line, offsetM);
  return {x: fixPoint.x - x, y: fixPoint.y - y};
}
