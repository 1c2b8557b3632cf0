import type {Services} from '@/services/Services';
import type {SqlDatabase} from '@/services/persistence';

import {
  type FacilityCacheRepository,
  createFacilityCacheRepository,
} from './facilityCacheRepository';
import {migrateDatabase} from './migrateDatabase';
import {
  type SavedPlaceRepository,
  createSavedPlaceRepository,
} from './savedPlaceRepository';

export interface Repositories {
  savedPlaces: SavedPlaceRepository;
  facilityCache: FacilityCacheRepository;
}

/** Migrates before the first statement. After a failed migration, the next statement tries again. */
function createMigratingDatabase(database: SqlDatabase): SqlDatabase {
  let migration: Promise<void> | null = null;

  function waitForMigration(): Promise<void> {
    migration ??= migrateDatabase(database).catch((error: unknown) => {
      migration = null;
      throw error;
    });
    return migration;
  }

  return {
    async query(statement) {
      await waitForMigration();
      return database.query(statement);
    },
    async executeTransaction(statements) {
      await waitForMigration();
      return database.executeTransaction(statements);
    },
  };
}

export function createRepositories({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Repositories {
  const migratingDatabase = createMigratingDatabase(database);
  return {
    savedPlaces: createSavedPlaceRepository(migratingDatabase),
    facilityCache: createFacilityCacheRepository(migratingDatabase, clock),
  };
}
