import {runner} from 'node-pg-migrate';
import path from 'node:path';
import {type Client, DatabaseError} from 'pg';

import {UserError} from '../UserError';

const REQUIRED_EXTENSIONS = {postgis: 'PostGIS', pg_trgm: 'pg_trgm'};
const SILENT_LOGGER = {info() {}, warn() {}, error() {}};

async function createExtensions(client: Client): Promise<void> {
  for (const [extension, displayName] of Object.entries(REQUIRED_EXTENSIONS)) {
    try {
      await client.query(`CREATE EXTENSION IF NOT EXISTS ${extension}`);
    } catch (error) {
      if (!(error instanceof DatabaseError)) {
        throw error;
      }
      throw new UserError(
        `The database at DATABASE_URL lacks ${displayName} (${error.message}). Install it on that server and run "CREATE EXTENSION ${extension}" as a superuser.`,
      );
    }
  }
}

/** Creates the required extensions and applies the pending migrations in one transaction. */
export async function migrate(client: Client): Promise<void> {
  await createExtensions(client);
  await runner({
    dbClient: client,
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'schema_migration',
    direction: 'up',
    singleTransaction: true,
    logger: SILENT_LOGGER,
  });
}
