import {SAMPLE_ELEMENTS} from '../../dev/sampleMap';
import {withClient} from '../../server/src/database/withClient';
import {importMapData} from '../../server/src/import/importMapData';
import {createTemporaryDatabase} from './temporaryDatabase';

/** Creates a temporary database and imports the sample map with the real importer. */
export async function createSampleDatabase({isSample = true} = {}) {
  const database = await createTemporaryDatabase();
  await importMapData({
    databaseUrl: database.url,
    osm: [SAMPLE_ELEMENTS],
    isSample,
  });
  return database;
}

/** Returns a hash of the rows of each table in the database, by table name. */
export function hashTables(databaseUrl: string) {
  return withClient(databaseUrl, async client => {
    const {rows: tables} = await client.query(
      "SELECT relid::regclass::text AS name FROM pg_stat_user_tables WHERE schemaname = 'public' AND relname <> 'spatial_ref_sys'",
    );
    const hashes = {};
    for (const {name} of tables) {
      const {rows} = await client.query(
        `SELECT md5(string_agg(row::text, '' ORDER BY row::text)) FROM ${name} AS row`,
      );
      hashes[name] = rows[0].md5;
    }
    return hashes;
  });
}
