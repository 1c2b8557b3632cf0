import type {i18n as I18n} from 'i18next';

import {roundSpokenDistanceM} from '@gilnoon/domain';

/** Far beyond any walk, "325,340 meters" is harder to take in than "325 kilometers". */
const KILOMETER_THRESHOLD_M = 10_000;

/** Returns "40 meters". */
export function formatSpokenDistance(i18n: I18n, distanceM: number): string {
  return distanceM < KILOMETER_THRESHOLD_M
    ? i18n.t('speech:unit.meters', {value: roundSpokenDistanceM(distanceM)})
    : i18n.t('speech:unit.kilometers', {value: Math.round(distanceM / 1000)});
}

/** Returns "3 o'clock". */
export function formatSpokenHour(i18n: I18n, hour: number): string {
  return i18n.t('speech:unit.hour', {hour});
}

/** Returns "9 minutes", and never less than one minute. */
export function formatSpokenDuration(i18n: I18n, durationS: number): string {
  return i18n.t('speech:unit.minutes', {
    count: Math.max(1, Math.round(durationS / 60)),
  });
}

/** Returns "3 o'clock, 40 meters", or only the distance if `hour` is `null`. */
export function formatSpokenPointer(
  i18n: I18n,
  {hour, distanceM}: {hour: number | null; distanceM: number},
): string {
  const distance = formatSpokenDistance(i18n, distanceM);
  return hour === null
    ? distance
    : i18n.t('speech:unit.pointer', {
        hour: formatSpokenHour(i18n, hour),
        distance,
      });
}
