import type {Maneuver, Step} from '@gilnoon/domain';

import {getNextTarget} from '../route/guidedRoute';
import {type GuidanceState, isDirecting, isWalkingBack} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
} from './Transition';
import {getCurrentCrosswalk} from './curb';
import {getRouteHour} from './hours';
import {isVibrating} from './vibration';

/** People turn as soon as they hear it, so an earlier "turn now" sends them into the road. */
export const CORNER_RADIUS_M = 3;
/** The distance walked during one message. */
export const MESSAGE_LENGTH_M = 5;
/** A leg this short leaves no time for an instruction of its own, so the turn announces what ends it. */
export const SHORT_LEG_M = 12;
/** A turn is still called when the match has jumped past the corner by up to this distance. */
const LATE_TURN_M = 10;
/** A walker who has gone back this far before a called turn hears it again. */
const RETREAT_M = 6;

/** A larger jump means that the walker is somewhere else on the route. */
const MAX_CORRECTION_M = 30;

/** The hours at which a turn still lies to its own side of the walker. */
const TURN_HOURS: Partial<Record<Maneuver, number[]>> = {
  slight_right: [1, 2, 3],
  right: [1, 2, 3, 4, 5],
  uturn: [4, 5, 6, 7, 8],
  left: [7, 8, 9, 10, 11],
  slight_left: [9, 10, 11],
};

/** False if `hour`, the direction of the new leg, shows that the walker has already turned or faces another way. */
export function isTurnAhead(
  {maneuver}: Pick<Step, 'maneuver'>,
  hour: number | null,
): boolean {
  return hour === null || (TURN_HOURS[maneuver]?.includes(hour) ?? false);
}

export function isTurnPassed(state: GuidanceState, turn: Step): boolean {
  const nextTargetM = getNextTarget(state.route, turn.offsetM).offsetM;
  return (
    state.offsetM > Math.min(turn.offsetM + LATE_TURN_M, nextTargetM) ||
    turn.index < state.passedCrossingIndex
  );
}

/** Returns the turn whose corner the walker is at; of two, the later one. */
export function getCurrentTurn({route, offsetM}: GuidanceState): Step | null {
  return (
    route.turns
      .filter(turn => Math.abs(turn.offsetM - offsetM) <= CORNER_RADIUS_M)
      .pop() ?? null
  );
}

/** A correction of the match stops at the next corner for one fix, so that no turn goes uncalled. */
export function limitToNextTurn(state: GuidanceState, offsetM: number): number {
  const turn = state.route.turns.find(
    step => step.index > state.calledTurnIndex && step.offsetM > state.offsetM,
  );
  const isCorrection = offsetM - state.offsetM <= MAX_CORRECTION_M;
  return turn &&
    isCorrection &&
    isDirecting(state) &&
    getCurrentCrosswalk(state) === null
    ? Math.min(offsetM, turn.offsetM)
    : offsetM;
}

/** True if a "turn now" falls due before a whole hazard call would end. */
export function isTurnImminent(state: GuidanceState): boolean {
  return (
    getCurrentCrosswalk(state) === null &&
    state.route.turns.some(
      ({index, offsetM}) =>
        index > state.calledTurnIndex &&
        offsetM >= state.offsetM &&
        offsetM - state.offsetM <= CORNER_RADIUS_M + MESSAGE_LENGTH_M,
    )
  );
}

export function callTurn(transition: Transition): Transition {
  const {state} = transition;
  if (
    !isDirecting(state) ||
    state.nearDestination !== null ||
    getCurrentCrosswalk(state) !== null
  ) {
    return transition;
  }
  const calledTurn: Step | undefined = state.route.steps[state.calledTurnIndex];
  if (
    calledTurn &&
    isWalkingBack(state) &&
    calledTurn.offsetM - state.offsetM > RETREAT_M
  ) {
    const passedTurns = state.route.turns.filter(
      ({offsetM}) => offsetM <= state.offsetM,
    );
    return applyChanges(transition, {
      calledTurnIndex: passedTurns.pop()?.index ?? -1,
    });
  }
  const step = state.route.turns.find(
    turn =>
      turn.index > state.calledTurnIndex &&
      turn.offsetM - state.offsetM <= CORNER_RADIUS_M &&
      !isTurnPassed(state, turn),
  );
  if (step === undefined) {
    return transition;
  }
  // Left and right refer to the previous leg, which a walker who is just starting has not walked.
  if (state.dueBriefing !== null && state.dueBriefing !== 'instruction') {
    return applyChanges(transition, {calledTurnIndex: step.index});
  }
  // The turn waits for a hazard's vibration, as its words wait for the hazard's.
  if (isVibrating(transition)) {
    return transition;
  }
  const called = applyChanges(
    transition,
    {calledTurnIndex: step.index},
    createSpeech({type: 'turn', step}),
  );
  // Like the words, the pattern would make a walker who has already turned turn twice.
  return isTurnAhead(step, getRouteHour(state, step.offsetM))
    ? applyChanges(
        called,
        {},
        createVibration(
          step.maneuver.endsWith('left') ? 'turn_left' : 'turn_right',
        ),
      )
    : called;
}
