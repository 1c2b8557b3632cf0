import type {i18n as I18n} from 'i18next';
import {match} from 'ts-pattern';

import type {BackendErrorCode} from '@/api/BackendApi';
import type {GuidanceMessage} from '@/guidance/engine/GuidanceMessage';
import {
  type GuidanceState,
  isDirecting,
  isRunning,
  isTracking,
} from '@/guidance/engine/GuidanceState';
import {getCurrentCrosswalk} from '@/guidance/engine/curb';
import {isHazardPassed} from '@/guidance/engine/hazards';
import {isTurnPassed} from '@/guidance/engine/turns';

import {
  composeArrival,
  composeDestinationDirection,
  composeNearDestination,
} from './destinationPhrases';
import {composeHazardCalls, composeSideStreet} from './hazardPhrases';
import {
  composeInstruction,
  composeInstructionInFull,
  composeWayBack,
} from './instructionPhrases';
import {joinSentences} from './joinSentences';
import {
  composeFirstLeg,
  composePathChange,
  composeProgress,
  composeRoad,
  composeTurn,
} from './routePhrases';

/** A turn this near is spoken before the introduction of a new route. */
const URGENT_TURN_M = 15;

/** Returns the words for `message` in the present `state`, or `null` if it no longer applies. */
export function composeMessage(
  i18n: I18n,
  state: GuidanceState,
  message: GuidanceMessage,
): string | null {
  return (isCurrent(state, message) && getText(i18n, state, message)) || null;
}

function isCurrent(state: GuidanceState, message: GuidanceMessage): boolean {
  const {instruction, routeState, conditions} = state;
  const isAwayFromCurb = getCurrentCrosswalk(state) === null;
  return match(message)
    .with({type: 'arrival'}, () => true)
    .with({type: 'hazard'}, () => routeState !== 'paused')
    .with(
      {type: 'turn'},
      ({step}) => isDirecting(state) && !isTurnPassed(state, step),
    )
    .with(
      {type: 'side_street'},
      ({step}) => isDirecting(state) && !isHazardPassed(state, step),
    )
    .with(
      {type: 'next_instruction'},
      {type: 'wrong_way'},
      // At a corner, the turn has just been called.
      () => isDirecting(state) && isAwayFromCurb && instruction.kind !== 'turn',
    )
    .with(
      {type: 'near_destination'},
      {type: 'route_unchanged'},
      {type: 'back_on_route'},
      () => isDirecting(state),
    )
    .with(
      {type: 'off_route'},
      {type: 'reroute_failed'},
      () => routeState === 'offRoute',
    )
    .with(
      {type: 'way_back'},
      () => instruction.kind === 'off_route' || instruction.kind === 'rejoin',
    )
    .with({type: 'destination_direction'}, () => isTracking(state))
    .with({type: 'road'}, () => isOnPath(state) && isAwayFromCurb)
    .with({type: 'location_uncertain'}, () => state.isLocationUncertain)
    .with({type: 'location_recovered'}, () => !state.isLocationUncertain)
    .with(
      {type: 'heading_unavailable'},
      () =>
        isTracking(state) && conditions.headingDeg === null && isAwayFromCurb,
    )
    .with(
      {type: 'route'},
      {type: 'current_instruction'},
      {type: 'repeat'},
      {type: 'progress'},
      {type: 'pause_reminder'},
      () => isRunning(state),
    )
    .exhaustive();
}

function getText(
  i18n: I18n,
  state: GuidanceState,
  message: GuidanceMessage,
): string {
  const {instruction, conditions} = state;
  const wayBack = instruction.kind === 'off_route' ? instruction.wayBack : null;
  return match(message)
    .with({type: 'hazard'}, ({calls}) => composeHazardCalls(i18n, state, calls))
    .with({type: 'turn'}, ({step}) => composeTurn(i18n, state, step))
    .with({type: 'side_street'}, ({step}) =>
      composeSideStreet(i18n, state, step),
    )
    .with({type: 'road'}, () => composeRoad(i18n, state))
    .with({type: 'route'}, route => composeIntroduction(i18n, state, route))
    .with({type: 'next_instruction'}, () =>
      joinSentences(
        composeInstruction(i18n, state),
        composePathChange(i18n, state),
      ),
    )
    .with({type: 'current_instruction'}, () =>
      composeInstructionInFull(i18n, state),
    )
    .with({type: 'repeat'}, () =>
      joinSentences(
        composeInstructionInFull(i18n, state),
        isOnPath(state) && composeRoad(i18n, state),
      ),
    )
    .with({type: 'progress'}, () =>
      instruction.kind === 'walk'
        ? composeProgress(i18n, state)
        : composeInstruction(i18n, state),
    )
    .with({type: 'way_back'}, () => composeInstruction(i18n, state))
    .with({type: 'wrong_way'}, () =>
      joinSentences(
        i18n.t('speech:walk.wrongWay'),
        conditions.headingDeg !== null && composeInstruction(i18n, state),
      ),
    )
    .with({type: 'off_route'}, () =>
      joinSentences(
        i18n.t('speech:offRoute.alert'),
        composeWayBack(i18n, wayBack) ?? i18n.t('speech:offRoute.searching'),
      ),
    )
    .with({type: 'reroute_failed'}, ({code}) =>
      joinSentences(
        i18n.t(`speech:offRoute.${getFailureKey(code)}`),
        i18n.t('speech:offRoute.retrying'),
        composeWayBack(i18n, wayBack),
      ),
    )
    .with({type: 'route_unchanged'}, () => i18n.t('speech:offRoute.unchanged'))
    .with({type: 'back_on_route'}, () => i18n.t('speech:offRoute.returned'))
    .with({type: 'location_uncertain'}, () =>
      i18n.t('speech:notice.locationUncertain'),
    )
    .with({type: 'location_recovered'}, () =>
      i18n.t('speech:notice.locationRecovered'),
    )
    .with({type: 'heading_unavailable'}, () =>
      conditions.isForeground
        ? i18n.t('speech:notice.headingUnavailable')
        : i18n.t('speech:notice.headingUnavailableInBackground'),
    )
    .with({type: 'pause_reminder'}, () => i18n.t('speech:notice.pauseReminder'))
    .with({type: 'near_destination'}, () => composeNearDestination(i18n, state))
    .with({type: 'destination_direction'}, () =>
      composeDestinationDirection(i18n, state),
    )
    .with({type: 'arrival'}, () => composeArrival(i18n, state))
    .exhaustive();
}

function composeIntroduction(
  i18n: I18n,
  state: GuidanceState,
  {introduction, hasInstruction}: Extract<GuidanceMessage, {type: 'route'}>,
): string {
  const {instruction} = state;
  const opening = joinSentences(
    i18n.t(`speech:route.${introduction}`),
    isOnPath(state) && composeRoad(i18n, state),
  );
  if (!hasInstruction) {
    return opening;
  }
  const action =
    instruction.kind === 'turn'
      ? composeFirstLeg(i18n, state)
      : composeInstruction(i18n, state);
  return introduction === 'rerouted' &&
    instruction.kind === 'walk' &&
    instruction.distanceM <= URGENT_TURN_M
    ? joinSentences(action, opening)
    : joinSentences(opening, action);
}

function isOnPath(state: GuidanceState): boolean {
  return isDirecting(state) && state.nearDestination === null;
}

function getFailureKey(
  code: BackendErrorCode,
): 'offline' | 'outsideServiceArea' | 'noRoute' {
  return match(code)
    .with('offline', () => 'offline' as const)
    .with('outside_service_area', () => 'outsideServiceArea' as const)
    .otherwise(() => 'noRoute' as const);
}
