import type {SqlDatabase} from '@/services/persistence';

import {MIGRATIONS} from './migrations';

/** Applies the pending `migrations` in one transaction. Rejects, changing nothing, if a later release wrote the database. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  await database.executeTransaction([
    {
      sql: 'CREATE TABLE IF NOT EXISTS schema_version (version INTEGER PRIMARY KEY)',
    },
  ]);
  const [row] = await database.query({
    sql: 'SELECT COALESCE(MAX(version), 0) AS version FROM schema_version',
  });
  const storedVersion = Number(row.version);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}.`,
    );
  }
  if (storedVersion < migrations.length) {
    await database.executeTransaction([
      ...migrations
        .slice(storedVersion)
        .flat()
        .map(sql => ({sql})),
      {
        sql: 'INSERT INTO schema_version (version) VALUES (?)',
        parameters: [migrations.length],
      },
    ]);
  }
}
