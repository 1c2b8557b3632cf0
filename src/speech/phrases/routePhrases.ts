import type {i18n as I18n} from 'i18next';

import type {Pointer} from '@/guidance/Instruction';
import type {GuidanceState} from '@/guidance/engine/GuidanceState';
import {
  getTurnPointer,
  getWalkInstruction,
} from '@/guidance/engine/instruction';
import {
  SHORT_LEG_M,
  getCurrentTurn,
  isTurnAhead,
} from '@/guidance/engine/turns';
import {
  getDirectedStartM,
  getHazardEndM,
  getLegAt,
  getNextTarget,
} from '@/guidance/route/guidedRoute';
import type {Step} from '@gilnoon/domain';

import {appendParticle} from '../korean';
import {
  formatSpokenDistance,
  formatSpokenHour,
  formatSpokenPointer,
} from '../spokenUnits';
import {joinSentences} from './joinSentences';
import {getBend, getHazardName, getTargetName} from './stepNames';

/** Farther from its target, a progress message leaves out what comes next. */
const PREVIEW_DISTANCE_M = 60;

/** Returns "12 o'clock, 25 meters, then turn right." */
export function composeWalk(i18n: I18n, state: GuidanceState): string {
  const instruction = getWalkInstruction(state);
  return composeLeg(i18n, state, instruction, instruction.nextStep);
}

/** Like `composeWalk`, but at a corner it points along the new leg without naming the turn. */
export function composeFirstLeg(i18n: I18n, state: GuidanceState): string {
  const turn = getCurrentTurn(state);
  return turn === null
    ? composeWalk(i18n, state)
    : composeLeg(
        i18n,
        state,
        getTurnPointer(state, turn),
        getNextTarget(state.route, turn.offsetM),
      );
}

/** Returns "12 o'clock, 250 meters." */
export function composeProgress(i18n: I18n, state: GuidanceState): string {
  const instruction = getWalkInstruction(state);
  if (instruction.distanceM <= PREVIEW_DISTANCE_M) {
    return composeWalk(i18n, state);
  }
  return i18n.t(
    `speech:walk.${instruction.hour === null ? 'progressWithoutHour' : 'progressWithHour'}`,
    {pointer: formatSpokenPointer(i18n, instruction)},
  );
}

/** Returns "Turn right, 3 o'clock." */
export function composeTurn(
  i18n: I18n,
  state: GuidanceState,
  step: Step,
): string {
  const bend = getBend(step);
  const pointer = getTurnPointer(state, step);
  const next = getNextTarget(state.route, step.offsetM);
  const {hour, distanceM} = pointer;
  // "Turn right" to someone who has already turned would make them turn twice.
  if (bend === null || !isTurnAhead(step, hour)) {
    return joinSentences(
      composeLeg(i18n, state, pointer, next),
      composePathChange(i18n, state, step),
    );
  }
  const turn = i18n.t(`speech:turn.${bend}`);
  return joinSentences(
    hour === null
      ? i18n.t('speech:turn.withoutHour', {turn})
      : i18n.t('speech:turn.withHour', {
          turn,
          hour: formatSpokenHour(i18n, hour),
        }),
    step.hazard !== 'none' &&
      i18n.t('speech:turn.onto', {hazard: getHazardName(i18n, step)}),
    distanceM <= SHORT_LEG_M &&
      next.hazard === 'none' &&
      i18n.t('speech:turn.next', {
        distance: formatSpokenDistance(i18n, distanceM),
        next: getTargetName(i18n, state.route, next),
      }),
  );
}

/** Names the road and the side of its traffic, by which the walker can tell a wrong sidewalk. */
export function composeRoad(i18n: I18n, state: GuidanceState): string {
  const {route, offsetM} = state;
  const leg = getLegAt(route, Math.max(offsetM, route.pathStartM));
  // The path fields of a crosswalk describe its far side.
  const legStartM =
    leg.hazard === 'crosswalk' ? getHazardEndM(leg) : leg.offsetM;
  const isLater = legStartM > Math.max(offsetM, getDirectedStartM(route));

  return joinSentences(
    offsetM < route.pathStartM &&
      getDirectedStartM(route) === 0 &&
      i18n.t('speech:route.unmappedStart'),
    composeStreet(i18n, leg, isLater ? 'laterStreet' : 'street'),
    !isLater && composePathWarning(i18n, leg),
  );
}

/** Warns when the walker has just come onto a shared street or into an underground passage. */
export function composePathChange(
  i18n: I18n,
  {route, offsetM}: GuidanceState,
  leg: Step = getLegAt(route, offsetM),
): string | null {
  const previousLeg: Step | undefined = route.steps[leg.index - 1];
  return previousLeg?.pathKind === leg.pathKind ||
    leg.offsetM <= getDirectedStartM(route)
    ? null
    : composePathWarning(i18n, leg);
}

function composeLeg(
  i18n: I18n,
  {route}: GuidanceState,
  pointer: Pointer,
  nextStep: Step,
): string {
  const values = {
    pointer: formatSpokenPointer(i18n, pointer),
    distance: formatSpokenDistance(i18n, pointer.distanceM),
    next: getTargetName(i18n, route, nextStep),
  };
  return pointer.hour === null
    ? i18n.t('speech:walk.withoutHour', values)
    : i18n.t('speech:walk.withHour', {
        ...values,
        hour: formatSpokenHour(i18n, pointer.hour),
      });
}

function composeStreet(
  i18n: I18n,
  {streetName, roadSide: side}: Step,
  group: 'street' | 'laterStreet',
): string | null {
  if (streetName === null) {
    return side && i18n.t(`speech:${group}.side`, {side});
  }
  return i18n.t(`speech:${group}.${side === null ? 'name' : 'nameAndSide'}`, {
    street: streetName,
    streetObject: appendParticle(streetName, '을/를'),
    side,
  });
}

function composePathWarning(i18n: I18n, {pathKind}: Step): string | null {
  return pathKind === 'shared_street' || pathKind === 'underground'
    ? i18n.t(`speech:route.${pathKind}`)
    : null;
}
