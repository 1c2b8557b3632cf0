import type {i18n as I18n} from 'i18next';
import {match} from 'ts-pattern';

import type {Pointer} from '@/guidance/Instruction';
import {type GuidanceState, isDirecting} from '@/guidance/engine/GuidanceState';
import {getUpcomingHazards} from '@/guidance/engine/hazards';
import {getCurrentTurn} from '@/guidance/engine/turns';

import {formatSpokenDistance, formatSpokenPointer} from '../spokenUnits';
import {composeArrival, composeNearDestination} from './destinationPhrases';
import {
  composeHazardInFull,
  composeHazardPosition,
  composeSideStreet,
} from './hazardPhrases';
import {joinSentences} from './joinSentences';
import {composeTurn, composeWalk} from './routePhrases';

/** Returns the current instruction in its short form. */
export function composeInstruction(i18n: I18n, state: GuidanceState): string {
  return match(state.instruction)
    .with({kind: 'walk'}, {kind: 'hazard', step: {hazard: 'none'}}, () =>
      composeWalk(i18n, state),
    )
    .with({kind: 'turn'}, () => {
      const turn = getCurrentTurn(state);
      return turn ? composeTurn(i18n, state, turn) : composeWalk(i18n, state);
    })
    .with({kind: 'hazard'}, ({step}) =>
      composeHazardPosition(i18n, state, step),
    )
    .with({kind: 'off_route'}, ({wayBack}) =>
      joinSentences(
        i18n.t('speech:offRoute.alert'),
        composeWayBack(i18n, wayBack),
      ),
    )
    .with({kind: 'rejoin'}, pointer =>
      i18n.t('speech:offRoute.rejoin', {
        pointer: formatSpokenPointer(i18n, pointer),
      }),
    )
    .with({kind: 'away_from_start'}, ({distanceM}) =>
      i18n.t('speech:route.awayFromStart', {
        distance: formatSpokenDistance(i18n, distanceM),
      }),
    )
    .with({kind: 'near_destination'}, () => composeNearDestination(i18n, state))
    .with({kind: 'arrived'}, () => composeArrival(i18n, state))
    .with({kind: 'location_uncertain'}, () =>
      i18n.t('speech:notice.locationUncertain'),
    )
    .with({kind: 'paused'}, () => i18n.t('speech:notice.pauseReminder'))
    .exhaustive();
}

/** Returns the current instruction with all that is known of its hazard, followed by every other hazard within 30 m. */
export function composeInstructionInFull(
  i18n: I18n,
  state: GuidanceState,
): string {
  const {instruction} = state;
  if (!isDirecting(state)) {
    return composeInstruction(i18n, state);
  }
  const shownStep = instruction.kind === 'hazard' ? instruction.step : null;
  const otherHazards = getUpcomingHazards(state).filter(
    step => step !== shownStep,
  );
  return joinSentences(
    (shownStep !== null &&
      shownStep.hazard !== 'none' &&
      composeHazardInFull(i18n, state, shownStep)) ||
      composeInstruction(i18n, state),
    shownStep?.hazard === 'none' && composeSideStreet(i18n, state, shownStep),
    ...otherHazards.map(step => composeHazardPosition(i18n, state, step)),
  );
}

export function composeWayBack(
  i18n: I18n,
  wayBack: Pointer | null,
): string | null {
  return (
    wayBack &&
    i18n.t('speech:offRoute.wayBack', {
      pointer: formatSpokenPointer(i18n, wayBack),
    })
  );
}
