import type {i18n as I18n} from 'i18next';

import {describeOpeningHours} from '@/places/describeOpeningHours';
import {describeIndoorLocation} from '@/places/describePlace';
import type {Place} from '@gilnoon/domain';

export interface PlaceFact {
  kind: 'indoor' | 'openingHours' | 'address';
  /** Can have several lines. */
  text: string;
  spokenText: string;
}

/** Returns the facts that are known about `place`. */
export function listPlaceFacts(i18n: I18n, place: Place): PlaceFact[] {
  const facts: Omit<PlaceFact, 'spokenText'>[] = [
    {kind: 'indoor', text: describeIndoorLocation(i18n, place)},
    {
      kind: 'openingHours',
      text: describeOpeningHours(i18n, place.openingHours ?? ''),
    },
    {kind: 'address', text: place.address ?? ''},
  ];
  return facts
    .filter(({text}) => text !== '')
    .map(({kind, text}) => ({
      kind,
      text,
      spokenText: `${i18n.t(`place:fact.${kind}`)}: ${text.replace(/\n/g, ', ')}`,
    }));
}
