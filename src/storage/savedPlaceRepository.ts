import type {SqlDatabase, SqlRow} from '@/services/persistence';
import {
  type SavedPlace,
  placeSchema,
  savedNameSchema,
  savedPlaceSchema,
} from '@gilnoon/domain';

import {parseJsonColumn} from './parseJsonColumn';

/** A write that rejects has changed nothing. */
export interface SavedPlaceRepository {
  /** Newest first. */
  findAll(): Promise<SavedPlace[]>;
  /** Keeps the existing record if the place is already saved. */
  insert(savedPlace: SavedPlace): Promise<void>;
  rename(id: string, customName: string): Promise<void>;
  remove(id: string): Promise<void>;
}

function toSavedPlace(row: SqlRow): SavedPlace {
  const {lat, lon, category} = row;
  // With damaged JSON, the other columns still suffice to walk there.
  const place = parseJsonColumn(row.place_json, placeSchema) ?? {
    id: row.place_id,
    name: row.custom_name,
    lat,
    lon,
    category,
    address: null,
    buildingName: null,
    floor: null,
    isUnderground: false,
    openingHours: null,
    isInRoadMedian: false,
    entrances: [],
  };
  return savedPlaceSchema.parse({
    id: row.id,
    placeId: row.place_id,
    customName: row.custom_name,
    lat,
    lon,
    category,
    createdAt: row.created_at,
    place,
  });
}

export function createSavedPlaceRepository(
  database: SqlDatabase,
): SavedPlaceRepository {
  return {
    async findAll() {
      const rows = await database.query({
        sql: 'SELECT * FROM saved_place ORDER BY created_at DESC, id',
      });
      return rows.map(toSavedPlace);
    },
    async insert(savedPlace) {
      const {id, placeId, customName, lat, lon, category, createdAt, place} =
        savedPlaceSchema.parse(savedPlace);
      await database.executeTransaction([
        {
          sql: `INSERT OR IGNORE INTO saved_place
            (id, place_id, custom_name, lat, lon, category, created_at, place_json)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
          parameters: [
            id,
            placeId,
            customName,
            lat,
            lon,
            category,
            createdAt,
            JSON.stringify(place),
          ],
        },
      ]);
    },
    async rename(id, customName) {
      await database.executeTransaction([
        {
          sql: 'UPDATE saved_place SET custom_name = ? WHERE id = ?',
          parameters: [savedNameSchema.parse(customName), id],
        },
      ]);
    },
    async remove(id) {
      await database.executeTransaction([
        {sql: 'DELETE FROM saved_place WHERE id = ?', parameters: [id]},
      ]);
    },
  };
}
