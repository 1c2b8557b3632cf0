import {getAngleDifferenceDeg} from '@gilnoon/domain';

import {getRouteBearingDeg} from '../route/guidedRoute';
import {type GuidanceState, isDirecting, isTracking} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
  hasMessage,
} from './Transition';
import {DIRECTION_MESSAGES} from './announcements';
import {getCurrentCrosswalk} from './curb';
import {getCurrentTurn} from './turns';
import {isVibrating} from './vibration';

/** The course comes and goes at about 1 m/s. A shorter return does not end the loss. */
const HEADING_RECOVERY_MS = 60_000;
const ALIGNED_DEG = 15;
const ALIGNMENT_RANGE_M = 20;

/** Says "heading unavailable" once per loss, when a direction is due and the walker is not at a curb. */
export function reportHeadingLoss(transition: Transition): Transition {
  const {state} = transition;
  const isDue =
    state.conditions.headingDeg === null &&
    state.headingLoss === null &&
    isTracking(state) &&
    hasMessage(transition, [...DIRECTION_MESSAGES, 'off_route']) &&
    getCurrentCrosswalk(state) === null;
  return isDue
    ? applyChanges(
        transition,
        {headingLoss: {recoveredAtMs: null}},
        createSpeech({type: 'heading_unavailable'}),
      )
    : transition;
}

/** A walker who stands and turns to regain the heading hears the instruction again, now with its hour. */
export function trackHeadingRecovery(transition: Transition): Transition {
  const {state} = transition;
  const {headingLoss, conditions, motion, dueBriefing} = state;
  if (headingLoss === null) {
    return transition;
  }
  if (conditions.headingDeg === null) {
    return headingLoss.recoveredAtMs === null
      ? transition
      : applyChanges(transition, {headingLoss: {recoveredAtMs: null}});
  }
  if (motion.stop !== null) {
    const isAtCurb = getCurrentCrosswalk(state) !== null;
    return applyChanges(transition, {
      headingLoss: null,
      dueBriefing: dueBriefing ?? (isAtCurb ? null : 'instruction'),
    });
  }
  const recoveredAtMs = headingLoss.recoveredAtMs ?? conditions.nowMs;
  const isOver = conditions.nowMs - recoveredAtMs >= HEADING_RECOVERY_MS;
  return applyChanges(transition, {
    headingLoss: isOver ? null : {recoveredAtMs},
  });
}

export function awaitAlignment(transition: Transition): Transition {
  return hasMessage(transition, ['route', 'turn'])
    ? applyChanges(transition, {
        alignmentEndM: transition.state.offsetM + ALIGNMENT_RANGE_M,
      })
    : transition;
}

/** After Start, a turn or a reroute, one short vibration marks the moment of facing along the route. */
export function confirmAlignment(transition: Transition): Transition {
  const {state} = transition;
  const {alignmentEndM} = state;
  if (alignmentEndM === null || !isDirecting(state)) {
    return transition;
  }
  if (state.offsetM > alignmentEndM || isAtCrossing(state)) {
    return applyChanges(transition, {alignmentEndM: null});
  }
  return isAligned(state) && !isVibrating(transition)
    ? applyChanges(
        transition,
        {alignmentEndM: null},
        createVibration('aligned'),
      )
    : transition;
}

function isAtCrossing(state: GuidanceState): boolean {
  const {instruction} = state;
  return (
    getCurrentCrosswalk(state) !== null ||
    (instruction.kind === 'hazard' &&
      instruction.isReached &&
      instruction.step.crossing !== null)
  );
}

function isAligned(state: GuidanceState): boolean {
  const {route, offsetM, calledTurnIndex, conditions} = state;
  // Before the corner of a called turn, the way to face is the new leg.
  const turn = getCurrentTurn(state) ?? route.steps[calledTurnIndex];
  const bearingDeg = getRouteBearingDeg(
    route,
    Math.max(offsetM, turn?.offsetM ?? 0),
  );
  return (
    state.nearDestination === null &&
    conditions.headingDeg !== null &&
    Math.abs(getAngleDifferenceDeg(conditions.headingDeg, bearingDeg)) <=
      ALIGNED_DEG
  );
}
