import type {LocationFix} from '@/services/sensors';

import {
  type PlanePoint,
  type RouteLine,
  getPointAt,
  projectOntoLine,
  toPlanePoint,
} from './routeLine';

// Finds the walker's offset with a beam search over candidate offsets. GPS error
// changes slowly, so the likeliest candidate is the one whose residual (fix minus
// route point) changes least. Unlike a nearest-point projection, this follows
// the route's shape under a constant error and does not hop between legs.

/** Per axis, measured between two phones on one walk. */
const ERROR_DEVIATION_M = 7;
/** Twice the measured time, because an offset between the map and the street does not fade at all. */
const ERROR_CORRELATION_S = 90;
/** The standard deviation of the residual's change in one second. */
const ERROR_CHANGE_M = 0.8;
/** Costs are negative log-likelihoods. This one keeps a new candidate from winning on noise. */
const NEW_CANDIDATE_COST = 2;
/** Per meter. */
const BACKWARD_COST = 0.3;

const CANDIDATE_SPACING_M = 3;
const WINDOW_M = 18;
const MAX_WALKING_SPEED_MPS = 2;
/** A fix that moves farther is matched from scratch. */
const MAX_MOVEMENT_M = 10;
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
  const fixPoint = toPlanePoint(line, fix);
  const {offsetM} = projectOntoLine(line, fixPoint, {
    expectedOffsetM,
    penaltyRatio: SEARCH_PENALTY_RATIO,
  });
  return createMatch(line, fix, [
    {offsetM, residual: getResidual(line, fixPoint, offsetM), cost: 0},
  ]);
}

export function advanceMatch(
  line: RouteLine,
  previous: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const fixPoint = toPlanePoint(line, fix);
  const movedM = Math.hypot(
    fixPoint.x - previous.fixPoint.x,
    fixPoint.y - previous.fixPoint.y,
  );
  if (movedM > MAX_MOVEMENT_M) {
    return startMatch(line, fix, previous.best.offsetM);
  }
  const elapsedS = Math.max(1, (fix.timestampMs - previous.timestampMs) / 1000);
  const match = createMatch(
    line,
    fix,
    previous.candidates.map(candidate =>
      advanceCandidate(line, candidate, {fixPoint, movedM, elapsedS}),
    ),
  );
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
  {best}: RouteMatch,
  fix: LocationFix,
): RouteMatch {
  const residual = getResidual(line, toPlanePoint(line, fix), best.offsetM);
  return createMatch(line, fix, [{...best, residual}]);
}

/** Returns the distance from the fix to the matched point. */
export function getMatchDistanceM({best}: RouteMatch): number {
  return Math.hypot(best.residual.x, best.residual.y);
}

function advanceCandidate(
  line: RouteLine,
  candidate: Candidate,
  {
    fixPoint,
    movedM,
    elapsedS,
  }: {fixPoint: PlanePoint; movedM: number; elapsedS: number},
): Candidate {
  const correlation = Math.exp(-elapsedS / ERROR_CORRELATION_S);
  const correctedPoint = {
    x: fixPoint.x - correlation * candidate.residual.x,
    y: fixPoint.y - correlation * candidate.residual.y,
  };
  const search = {
    expectedOffsetM: candidate.offsetM,
    penaltyRatio: SEARCH_PENALTY_RATIO,
    // Around a right angle, the route is up to 1.5 times as long as the movement.
    rangeM: Math.max(MAX_WALKING_SPEED_MPS * elapsedS, movedM * 1.5),
  };
  let {offsetM} = projectOntoLine(line, correctedPoint, search);
  if (offsetM < candidate.offsetM) {
    // While the fix is still ahead, its retreat is a return from an overshoot and not a walk back.
    const nearestM = projectOntoLine(line, fixPoint, search).offsetM;
    offsetM = Math.min(candidate.offsetM, Math.max(offsetM, nearestM));
  }
  const changeCost = getGaussianCost(
    getResidual(line, correctedPoint, offsetM),
    ERROR_CHANGE_M ** 2 * elapsedS,
  );
  const backwardCost = Math.max(0, candidate.offsetM - offsetM) * BACKWARD_COST;
  return {
    offsetM,
    residual: getResidual(line, fixPoint, offsetM),
    cost: candidate.cost + changeCost + backwardCost,
  };
}

/** Keeps one candidate per interval around the best one: a survivor, or a new one if that is likelier. */
function createMatch(
  line: RouteLine,
  fix: LocationFix,
  survivors: Candidate[],
): RouteMatch {
  const fixPoint = toPlanePoint(line, fix);
  const best = survivors.reduce(getLikelier);
  const candidates: Candidate[] = [];
  for (
    let shiftM = -WINDOW_M;
    shiftM <= WINDOW_M;
    shiftM += CANDIDATE_SPACING_M
  ) {
    const offsetM = Math.min(Math.max(best.offsetM + shiftM, 0), line.lengthM);
    const residual = getResidual(line, fixPoint, offsetM);
    const cost =
      best.cost +
      NEW_CANDIDATE_COST +
      getGaussianCost(residual, ERROR_DEVIATION_M ** 2);
    candidates.push(
      survivors
        .filter(
          survivor =>
            Math.abs(survivor.offsetM - offsetM) <= CANDIDATE_SPACING_M / 2,
        )
        .reduce(getLikelier, {offsetM, residual, cost}),
    );
  }
  return {best, candidates, fixPoint, timestampMs: fix.timestampMs};
}

function getLikelier(first: Candidate, second: Candidate): Candidate {
  return second.cost < first.cost ? second : first;
}

function getGaussianCost({x, y}: PlanePoint, variance: number): number {
  return (x * x + y * y) / (2 * variance);
}

function getResidual(
  line: RouteLine,
  point: PlanePoint,
  offsetM: number,
): PlanePoint {
  const {x, y} = getPointAt(line, offsetM);
  return {x: point.x - x, y: point.y - y};
}
