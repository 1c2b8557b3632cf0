import {runner} from 'node-pg-migrate';
import path from 'node:path';
import {type Client, DatabaseError} from 'pg';

import {UserError} from '../UserError';

const SILENT_LOGGER = {info() {}, warn() {}, error() {}};

async function createPostgisExtension(client: Client): Promise<void> {
  try {
    await client.query('CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    if (!(error instanceof DatabaseError)) {
      throw error;
    }
    throw new UserError(
      `The database at DATABASE_URL lacks PostGIS (${error.message}). Install it on that server and run "CREATE EXTENSION postgis" as a superuser.`,
    );
  }
}

/** Creates the PostGIS extension and applies the pending migrations in one transaction. */
export async function migrate(client: Client): Promise<void> {
  await createPostgisExtension(client);
  await runner({
    dbClient: client,
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'schema_migration',
    direction: 'up',
    singleTransaction: true,
    logger: SILENT_LOGGER,
  });
}
