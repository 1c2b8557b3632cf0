import {randomUUID} from 'node:crypto';

import type {SavedPlace} from '@gilnoon/domain';

import {getSamplePlace} from '../dev/standIns/backend/samplePlaces';

/** Returns the record that saving the sample place `name` creates. */
export function createSavedPlace(name: string): SavedPlace {
  const place = getSamplePlace(name);
  return {
    id: randomUUID(),
    placeId: place.id,
    customName: name,
    lat: place.lat,
    lon: place.lon,
    category: place.category,
    createdAt: '2027-01-09T09:00:00.000Z',
    place,
  };
}
