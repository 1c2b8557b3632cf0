import {getHazardGlyph} from '@/components/icons/getHazardGlyph';
import type {Instruction} from '@/guidance/Instruction';
import {joinPhrases} from '@/places/describePlace';
import {getSignalKey} from '@/speech/phrases/hazardDetails';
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

function describeCrossing(
  context: DescriptionContext,
  crossing: Crossing,
): string {
  const {t, formatDistance} = context;
  if (crossing.kind === 'side_street') {
    return t('detail.traffic');
  }
  const signalKey = getSignalKey(crossing);
  return joinPhrases([
    crossing.kind === 'unmarked' && t('detail.noCrosswalk'),
    signalKey !== 'traffic' && t(`detail.${signalKey}`),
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
    stairs.hasHandrail !== null &&
      t(stairs.hasHandrail ? 'detail.handrail' : 'detail.noHandrail'),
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
      // The large line is the way to walk now, so `side` appears there only at the hazard.
      createDirectionLine(
        context,
        hour,
        t(`side.${isReached ? side : 'ahead'}`),
      ),
      isReached
        ? createWordLine(t('line.here'))
        : createDistanceLine(context, distanceM),
    ],
    details: [
      !isReached && side !== 'ahead' ? t(`detail.onSide.${side}`) : '',
      step.crossing ? describeCrossing(context, step.crossing) : '',
      step.stairs ? describeStairs(context, step.stairs) : '',
    ],
    dialHour: hour,
  };
}
