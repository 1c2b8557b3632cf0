import type {i18n as I18n} from 'i18next';

import type {Pointer} from '@/guidance/Instruction';
import type {GuidanceState} from '@/guidance/engine/GuidanceState';
import {
  getTurnPointer,
  getWalkInstruction,
} from '@/guidance/engine/instruction';
import {
  getDirectedStartM,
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
import {type Bend, getBend, getHazardName, getTargetName} from './stepNames';

/** A leg this short leaves no time for an instruction of its own, so the turn announces what ends it. */
const SHORT_LEG_M = 12;

/** The hours at which a turn still lies to its own side of the walker. */
const BEND_HOURS: Record<Bend, number[]> = {
  slight_right: [1, 2, 3],
  right: [1, 2, 3, 4, 5],
  uturn: [4, 5, 6, 7, 8],
  left: [7, 8, 9, 10, 11],
  slight_left: [9, 10, 11],
};

/** Returns "12 o'clock, 25 meters, then turn right." */
export function composeWalk(i18n: I18n, state: GuidanceState): string {
  const instruction = getWalkInstruction(state);
  return composeLeg(i18n, state, instruction, instruction.nextStep);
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
  if (bend === null || (hour !== null && !BEND_HOURS[bend].includes(hour))) {
    return composeLeg(i18n, state, pointer, next);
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
  // A crossing has no side, so the leg after it is described.
  const leg =
    route.steps
      .slice(getLegAt(route, Math.max(offsetM, route.pathStartM)).index)
      .find(({hazard}) => hazard !== 'crosswalk') ?? route.pathEnd;
  const isLater = leg.offsetM > Math.max(offsetM, getDirectedStartM(route));
  const street = composeStreet(i18n, leg);
  return joinSentences(
    offsetM < route.pathStartM &&
      getDirectedStartM(route) === 0 &&
      i18n.t('speech:route.unmappedStart'),
    street !== null && isLater
      ? i18n.t('speech:route.later', {sentence: street})
      : street,
    composePathWarning(i18n, leg),
  );
}

/** Warns when the walker has just come onto a shared street or into an underground passage. */
export function composePathChange(
  i18n: I18n,
  {route, offsetM}: GuidanceState,
): string | null {
  const leg = getLegAt(route, offsetM);
  const previousLeg: Step | undefined = route.steps[leg.index - 1];
  return previousLeg?.pathKind === leg.pathKind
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
): string | null {
  if (streetName === null) {
    return side && i18n.t('speech:route.side', {side});
  }
  return i18n.t(`speech:route.${side === null ? 'street' : 'streetWithSide'}`, {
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
