import type {i18n as I18n} from 'i18next';

import {
  describeEntrance,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import {type Entrance, type Place, findServiceArea} from '@gilnoon/domain';

import {listPlaceFacts} from './listPlaceFacts';

/** Returns the utterances that read the screen aloud. `direction` is the spoken clock hour and distance. */
export function describePlaceAloud(
  i18n: I18n,
  place: Place,
  entrances: Entrance[],
  direction: string,
): string[] {
  const category = i18n.t(`category.${place.category}`);
  return [
    joinPhrases([
      place.name,
      place.category !== 'other' && category !== place.name && category,
      direction,
    ]),
    !findServiceArea(place) && i18n.t('place:outsideServiceAreas'),
    place.isInRoadMedian && i18n.t('place:roadMedianWarning'),
    ...listPlaceFacts(i18n, place).map(({spokenText}) => spokenText),
    entrances.length === 0 && i18n.t('place:entrance.unknown'),
    ...entrances.map(entrance =>
      joinPhrases([
        entrance.label,
        describeEntrance(i18n, entrance),
        describeStepAccess(i18n, entrance),
      ]),
    ),
  ].filter(text => text !== false);
}
