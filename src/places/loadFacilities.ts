import type {BackendApi} from '@/api/BackendApi';
import type {Clock} from '@/services/platform';
import type {FacilityCacheRepository} from '@/storage/facilityCacheRepository';
import type {FacilityCategory, Place} from '@gilnoon/domain';

import {
  getCacheKey,
  getCellCoverage,
  getCellWithNeighbors,
} from './geohashCell';

export interface Facilities {
  /** Unsorted, and from a wider area than the nearby radius. */
  places: Place[];
  /** When the oldest cache entry in use was fetched; `null` for a reply from the server. */
  cachedAtMs: number | null;
}

interface Dependencies {
  api: BackendApi;
  cache: FacilityCacheRepository;
  clock: Pick<Clock, 'now'>;
}

/** Merges the entries of `cell` and its neighbors, preferring the newest copy of a place. Returns `null` if there are none. */
export async function readCachedFacilities(
  cache: FacilityCacheRepository,
  cell: string,
  categories: readonly FacilityCategory[],
): Promise<Facilities | null> {
  const entries = await cache.findFresh(
    getCellWithNeighbors(cell).flatMap(nearbyCell =>
      categories.map(category => getCacheKey(nearbyCell, category)),
    ),
  );
  if (entries.length === 0) {
    return null;
  }
  const placesById = new Map<string, Place>();
  let oldestUsedEntry = entries[0];
  for (const entry of entries) {
    for (const place of entry.places.filter(({id}) => !placesById.has(id))) {
      placesById.set(place.id, place);
      oldestUsedEntry = entry;
    }
  }
  return {
    places: [...placesById.values()],
    cachedAtMs: Date.parse(oldestUsedEntry.fetchedAt),
  };
}

/** Asks the server, and reads the cache if that fails. Rejects if neither has an answer. */
export async function loadFacilities(
  {api, cache, clock}: Dependencies,
  {cell, category}: {cell: string; category: FacilityCategory},
  signal?: AbortSignal,
): Promise<Facilities> {
  // The list neither waits for a cache write nor fails with one, hence `allSettled` without `await`.
  Promise.allSettled([cache.deleteExpired()]);
  try {
    const places = await api.fetchNearbyPlaces(
      {...getCellCoverage(cell), category},
      signal,
    );
    const fetchedAt = new Date(clock.now()).toISOString();
    Promise.allSettled([
      cache.store({key: getCacheKey(cell, category), fetchedAt, places}),
    ]);
    return {places, cachedAtMs: null};
  } catch (error) {
    const cached = await readCachedFacilities(cache, cell, [category]);
    if (!cached) {
      throw error;
    }
    return cached;
  }
}
