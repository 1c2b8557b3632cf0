import {Client} from 'pg';

import {UserError} from '../UserError';

const CONNECT_TIMEOUT_MS = 5000;

async function connectClient(databaseUrl: string): Promise<Client> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new UserError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE',
    );
  }
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    // A lost connection rejects the pending query; without a listener it would also crash the process.
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const {message, code} = error as NodeJS.ErrnoException;
    throw new UserError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  }
}

/** Runs `callback` on a dedicated connection. Closing it rolls back an open transaction and releases its locks. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
