import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {ClientBase} from 'pg';
import {from as copyFrom} from 'pg-copy-streams';

/** Arrays, JSON and geometries are passed in their PostgreSQL text form. */
export type CopyValue = string | number | boolean | null;

const CHUNK_LENGTH = 65_536;

function formatCsvField(value: CopyValue): string {
  // An unquoted empty field is NULL; a quoted one is the empty string.
  return typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? '');
}

function* formatCsvChunks(rows: Iterable<CopyValue[]>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(formatCsvField).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Bulk-inserts `rows` into `target`, which has the form `table (column, ...)`. */
export async function copyRows(
  client: ClientBase,
  target: string,
  rows: Iterable<CopyValue[]>,
): Promise<void> {
  await pipeline(
    Readable.from(formatCsvChunks(rows)),
    client.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`)),
  );
}
