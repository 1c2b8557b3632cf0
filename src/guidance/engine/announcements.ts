import type {Step} from '@gilnoon/domain';

import {getNextTarget} from '../route/guidedRoute';
import type {GuidanceMessage} from './GuidanceMessage';
import {type GuidanceState, isDirecting, isWalkingBack} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  hasMessage,
} from './Transition';
import {getCurrentCrosswalk} from './curb';
import {HAZARD_MARKS_M, MARK_TOLERANCE_M, getUpcomingHazards} from './hazards';
import {getTurnPointer} from './instruction';
import {isFixOffRoute} from './offRoute';
import {
  CORNER_RADIUS_M,
  MESSAGE_LENGTH_M,
  SHORT_LEG_M,
  getCurrentTurn,
  isTurnAhead,
} from './turns';

const WRONG_WAY_INTERVAL_M = 15;

/** Messages that tell the walker where to go. */
export const DIRECTION_MESSAGES: GuidanceMessage['type'][] = [
  'hazard',
  'turn',
  'route',
  'next_instruction',
  'current_instruction',
  'repeat',
  'progress',
  'wrong_way',
  'near_destination',
];

/** Speaks the route's introduction, or the current instruction after a gap in guidance. */
export function announceBriefing(transition: Transition): Transition {
  const {state} = transition;
  const {dueBriefing, isLocationUncertain, routeState, instruction} = state;
  if (
    dueBriefing === null ||
    isLocationUncertain ||
    (routeState !== 'active' && routeState !== 'offRoute')
  ) {
    return transition;
  }
  // An hour along the route would point across unknown ground. The next fixes bring the alert or end the wait.
  if (
    routeState === 'active' &&
    (dueBriefing === 'instruction' || dueBriefing === 'continued') &&
    isFixOffRoute(state)
  ) {
    return transition;
  }
  const calledHazards = getCalledHazards(transition);
  const isInstructionCalled =
    hasMessage(transition, ['turn', 'near_destination', 'off_route']) ||
    (instruction.kind === 'hazard' && calledHazards.includes(instruction.step));
  const briefed = applyChanges(transition, {dueBriefing: null});
  if (dueBriefing !== 'instruction') {
    return addMessage(briefed, {
      type: 'route',
      introduction: dueBriefing,
      hasInstruction: !isInstructionCalled,
    });
  }
  const hasUncalledHazard =
    isDirecting(state) &&
    getUpcomingHazards(state).some(step => !calledHazards.includes(step));
  if (hasUncalledHazard) {
    return addMessage(briefed, {type: 'current_instruction'});
  }
  return isInstructionCalled
    ? briefed
    : addMessage(briefed, {
        type:
          calledHazards.length > 0 && isDirecting(state)
            ? 'next_instruction'
            : 'current_instruction',
      });
}

function getCalledHazards({effects}: Transition): Step[] {
  return effects.flatMap(effect =>
    effect.type === 'speak' && effect.message.type === 'hazard'
      ? effect.message.calls.map(({step}) => step)
      : [],
  );
}

/** Speaks the instruction for each new target, and then progress at the announce interval. */
export function announceProgress(transition: Transition): Transition {
  const {state} = transition;
  if (!isDirecting(state) || state.dueBriefing !== null) {
    return transition;
  }
  const isAnnounced = hasMessage(transition, DIRECTION_MESSAGES);
  const message = isAnnounced ? null : getDueMessage(state);
  if (!isAnnounced && message === null) {
    return transition;
  }
  const recorded = applyChanges(transition, {
    announcedOffsetM: state.offsetM,
    wrongWayOffsetM: isWalkingBack(state) ? state.offsetM : null,
    announcedTargetIndex: getAnnouncedTargetIndex(transition),
  });
  return message === null ? recorded : addMessage(recorded, message);
}

/** A hazard or turn call does not name the next target, unless the leg is short or the walker has already turned. */
function getAnnouncedTargetIndex(transition: Transition): number {
  const {state} = transition;
  const {route} = state;
  if (hasMessage(transition, ['turn'])) {
    const turn = route.steps[state.calledTurnIndex];
    const {hour, distanceM} = getTurnPointer(state, turn);
    return isTurnAhead(turn, hour) && distanceM > SHORT_LEG_M
      ? state.announcedTargetIndex
      : getNextTarget(route, turn.offsetM).index;
  }
  return hasMessage(transition, ['hazard'])
    ? state.announcedTargetIndex
    : getNextTarget(
        route,
        Math.max(state.offsetM, getCurrentTurn(state)?.offsetM ?? 0),
      ).index;
}

function getDueMessage(state: GuidanceState): GuidanceMessage | null {
  const {instruction, offsetM, announcedOffsetM, conditions} = state;
  if (getCurrentCrosswalk(state) !== null || state.motion.stop !== null) {
    return null;
  }
  if (isWalkingBack(state)) {
    const isDue =
      state.wrongWayOffsetM === null ||
      state.wrongWayOffsetM - offsetM >= WRONG_WAY_INTERVAL_M;
    return isDue && state.nearDestination === null ? {type: 'wrong_way'} : null;
  }
  const isOnTheWay =
    instruction.kind === 'walk' ||
    (instruction.kind === 'hazard' && !instruction.isReached);
  if (!isOnTheWay || isCallImminent(state)) {
    return null;
  }
  if (
    instruction.kind === 'walk' &&
    instruction.nextStep.index > state.announcedTargetIndex
  ) {
    // Just after a turn call the walker is still turning, and a second hour would make them turn twice.
    return Math.abs(offsetM - announcedOffsetM) >= MESSAGE_LENGTH_M
      ? {type: 'next_instruction'}
      : null;
  }
  return offsetM - announcedOffsetM >=
    conditions.settings.announceEveryM - MARK_TOLERANCE_M
    ? {type: 'progress'}
    : null;
}

/** A message that starts just before a call would be cut off. */
function isCallImminent({
  route,
  offsetM,
  leadingOffsetM,
}: GuidanceState): boolean {
  const isImminent = (distanceM: number): boolean =>
    distanceM > 0 && distanceM <= MESSAGE_LENGTH_M;
  return (
    isImminent(
      getNextTarget(route, offsetM).offsetM - CORNER_RADIUS_M - offsetM,
    ) ||
    route.hazards.some(step =>
      HAZARD_MARKS_M.some(markM =>
        isImminent(step.offsetM - markM - leadingOffsetM),
      ),
    )
  );
}

function addMessage(
  transition: Transition,
  message: GuidanceMessage,
): Transition {
  return applyChanges(transition, {}, createSpeech(message));
}
