import {type Route, type Step, getAngleDifferenceDeg} from '@gilnoon/domain';

import {type RouteLine, createRouteLine, getChordBearingDeg} from './routeLine';

/** A direction is taken over this length, so that a kink of a few meters does not change the hour. */
const BEARING_LENGTH_M = 10;
/** A shorter unmapped link at the start is GPS error: the walker already stands on the path. */
const MAX_IGNORED_APPROACH_M = 8;
/** The street counts as straight if it bends by less than this across a crossing. */
const STRAIGHT_STREET_DEG = 20;
/** A bend farther than this past the far curb is a turn of its own. */
const MAX_KINK_DISTANCE_M = 5;

/** A route with its steps sorted by the rules that apply to them. Each list is in route order. */
export interface GuidedRoute {
  line: RouteLine;
  steps: Step[];
  /** Steps that get a "turn now". A turn onto a crossing is only ever described. */
  turns: Step[];
  hazards: Step[];
  sideStreets: Step[];
  /** Steps that end a "walk this far" instruction. The last one is `pathEnd`. */
  targets: Step[];
  /** The offset at which the mapped path begins. */
  pathStartM: number;
  /** The last walkable point, where directing stops. */
  pathEnd: Step;
}

export function createGuidedRoute({polyline, steps}: Route): GuidedRoute {
  const line = createRouteLine(polyline);
  const pathStartM =
    steps.length > 2 && steps[0].pathKind === 'approach' ? steps[1].offsetM : 0;
  const lastLeg = steps[steps.length - 2];
  const pathEnd =
    lastLeg?.pathKind === 'approach' ? lastLeg : steps[steps.length - 1];
  const directedSteps = steps.filter(
    step =>
      step.index < pathEnd.index &&
      step.offsetM > getDirectedStartM({pathStartM}),
  );
  const bends = directedSteps.filter(
    step => step.maneuver !== 'straight' && !isKink(line, steps, step),
  );
  const hazards = steps.filter(({hazard}) => hazard !== 'none');
  return {
    line,
    steps,
    turns: bends.filter(step => !isCrossing(step)),
    hazards,
    sideStreets: steps.filter(({crossing}) => crossing?.kind === 'side_street'),
    targets: [
      ...directedSteps.filter(
        step => bends.includes(step) || hazards.includes(step),
      ),
      pathEnd,
    ],
    pathStartM,
    pathEnd,
  };
}

export function isCrossing({hazard, crossing}: Step): boolean {
  return hazard === 'crosswalk' || crossing !== null;
}

/** Returns the offset of the far curb, or of the end of the stairs, ramp or elevator. */
export function getHazardEndM(step: Step): number {
  return step.offsetM + (step.crossing?.lengthM ?? step.distanceM);
}

/** Returns the step whose leg contains `offsetM`. */
export function getLegAt({steps}: GuidedRoute, offsetM: number): Step {
  const nextIndex = steps.findIndex(step => step.offsetM > offsetM);
  const legIndex = nextIndex === -1 ? steps.length - 2 : nextIndex - 1;
  return steps[Math.max(0, legIndex)];
}

export function getNextTarget(route: GuidedRoute, offsetM: number): Step {
  return route.targets.find(step => step.offsetM > offsetM) ?? route.pathEnd;
}

/** Returns the way that the route runs from `offsetM`, never looking around the next corner or past a far curb. */
export function getRouteBearingDeg(
  route: GuidedRoute,
  offsetM: number,
): number {
  const fromM = Math.max(offsetM, getDirectedStartM(route));
  const leg = getLegAt(route, fromM);
  const farCurbM = isCrossing(leg) ? getHazardEndM(leg) : 0;
  const toM = Math.min(
    fromM + BEARING_LENGTH_M,
    farCurbM - fromM >= 1 ? farCurbM : Infinity,
    getNextTarget(route, fromM).offsetM,
  );
  // At the end of the path there is nothing ahead, so the chord extends backward.
  return toM > fromM
    ? getChordBearingDeg(route.line, fromM, toM)
    : getChordBearingDeg(route.line, toM - BEARING_LENGTH_M, toM);
}

/** Returns the offset from which instructions apply. */
export function getDirectedStartM({
  pathStartM,
}: Pick<GuidedRoute, 'pathStartM'>): number {
  return pathStartM <= MAX_IGNORED_APPROACH_M ? pathStartM : 0;
}

/** True for a slight bend that only undoes the skew of the crossing before it. */
function isKink(line: RouteLine, steps: Step[], step: Step): boolean {
  const crossing = steps[step.index - 1];
  if (
    !step.maneuver.startsWith('slight') ||
    !isCrossing(crossing) ||
    step.offsetM - getHazardEndM(crossing) > MAX_KINK_DISTANCE_M
  ) {
    return false;
  }
  const streetBendDeg = getAngleDifferenceDeg(
    getChordBearingDeg(
      line,
      crossing.offsetM - BEARING_LENGTH_M,
      crossing.offsetM,
    ),
    getChordBearingDeg(line, step.offsetM, step.offsetM + BEARING_LENGTH_M),
  );
  return Math.abs(streetBendDeg) < STRAIGHT_STREET_DEG;
}
