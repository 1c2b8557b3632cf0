import type {GuidancePlan} from '@/guidance/GuidancePlan';
import type {DestinationPointer} from '@/guidance/Instruction';
import {
  describeIndoorLocation,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import {MIN_DIRECTION_DISTANCE_M} from '@/speech/phrases/destinationPhrases';

import type {DescriptionContext, InstructionBody} from './InstructionContent';
import {
  createDirectionLine,
  createDistanceLine,
  createWordLine,
} from './instructionLines';

/** Without an entrance the place's point can lie indoors, so only its side is given and the dial does not point. */
export function describeDestination(
  context: DescriptionContext,
  {hour, side, distanceM}: DestinationPointer,
  {place, entrance}: GuidancePlan,
): InstructionBody {
  const {i18n, t} = context;
  const hasDirection = distanceM >= MIN_DIRECTION_DISTANCE_M;
  const entranceHour = entrance !== null && hasDirection ? hour : null;
  return {
    lines: hasDirection
      ? [
          createDirectionLine(
            context,
            entranceHour,
            t(`destinationSide.${side}`),
          ),
          createDistanceLine(context, distanceM),
        ]
      : [createWordLine(t('line.rightHere'))],
    details: [
      entrance === null
        ? t('detail.entranceUnknown')
        : joinPhrases([
            entrance.label,
            entrance.stepFree !== null && describeStepAccess(i18n, entrance),
          ]),
      describeIndoorLocation(i18n, place),
    ],
    dialHour: entranceHour ?? undefined,
  };
}
