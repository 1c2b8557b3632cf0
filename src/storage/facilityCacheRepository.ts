import type {SqlDatabase} from '@/services/persistence';
import type {Clock} from '@/services/platform';
import {type FacilityCache, facilityCacheSchema} from '@gilnoon/domain';

import {parseJsonColumn} from './parseJsonColumn';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** The upper bound expires an entry that was written while the phone's date was set far ahead. */
const FRESH_CONDITION = 'fetched_at > ? AND fetched_at < ?';

export interface FacilityCacheRepository {
  /** Returns those entries of `keys` that are under 24 hours old, newest first. */
  findFresh(keys: string[]): Promise<FacilityCache[]>;
  /** Replaces the entry with the same key. */
  store(entry: FacilityCache): Promise<void>;
  deleteExpired(): Promise<void>;
}

export function createFacilityCacheRepository(
  database: SqlDatabase,
  clock: Pick<Clock, 'now'>,
): FacilityCacheRepository {
  function getFreshBounds(): string[] {
    return [-MAX_AGE_MS, MAX_AGE_MS].map(offsetMs =>
      new Date(clock.now() + offsetMs).toISOString(),
    );
  }

  return {
    async findFresh(keys) {
      const rows = await database.query({
        sql: `SELECT * FROM facility_cache
          WHERE cache_key IN (${keys.map(() => '?').join(', ')}) AND ${FRESH_CONDITION}
          ORDER BY fetched_at DESC`,
        parameters: [...keys, ...getFreshBounds()],
      });
      return rows.flatMap(row => {
        const places = parseJsonColumn(
          row.places_json,
          facilityCacheSchema.shape.places,
        );
        return places
          ? {
              key: String(row.cache_key),
              fetchedAt: String(row.fetched_at),
              places,
            }
          : [];
      });
    },
    store: ({key, fetchedAt, places}) =>
      database.executeTransaction([
        {
          sql: 'INSERT OR REPLACE INTO facility_cache (cache_key, fetched_at, places_json) VALUES (?, ?, ?)',
          parameters: [key, fetchedAt, JSON.stringify(places)],
        },
      ]),
    deleteExpired: () =>
      database.executeTransaction([
        {
          sql: `DELETE FROM facility_cache WHERE NOT (${FRESH_CONDITION})`,
          parameters: getFreshBounds(),
        },
      ]),
  };
}
