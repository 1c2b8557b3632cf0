import type {TFunction} from 'i18next';

import {roundSpokenDistanceM} from '@gilnoon/domain';

const METERS_PER_KILOMETER = 1000;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** The written forms, in which a number and its unit never split. The spoken forms are in `src/speech`. */
export interface Formatters {
  /** "3 o'clock", "3시 방향" */
  formatHour(hour: number): string;
  /** "40 m", "2.8 km", rounded as it is spoken */
  formatDistance(distanceM: number): string;
  /** "9 min", "1 h 5 min"; at least one minute */
  formatDuration(durationS: number): string;
}

export function createFormatters(t: TFunction): Formatters {
  return {
    formatHour: hour => t('format.hour', {hour}),
    formatDistance(distanceM) {
      const meters = roundSpokenDistanceM(distanceM);
      if (meters < METERS_PER_KILOMETER) {
        return t('format.meters', {meters});
      }
      const kilometers = Number((meters / METERS_PER_KILOMETER).toFixed(1));
      return t('format.kilometers', {kilometers});
    },
    formatDuration(durationS) {
      const totalMinutes = Math.max(
        1,
        Math.round(durationS / SECONDS_PER_MINUTE),
      );
      const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      return hours === 0
        ? t('format.minutes', {minutes})
        : t('format.hoursAndMinutes', {hours, minutes});
    },
  };
}
