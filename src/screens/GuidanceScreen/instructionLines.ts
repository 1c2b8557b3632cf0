import {formatSpokenDistance, formatSpokenHour} from '@/speech/spokenUnits';

import type {DescriptionContext, InstructionLine} from './InstructionContent';

export function createWordLine(text: string): InstructionLine {
  return {text, spokenText: text};
}

/** Returns the hour, or `textWithoutHour` while the heading is unavailable. */
export function createDirectionLine(
  {i18n, t, wording}: DescriptionContext,
  hour: number | null,
  textWithoutHour: string,
): InstructionLine {
  return hour === null
    ? createWordLine(textWithoutHour)
    : {
        text: t(`hour.${wording}`, {hour}),
        spokenText: formatSpokenHour(i18n, hour),
      };
}

export function createDistanceLine(
  {i18n, formatDistance}: DescriptionContext,
  distanceM: number,
): InstructionLine {
  return {
    text: formatDistance(distanceM),
    spokenText: formatSpokenDistance(i18n, distanceM),
  };
}
