import type {i18n as I18n} from 'i18next';

import type {GuidanceState} from '@/guidance/engine/GuidanceState';
import {CORNER_RADIUS_M} from '@/guidance/engine/turns';
import {
  getHazardEndM,
  getNextTarget,
  isCrossing,
} from '@/guidance/route/guidedRoute';
import {getManeuverSide} from '@/guidance/route/relativeSide';
import type {Crossing, Stairs, Step} from '@gilnoon/domain';

import {formatSpokenDistance} from '../spokenUnits';
import {joinSentences} from './joinSentences';
import {getBend, getTargetName} from './stepNames';

/** What follows a hazard within this distance is named in the hazard's 10 m call. */
const FOLLOWING_STEP_M = 10;

/** Tells of the signal or the handrail. */
export function composeProperties(i18n: I18n, step: Step): string | null {
  if (step.hazard === 'crosswalk') {
    return i18n.t(`speech:detail.${getSignalKey(step.crossing)}`);
  }
  return step.stairs && composeHandrail(i18n, step.stairs);
}

export function getSignalKey(
  crossing: Crossing | null,
):
  | 'audibleSignal'
  | 'silentSignal'
  | 'signal'
  | 'noSignal'
  | 'signalUnknown'
  | 'traffic' {
  if (crossing?.hasAudibleSignal) {
    return 'audibleSignal';
  }
  if (crossing?.hasSignal) {
    return crossing.hasAudibleSignal === false ? 'silentSignal' : 'signal';
  }
  if (crossing?.kind === 'unmarked') {
    return 'traffic';
  }
  return crossing?.hasSignal === false ? 'noSignal' : 'signalUnknown';
}

function composeHandrail(i18n: I18n, {hasHandrail}: Stairs): string | null {
  return hasHandrail === null
    ? null
    : i18n.t(`speech:detail.${hasHandrail ? 'handrail' : 'noHandrail'}`);
}

/** Tells how a hazard lies to the path that leads to it. A walker who takes an angled crosswalk straight on ends in the roadway. */
export function composeOrientation(i18n: I18n, step: Step): string | null {
  const side = getManeuverSide(step.maneuver);
  if (side !== 'ahead') {
    return i18n.t('speech:detail.side', {side});
  }
  const bend = getBend(step);
  return bend !== null && isCrossing(step)
    ? i18n.t('speech:detail.angled', {bend: i18n.t(`speech:bend.${bend}`)})
    : null;
}

/** Turn messages are held from a crosswalk's 10 m call, so that call places each turn before the curb. */
export function composeHeldTurns(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  const {route, offsetM, calledTurnIndex, calledHazards} = state;
  if (step.hazard !== 'crosswalk' || calledHazards[step.index]?.markM !== 10) {
    return '';
  }
  const turns = route.turns.filter(
    turn =>
      turn.index > calledTurnIndex &&
      turn.index < step.index &&
      turn.offsetM > offsetM,
  );
  return joinSentences(
    ...turns.map(turn => {
      const bend = getBend(turn);
      const distanceM = turn.offsetM - offsetM;
      return (
        bend &&
        i18n.t(
          `speech:detail.${distanceM <= CORNER_RADIUS_M ? 'turnHere' : 'turnBefore'}`,
          {
            bend: i18n.t(`speech:bend.${bend}`),
            distance: formatSpokenDistance(i18n, distanceM),
          },
        )
      );
    }),
  );
}

/** The 10 m call gives the length and previews what follows, because the walker's ears stay free at the curb. */
export function composeExtent(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  const {crossing, stairs} = step;
  const stepCount = stairs?.stepCount ?? null;
  return joinSentences(
    crossing !== null &&
      i18n.t(
        `speech:detail.${crossing.endsOnIsland ? 'lengthToIsland' : 'length'}`,
        {distance: formatSpokenDistance(i18n, crossing.lengthM)},
      ),
    stepCount !== null && i18n.t('speech:detail.stepCount', {count: stepCount}),
    composeFollowingStep(i18n, state, step),
  );
}

function composeFollowingStep(
  i18n: I18n,
  {route}: GuidanceState,
  step: Step,
): string | null {
  const next = getNextTarget(route, step.offsetM);
  const gapM = next.offsetM - getHazardEndM(step);
  if (gapM > FOLLOWING_STEP_M || next === route.pathEnd) {
    return null;
  }
  if (next.hazard !== 'none') {
    return i18n.t('speech:detail.nextHazard', {
      next: getTargetName(i18n, route, next),
    });
  }
  const bend = getBend(next);
  return step.hazard === 'crosswalk' && bend !== null
    ? i18n.t(
        `speech:detail.${gapM <= CORNER_RADIUS_M ? 'farSideTurn' : 'laterTurn'}`,
        {
          bend: i18n.t(`speech:bend.${bend}`),
          distance: formatSpokenDistance(i18n, gapM),
        },
      )
    : null;
}
