import type {i18n as I18n} from 'i18next';

import type {HazardCall} from '@/guidance/engine/GuidanceMessage';
import {type GuidanceState, isDirecting} from '@/guidance/engine/GuidanceState';
import {getCurrentCrosswalk} from '@/guidance/engine/curb';
import {isHazardPassed} from '@/guidance/engine/hazards';
import {getHazardInstruction} from '@/guidance/engine/instruction';
import type {Step} from '@gilnoon/domain';

import {
  formatSpokenDistance,
  formatSpokenHour,
  formatSpokenPointer,
} from '../spokenUnits';
import {
  composeExtent,
  composeHeldTurns,
  composeOrientation,
  composeProperties,
} from './hazardDetails';
import {joinSentences} from './joinSentences';
import {getBend, getHazardName} from './stepNames';

/** A crossing is described and never commanded: no phrase here is an imperative to cross or to turn. */
export function composeHazardCalls(
  i18n: I18n,
  state: GuidanceState,
  calls: HazardCall[],
): string {
  return joinSentences(
    ...calls
      .filter(({step}) => !isHazardPassed(state, step))
      .map(({step, markM, hasProperties, isBrief}) =>
        joinSentences(
          isBrief
            ? i18n.t('speech:hazard.brief', getCallValues(i18n, state, step))
            : composeHazardPosition(i18n, state, step),
          hasProperties && composeProperties(i18n, step),
          markM === 10 && composeExtent(i18n, state, step),
          markM === 10 &&
            !hasProperties &&
            step.crossing?.kind === 'unmarked' &&
            i18n.t('speech:detail.traffic'),
        ),
      ),
  );
}

/** Returns everything that is known of the hazard. */
export function composeHazardInFull(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  return joinSentences(
    composeHazardCalls(i18n, state, [
      {step, markM: 10, hasProperties: true, isBrief: false},
    ]),
    step.crossing?.hasTactilePaving === true &&
      i18n.t('speech:detail.tactilePaving'),
  );
}

export function composeSideStreet(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  const {side, isReached, distanceM} = getHazardInstruction(state, step);
  return joinSentences(
    side === 'ahead' && !isReached
      ? i18n.t('speech:hazard.sideStreet', {
          distance: formatSpokenDistance(i18n, distanceM),
        })
      : composeHazardPosition(i18n, state, step),
    i18n.t('speech:detail.traffic'),
  );
}

export function composeHazardPosition(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  const {hour, side, isReached} = getHazardInstruction(state, step);
  const distanceM = step.offsetM - state.leadingOffsetM;
  const values = {...getCallValues(i18n, state, step), side};
  if (!isDirecting(state)) {
    return i18n.t('speech:hazard.onRoute', values);
  }
  if (isReached) {
    if (hour !== null) {
      return i18n.t('speech:hazard.hereAtHour', {
        ...values,
        hour: formatSpokenHour(i18n, hour),
      });
    }
    return side === 'ahead'
      ? joinSentences(
          i18n.t('speech:hazard.here', values),
          composeOrientation(i18n, step),
        )
      : i18n.t('speech:hazard.hereOnSide', values);
  }
  const earlierStep = getEarlierStep(state, step);
  const isNear = state.calledHazards[step.index]?.markM === 10;
  if (earlierStep !== null) {
    return joinSentences(
      composeLaterHazard(i18n, state, step, earlierStep),
      isNear && composeOrientation(i18n, step),
    );
  }
  // A side is relative to the route, so it would mislead a walker who faces another way.
  const isFacingAlong = hour === null || [11, 12, 1].includes(hour);
  if (side !== 'ahead' && isFacingAlong) {
    return i18n.t('speech:hazard.onSide', values);
  }
  return joinSentences(
    hour === null
      ? i18n.t('speech:hazard.ahead', values)
      : i18n.t('speech:hazard.atHour', {
          ...values,
          pointer: formatSpokenPointer(i18n, {hour, distanceM}),
        }),
    isNear && composeOrientation(i18n, step),
  );
}

/** Describes a hazard that gets no hour, because `earlierStep` lies before it. */
function composeLaterHazard(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
  earlierStep: Step,
): string {
  const values = getCallValues(i18n, state, step);
  const bend = earlierStep.hazard === 'none' ? getBend(earlierStep) : null;
  const heldTurns = composeHeldTurns(i18n, state, step);
  if (bend === null) {
    return joinSentences(
      i18n.t('speech:hazard.afterHazard', values),
      heldTurns,
    );
  }
  // Naming a turn that has just been called would sound like a second turn.
  if (earlierStep.index <= state.calledTurnIndex) {
    return joinSentences(
      i18n.t('speech:hazard.afterThisTurn', values),
      heldTurns,
    );
  }
  return heldTurns === ''
    ? i18n.t('speech:hazard.afterTurn', {
        ...values,
        bend: i18n.t(`speech:bend.${bend}`),
      })
    : joinSentences(i18n.t('speech:hazard.brief', values), heldTurns);
}

function getCallValues(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): {hazard: string; distance: string} {
  return {
    hazard: getHazardName(i18n, step),
    distance: formatSpokenDistance(i18n, step.offsetM - state.leadingOffsetM),
  };
}

/** Returns the hazard, or else the turn, that the walker reaches before `step`. */
function getEarlierStep(state: GuidanceState, step: Step): Step | null {
  const crosswalk = getCurrentCrosswalk(state);
  // At a curb, a call about the next hazard must not pass for a description of this crosswalk.
  if (crosswalk !== null && crosswalk.index < step.index) {
    return crosswalk;
  }
  const earlierSteps = state.route.targets.filter(
    target => target.offsetM > state.offsetM && target.index < step.index,
  );
  return (
    earlierSteps.find(({hazard}) => hazard !== 'none') ??
    earlierSteps[0] ??
    null
  );
}
