import type {Step} from '@gilnoon/domain';

import {getHazardEndM, isCrossing} from '../route/guidedRoute';
import type {HazardCall, HazardMarkM} from './GuidanceMessage';
import {type GuidanceState, isDirecting, isTracking} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
} from './Transition';
import {isTurnImminent} from './turns';

/** Nearest first. */
export const HAZARD_MARKS_M: HazardMarkM[] = [10, 30];
const SIDE_STREET_MARK_M = 10;
/** Half the distance walked between two fixes, so that a call is early as often as late. */
export const MARK_TOLERANCE_M = 0.6;
/** Stairs, an elevator or a ramp count as passed this far after their start; their leg can be much longer. */
const PASSED_DISTANCE_M = 10;

export function isHazardPassed({offsetM}: GuidanceState, step: Step): boolean {
  const endM = getHazardEndM(step);
  return (
    offsetM >
    (isCrossing(step) ? endM : Math.min(endM, step.offsetM + PASSED_DISTANCE_M))
  );
}

/** Returns the hazards within 30 m that are not passed, nearest first. */
export function getUpcomingHazards(state: GuidanceState): Step[] {
  return state.route.hazards.filter(
    step => isWithinMark(state, step, 30) && !isHazardPassed(state, step),
  );
}

export function getUpcomingSideStreets(state: GuidanceState): Step[] {
  return state.route.sideStreets.filter(
    step =>
      isWithinMark(state, step, SIDE_STREET_MARK_M) &&
      !isHazardPassed(state, step),
  );
}

/** Calls each hazard once per mark. It also runs off route, because the deviation can be GPS error. */
export function callHazards(transition: Transition): Transition {
  const {state} = transition;
  if (!isTracking(state)) {
    return transition;
  }
  const calls = getUpcomingHazards(state).flatMap((step): HazardCall[] => {
    const markM = isWithinMark(state, step, 10) ? 10 : 30;
    const called = state.calledHazards[step.index];
    if (called !== undefined && called.markM <= markM) {
      return [];
    }
    const isBrief = markM === 30 && isTurnImminent(state);
    return [
      {step, markM, isBrief, hasProperties: !isBrief && !called?.isDescribed},
    ];
  });
  if (calls.length === 0) {
    return transition;
  }
  const calledHazards = {...state.calledHazards};
  for (const {step, markM, isBrief} of calls) {
    calledHazards[step.index] = {
      markM,
      isDescribed: !isBrief,
      expectedOdometerM: state.motion.odometerM + step.offsetM - state.offsetM,
    };
  }
  return applyChanges(
    transition,
    {calledHazards},
    createSpeech({type: 'hazard', calls}),
    createVibration('hazard'),
  );
}

export function callSideStreets(transition: Transition): Transition {
  const {state} = transition;
  const step = getUpcomingSideStreets(state).find(
    ({index}) => !state.calledSideStreetIndexes.includes(index),
  );
  if (step === undefined || !isDirecting(state)) {
    return transition;
  }
  return applyChanges(
    transition,
    {calledSideStreetIndexes: [...state.calledSideStreetIndexes, step.index]},
    createSpeech({type: 'side_street', step}),
  );
}

function isWithinMark(
  {leadingOffsetM}: GuidanceState,
  step: Step,
  markM: number,
): boolean {
  return step.offsetM - leadingOffsetM <= markM + MARK_TOLERANCE_M;
}
