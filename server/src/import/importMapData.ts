import type {ClientBase} from 'pg';

import {writeDataset} from '../database/dataset';
import {migrate} from '../database/migrate';
import {withClient} from '../database/withClient';
import type {ImportContext} from './ImportContext';
import {importGraph} from './graph/importGraph';
import {type OpenDataPaths, readOpenData} from './openData/readOpenData';
import type {OsmSource} from './osm/OsmElement';
import {stageOsm} from './osm/stageOsm';
import {importPlaces} from './places/importPlaces';
import {logAreaReport} from './report/logAreaReport';

export interface ImportOptions {
  databaseUrl: string;
  osm: OsmSource;
  openDataPaths?: OpenDataPaths;
  isSample: boolean;
  log?: (line: string) => void;
}

const IMPORT_LOCK_KEY = "hashtext('gilnoon import')";

const SESSION_SETTINGS = `
  SET jit = off;
  SET work_mem = '128MB';
  SET temp_buffers = '256MB';
  SET statement_timeout = 0`;

/** Serializes imports. The lock is held until the connection closes. */
async function acquireImportLock(
  client: ClientBase,
  log: ImportContext['log'],
): Promise<void> {
  const attempt = await client.query(
    `SELECT WHERE pg_try_advisory_lock(${IMPORT_LOCK_KEY})`,
  );
  if (attempt.rowCount === 0) {
    log('Waiting for another import to finish');
    await client.query(`SELECT pg_advisory_lock(${IMPORT_LOCK_KEY})`);
  }
}

/** Migrates, then replaces all map data in one transaction: after any failure the previous data remains. */
export async function importMapData({
  databaseUrl,
  osm,
  openDataPaths = {},
  isSample,
  log = () => {},
}: ImportOptions): Promise<void> {
  const openData = await readOpenData(openDataPaths, log);
  await withClient(databaseUrl, async client => {
    await client.query(SESSION_SETTINGS);
    await acquireImportLock(client, log);
    await migrate(client);

    const context: ImportContext = {client, openData, log};
    await client.query('BEGIN');
    await stageOsm(client, osm);
    log('Importing places and entrances');
    await importPlaces(context);
    log('Building the pedestrian graph');
    await importGraph(context);
    await logAreaReport(context);
    await writeDataset(client, {isSample});
    await client.query('COMMIT');

    await client.query('DISCARD TEMP');
    await client.query('VACUUM (ANALYZE)');
  });
}
