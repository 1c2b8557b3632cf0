import {getHazardGlyph} from '@/components/icons/getHazardGlyph';
import type {Instruction} from '@/guidance/Instruction';
import {joinPhrases} from '@/places/describePlace';
import {getHazardKind} from '@/speech/phrases/stepNames';
import type {Crossing, Stairs} from '@gilnoon/domain';

import type {
  DescriptionContext,
  InstructionContent,
} from './InstructionContent';
import {
  createDirectionLine,
  createDistanceLine,
  createWordLine,
} from './instructionLines';

function describeSignal({t}: DescriptionContext, crossing: Crossing): string {
  if (crossing.kind === 'unmarked') {
    return t('detail.noCrosswalk');
  }
  if (crossing.hasAudibleSignal) {
    return t('detail.audibleSignal');
  }
  if (crossing.hasSignal === null) {
    return t('detail.signalUnknown');
  }
  return t(crossing.hasSignal ? 'detail.signal' : 'detail.noSignal');
}

function describeCrossing(
  context: DescriptionContext,
  crossing: Crossing,
): string {
  const {t, formatDistance} = context;
  if (crossing.kind === 'side_street') {
    return t('detail.traffic');
  }
  return joinPhrases([
    describeSignal(context, crossing),
    t(crossing.endsOnIsland ? 'detail.lengthToIsland' : 'detail.length', {
      distance: formatDistance(crossing.lengthM),
    }),
  ]);
}

function describeStairs({t}: DescriptionContext, stairs: Stairs): string {
  return joinPhrases([
    t(`detail.stairs.${stairs.direction ?? 'unknown'}`),
    stairs.stepCount !== null &&
      t('detail.stepCount', {count: stairs.stepCount}),
    stairs.hasHandrail && t('detail.handrail'),
  ]);
}

export function describeHazard(
  context: DescriptionContext,
  {
    step,
    side,
    isReached,
    hour,
    distanceM,
  }: Extract<Instruction, {kind: 'hazard'}>,
): InstructionContent {
  const {t} = context;
  // "Crosswalk at" is right only in front of an hour that points at the crosswalk.
  const isAtHour = hour !== null && (isReached || side === 'ahead');
  const name = getHazardKind(step) ?? 'side_street';
  return {
    tone: 'hazard',
    icon: getHazardGlyph(step),
    title: t(`title.${name}.${isAtHour ? context.wording : 'short'}`),
    lines: [
      createDirectionLine(context, hour, side),
      isReached
        ? createWordLine(t('line.here'))
        : createDistanceLine(context, distanceM),
    ],
    details: [
      hour !== null && !isReached && side !== 'ahead'
        ? t(`detail.onSide.${side}`)
        : '',
      step.crossing ? describeCrossing(context, step.crossing) : '',
      step.stairs ? describeStairs(context, step.stairs) : '',
    ],
    dialHour: hour,
  };
}
