import {
  type Coordinates,
  getBearingDeg,
  getClockHour,
  getDistanceM,
} from '@gilnoon/domain';

import type {DestinationPointer} from '../Instruction';
import {endsBesideRoadway} from '../route/endsBesideRoadway';
import {getHazardEndM, getRouteBearingDeg} from '../route/guidedRoute';
import {getRelativeSide} from '../route/relativeSide';
import {getCoordinatesAt} from '../route/routeLine';
import {getMatchDistanceM} from '../route/routeMatcher';
import {type GuidanceState, isDirecting, isTracking} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
} from './Transition';
import {getCurrentCrosswalk} from './curb';
import {CORNER_RADIUS_M} from './turns';

export const ARRIVAL_RADIUS_M = 8;
/** Covers the rounding of coordinates. */
const ARRIVAL_TOLERANCE_M = 0.01;
/** With more of the route left, a fix near the entrance can belong to an earlier leg that passes it. */
const FINAL_STRETCH_M = 40;
/** Directing resumes when the walker is this far back from the end of the path. */
const RETREAT_M = 20;

const STANDING_TIMEOUT_MS = 10_000;

export function getDestinationPointer(
  state: GuidanceState,
): DestinationPointer {
  const {route, offsetM, fix, conditions} = state;
  const position = fix ?? getCoordinatesAt(route.line, offsetM);
  const destination = getDestination(state);
  const bearingDeg = getBearingDeg(position, destination);
  const {headingDeg} = conditions;
  return {
    hour: headingDeg === null ? null : getClockHour(bearingDeg, headingDeg),
    side: getRelativeSide(
      bearingDeg,
      headingDeg ?? getRouteBearingDeg(route, offsetM),
    ),
    distanceM: getDistanceM(position, destination),
  };
}

export function detectArrival(transition: Transition): Transition {
  const {state} = transition;
  if (
    !isTracking(state) ||
    state.routeState !== 'active' ||
    state.fix === null ||
    !isWithinArrivalRadius(state, state.fix) ||
    isErrorOnEarlierLeg(state)
  ) {
    return transition;
  }
  return applyChanges(
    transition,
    {routeState: 'arrived'},
    createSpeech({type: 'arrival'}),
    createVibration('arrival'),
  );
}

function isWithinArrivalRadius(
  state: GuidanceState,
  position: Coordinates,
): boolean {
  return (
    getDistanceM(position, getDestination(state)) <=
    ARRIVAL_RADIUS_M + ARRIVAL_TOLERANCE_M
  );
}

/** True if the walker is on a leg that passes outside the radius, and only GPS error puts the fix inside it. */
function isErrorOnEarlierLeg(state: GuidanceState): boolean {
  const {route, offsetM, match, routeDistanceM} = state;
  return (
    match !== null &&
    getMatchDistanceM(match) < ARRIVAL_RADIUS_M * 2 &&
    route.pathEnd.offsetM - offsetM > FINAL_STRETCH_M &&
    !isWithinArrivalRadius(state, getCoordinatesAt(route.line, offsetM)) &&
    routeDistanceM < getDestinationPointer(state).distanceM &&
    !hasStoodStill(state)
  );
}

/** At the last walkable point, directing stops and the destination is described. */
export function describeDestination(transition: Transition): Transition {
  const {state} = transition;
  if (!isDirecting(state)) {
    return transition;
  }
  const remainingM = state.route.pathEnd.offsetM - state.offsetM;
  if (state.nearDestination !== null) {
    return remainingM > RETREAT_M
      ? applyChanges(transition, {nearDestination: null})
      : updateDescription(transition, state.nearDestination);
  }
  if (remainingM <= CORNER_RADIUS_M && getCurrentCrosswalk(state) === null) {
    const {distanceM, side} = getDestinationPointer(state);
    return applyChanges(
      transition,
      {nearDestination: {distanceM, isBehind: side === 'behind'}},
      createSpeech({type: 'near_destination'}),
    );
  }
  return transition;
}

/** A walker who stands near the destination may be at its door with a fix that is off, so they hear where it is, once. */
export function describeDestinationWhenStanding(
  transition: Transition,
): Transition {
  const {state} = transition;
  return isTracking(state) &&
    !state.hasDescribedDestination &&
    state.nearDestination === null &&
    hasStoodStill(state) &&
    isInReach(state)
    ? applyChanges(
        transition,
        {hasDescribedDestination: true},
        createSpeech({type: 'destination_direction'}),
      )
    : transition;
}

/** Speaks again when the walker has passed the destination, and at the announce interval. */
function updateDescription(
  transition: Transition,
  described: {distanceM: number; isBehind: boolean},
): Transition {
  const {state} = transition;
  const {distanceM, side} = getDestinationPointer(state);
  const isBehind = side === 'behind';
  const isDue =
    state.motion.stop === null &&
    ((isBehind && !described.isBehind) ||
      Math.abs(distanceM - described.distanceM) >=
        state.conditions.settings.announceEveryM);
  return isDue
    ? applyChanges(
        transition,
        {nearDestination: {distanceM, isBehind}},
        createSpeech({type: 'destination_direction'}),
      )
    : transition;
}

function hasStoodStill({motion, conditions}: GuidanceState): boolean {
  return (
    motion.stop !== null &&
    motion.odometerM > 0 &&
    conditions.nowMs - motion.stop.timestampMs >= STANDING_TIMEOUT_MS
  );
}

/** False before a crosswalk: the walker is waiting, and a straight line to the destination would cross the road. */
function isInReach(state: GuidanceState): boolean {
  const {route, offsetM, leadingOffsetM} = state;
  return (
    route.pathEnd.offsetM - offsetM <= FINAL_STRETCH_M * 2 &&
    getDestinationPointer(state).distanceM <= FINAL_STRETCH_M &&
    !route.hazards.some(
      step =>
        step.hazard === 'crosswalk' && getHazardEndM(step) > leadingOffsetM,
    )
  );
}

function getDestination({plan}: GuidanceState): Coordinates {
  const {polyline} = plan.route;
  return endsBesideRoadway(plan.route)
    ? polyline[polyline.length - 1]
    : (plan.entrance ?? plan.place);
}
