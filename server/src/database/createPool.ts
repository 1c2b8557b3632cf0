import {Pool} from 'pg';

// Waiting for a connection and for one query together stays below the app's 6 s timeout.
const CONNECTION_TIMEOUT_MS = 2000;
const STATEMENT_TIMEOUT_MS = 2000;
// Covers a database that stops responding and so cannot enforce the statement timeout.
const QUERY_TIMEOUT_MS = 2500;

/** Creates the pool that serves requests. It reconnects on demand after an outage. */
export function createPool(
  databaseUrl: string,
  onIdleError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // PostGIS functions have high planner costs, which trigger JIT compilation that takes longer than the queries.
    options: '-c jit=off',
  });
  pool.on('error', onIdleError);
  return pool;
}
