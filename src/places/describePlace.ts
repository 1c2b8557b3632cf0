import type {i18n as I18n} from 'i18next';

import {formatSpokenPointer} from '@/speech/spokenUnits';
import type {Entrance, Place} from '@gilnoon/domain';

import type {Measurement} from './measurement';

/** Joins the parts that are present with commas, which speech renders as short pauses. */
export function joinPhrases(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the parts that are present as sentences to be spoken. */
export function formatAsSentences(parts: (string | null | false)[]): string {
  return parts
    .flatMap(part => (part ? part.replace(/\.?$/, '.') : []))
    .join(' ');
}

/** Returns the spoken form, such as "Exit 10, 3 o'clock, 40 meters", or '' without a position. */
export function describeMeasurement(
  i18n: I18n,
  measurement: Measurement | null,
): string {
  return measurement
    ? joinPhrases([
        measurement.exitLabel,
        formatSpokenPointer(i18n, measurement),
      ])
    : '';
}

/** The form of `describeMeasurement` for a screen-reader label, which holds still while the walker moves a little. */
export function describeSettledMeasurement(
  i18n: I18n,
  measurement: Measurement | null,
): string {
  return describeMeasurement(
    i18n,
    measurement && {...measurement, distanceM: measurement.settledDistanceM},
  );
}

function describeFloor(
  i18n: I18n,
  {floor, isUnderground}: Place,
): string | null {
  if (floor === null) {
    return isUnderground ? i18n.t('place:underground') : null;
  }
  return i18n.t(floor < 0 ? 'place:basementFloor' : 'place:floor', {
    floor: Math.abs(floor),
  });
}

/** Returns the building and floor, or '' if neither is known. */
export function describeIndoorLocation(i18n: I18n, place: Place): string {
  return joinPhrases([
    place.buildingName !== place.name && place.buildingName,
    place.category !== 'subway' && describeFloor(i18n, place),
  ]);
}

/** Returns what a walker must know besides direction and distance, or ''. */
export function describeSituation(i18n: I18n, place: Place): string {
  return joinPhrases([
    describeIndoorLocation(i18n, place),
    place.isInRoadMedian && i18n.t('place:roadMedian'),
  ]);
}

/** Returns "Bus stop" for a bus stop, which is named after a place beside it, and '' for any other place. */
export function describeAmbiguousCategory(
  i18n: I18n,
  {category}: Place,
): string {
  return category === 'bus_stop' ? i18n.t('category.bus_stop') : '';
}

export function describeStepAccess(i18n: I18n, {stepFree}: Entrance): string {
  if (stepFree === null) {
    return i18n.t('place:entrance.stepsUnknown');
  }
  return i18n.t(
    stepFree ? 'place:entrance.stepFree' : 'place:entrance.hasSteps',
  );
}

/** Returns the side and description, or '' if neither is known. */
export function describeEntrance(
  i18n: I18n,
  {kind, side, description}: Entrance,
): string {
  // In Korean, a bare "north" reads as the direction from the walker.
  const owner = kind === 'main' || kind === 'door' ? 'building' : 'station';
  return joinPhrases([
    side &&
      i18n.t(`place:sideOf.${owner}`, {side: i18n.t(`place:side.${side}`)}),
    description,
  ]);
}
