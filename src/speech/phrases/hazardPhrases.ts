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
import {composeExtent, composeProperties} from './hazardDetails';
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
            ? composeBriefCall(i18n, state, step)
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
  const values = {
    hazard: getHazardName(i18n, step),
    distance: formatSpokenDistance(i18n, distanceM),
    side,
  };
  if (!isDirecting(state)) {
    return i18n.t('speech:hazard.onRoute', values);
  }
  if (isReached) {
    return hour === null
      ? i18n.t(
          `speech:hazard.${side === 'ahead' ? 'here' : 'hereOnSide'}`,
          values,
        )
      : i18n.t('speech:hazard.hereAtHour', {
          ...values,
          hour: formatSpokenHour(i18n, hour),
        });
  }
  const earlierStep = getEarlierStep(state, step);
  if (earlierStep !== null) {
    const bend = earlierStep.hazard === 'none' ? getBend(earlierStep) : null;
    return joinSentences(
      bend === null
        ? i18n.t('speech:hazard.afterHazard', values)
        : i18n.t('speech:hazard.afterTurn', {
            ...values,
            bend: i18n.t(`speech:bend.${bend}`),
          }),
      side !== 'ahead' &&
        state.calledHazards[step.index]?.markM === 10 &&
        i18n.t('speech:detail.side', values),
    );
  }
  // A side is relative to the route, so it would mislead a walker who faces another way.
  const isFacingAlong = hour === null || [11, 12, 1].includes(hour);
  if (side !== 'ahead' && isFacingAlong) {
    return i18n.t('speech:hazard.onSide', values);
  }
  return hour === null
    ? i18n.t('speech:hazard.ahead', values)
    : i18n.t('speech:hazard.atHour', {
        ...values,
        pointer: formatSpokenPointer(i18n, {hour, distanceM}),
      });
}

function composeBriefCall(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  return i18n.t('speech:hazard.brief', {
    hazard: getHazardName(i18n, step),
    distance: formatSpokenDistance(i18n, step.offsetM - state.leadingOffsetM),
  });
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
