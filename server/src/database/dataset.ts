import type {ClientBase} from 'pg';

export interface Dataset {
  /** True for the invented map that development uses. */
  isSample: boolean;
}

/** Returns `null` before the first import, also in a database that has not been migrated. */
export async function readDataset(client: ClientBase): Promise<Dataset | null> {
  const table = await client.query(
    "SELECT WHERE to_regclass('dataset') IS NOT NULL",
  );
  if (table.rowCount === 0) {
    return null;
  }
  const {rows} = await client.query<Dataset>(
    'SELECT is_sample AS "isSample" FROM dataset',
  );
  return rows[0] ?? null;
}

export async function writeDataset(
  client: ClientBase,
  {isSample}: Dataset,
): Promise<void> {
  await client.query('DELETE FROM dataset');
  await client.query('INSERT INTO dataset (is_sample) VALUES ($1)', [isSample]);
}
