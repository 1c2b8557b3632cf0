/**
 * The statements at index N upgrade the schema from version N to N + 1. Released
 * entries never change. The JSON columns hold `Place` values, so a change to
 * `placeSchema` must keep accepting them: give a new field a default.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE saved_place (
      id TEXT PRIMARY KEY NOT NULL,
      place_id TEXT NOT NULL UNIQUE,
      custom_name TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      category TEXT NOT NULL,
      created_at TEXT NOT NULL,
      place_json TEXT NOT NULL
    )`,
    `CREATE TABLE facility_cache (
      cache_key TEXT PRIMARY KEY NOT NULL,
      fetched_at TEXT NOT NULL,
      places_json TEXT NOT NULL
    )`,
  ],
];
