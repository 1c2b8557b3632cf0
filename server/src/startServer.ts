import pino from 'pino';

import {UserError} from './UserError';
import {createPool} from './database/createPool';
import {type Dataset, readDataset} from './database/dataset';
import {withClient} from './database/withClient';
import {type HttpOptions, buildServer} from './http/buildServer';
import {logFailure} from './http/logging';
import {createPlaceRepository} from './places/createPlaceRepository';
import type {Router} from './routing/Router';
import {loadRouter} from './routing/loadRouter';

export interface ServerOptions extends Partial<HttpOptions> {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  allowSampleData: boolean;
}

export interface RunningServer {
  url: string;
  /** Stops accepting connections, finishes the requests in progress and closes the database pool. */
  close(): Promise<void>;
}

function loadDatasetAndRouter({
  databaseUrl,
  allowSampleData,
}: ServerOptions): Promise<{dataset: Dataset; router: Router}> {
  return withClient(databaseUrl, async client => {
    // One snapshot, so that an import that commits meanwhile cannot yield a mixed graph.
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const dataset = await readDataset(client);
    if (dataset === null) {
      throw new UserError(
        'The database at DATABASE_URL has no map data. Run: npm run import -- --osm FILE',
      );
    }
    if (dataset.isSample && !allowSampleData) {
      throw new UserError(
        'The database at DATABASE_URL holds the invented sample map, which must not guide anyone. Run: npm run import -- --osm FILE',
      );
    }
    return {dataset, router: await loadRouter(client)};
  });
}

/** Loads the graph, builds the PostgreSQL repositories and listens. Logs nothing unless `logger` is given. */
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {databaseUrl, host, port, logger = pino({enabled: false})} = options;
  const {dataset, router} = await loadDatasetAndRouter(options);
  const pool = createPool(databaseUrl, error => logFailure(logger, error));
  const places = createPlaceRepository(pool);
  // Held in memory beside the graph, so that routes to entrances survive a database outage.
  const entrancePositions = await places.loadServiceAreaEntrances();

  const server = await buildServer({
    ...options,
    logger,
    dataset,
    router,
    places,
    findEntrancePosition: async entranceId =>
      entrancePositions.get(entranceId) ??
      places.findEntrancePosition(entranceId),
    pingDatabase: () => pool.query('SELECT 1'),
  });
  server.addHook('onClose', () => pool.end());

  try {
    return {
      url: await server.listen({host, port}),
      close: () => server.close(),
    };
  } catch (error) {
    await server.close();
    throw new UserError(
      `Cannot listen on HOST=${host} PORT=${port}: ${(error as Error).message}`,
    );
  }
}
