import {type Step, getDistanceM} from '@gilnoon/domain';

import type {Instruction, Pointer} from '../Instruction';
import {getHazardEndM, getNextTarget} from '../route/guidedRoute';
import {getManeuverSide} from '../route/relativeSide';
import type {GuidanceState} from './GuidanceState';
import {type Transition, applyChanges} from './Transition';
import {getCurrentCrosswalk} from './curb';
import {getDestinationPointer} from './destination';
import {getUpcomingHazards, getUpcomingSideStreets} from './hazards';
import {getHour, getRouteHour} from './hours';
import {CORNER_RADIUS_M, getCurrentTurn} from './turns';
import {getWayBack} from './walkedTrack';

export function updateInstruction(transition: Transition): Transition {
  return applyChanges(transition, {
    instruction: getInstruction(transition.state),
  });
}

export function getHazardInstruction(
  state: GuidanceState,
  step: Step,
): Extract<Instruction, {kind: 'hazard'}> {
  const distanceM = Math.max(0, step.offsetM - state.leadingOffsetM);
  const isReached = step.offsetM - state.offsetM <= CORNER_RADIUS_M;
  return {
    kind: 'hazard',
    step,
    side: getManeuverSide(step.maneuver),
    isReached,
    hour: getRouteHour(state, isReached ? step.offsetM : state.offsetM),
    distanceM: isReached ? getHazardEndM(step) - step.offsetM : distanceM,
  };
}

/** Points along the leg that begins at `turn`. */
export function getTurnPointer(state: GuidanceState, turn: Step): Pointer {
  const fromM = Math.max(turn.offsetM, state.offsetM);
  return {
    hour: getRouteHour(state, turn.offsetM),
    distanceM: getNextTarget(state.route, turn.offsetM).offsetM - fromM,
  };
}

function getInstruction(state: GuidanceState): Instruction {
  const {routeState, fix, reroute} = state;
  if (routeState === 'arrived') {
    return {kind: 'arrived', ...getDestinationPointer(state)};
  }
  if (routeState === 'paused') {
    return {kind: 'paused'};
  }
  if (state.isLocationUncertain || fix === null) {
    return {kind: 'location_uncertain'};
  }
  if (state.match === null) {
    const distanceM = getDistanceM(fix, state.route.line.origin);
    return {kind: 'away_from_start', distanceM};
  }
  if (reroute !== null) {
    return {kind: 'off_route', wayBack: getWayBackPointer(state), reroute};
  }
  const wayBack = state.isRejoining ? getWayBackPointer(state) : null;
  if (wayBack !== null) {
    return {kind: 'rejoin', ...wayBack};
  }
  if (state.nearDestination !== null) {
    return {kind: 'near_destination', ...getDestinationPointer(state)};
  }
  return getRouteInstruction(state);
}

function getRouteInstruction(state: GuidanceState): Instruction {
  const crosswalk = getCurrentCrosswalk(state);
  if (crosswalk !== null) {
    return getHazardInstruction(state, crosswalk);
  }
  const nextStep = getNextTarget(state.route, state.offsetM);
  const turn = getCurrentTurn(state);
  if (turn !== null && turn.hazard === 'none') {
    const {maneuver} = turn;
    return {kind: 'turn', maneuver, ...getTurnPointer(state, turn)};
  }
  // The present action comes first: a hazard beyond the next turn waits.
  const [hazard] = [
    ...getUpcomingHazards(state),
    ...getUpcomingSideStreets(state),
  ].filter(
    ({index}) => index <= nextStep.index && index > state.passedCrossingIndex,
  );
  if (hazard !== undefined) {
    return getHazardInstruction(state, hazard);
  }
  return getWalkInstruction(state);
}

export function getWalkInstruction(
  state: GuidanceState,
): Extract<Instruction, {kind: 'walk'}> {
  const nextStep = getNextTarget(state.route, state.offsetM);
  return {
    kind: 'walk',
    nextStep,
    hour: getRouteHour(state, state.offsetM),
    distanceM: Math.max(0, nextStep.offsetM - state.offsetM),
  };
}

function getWayBackPointer(state: GuidanceState): Pointer | null {
  const wayBack = state.announcedWayBack && getWayBack(state);
  return (
    wayBack && {
      hour: getHour(state, wayBack.bearingDeg),
      distanceM: wayBack.distanceM,
    }
  );
}
