import {Client} from 'pg';

import type {Language, Step} from '@gilnoon/domain';

import {migrate} from '../../../server/src/database/migrate';
import {importGraph} from '../../../server/src/import/graph/importGraph';
import {
  type OpenData,
  readOpenData,
} from '../../../server/src/import/openData/readOpenData';
import {stageOsm} from '../../../server/src/import/osm/stageOsm';
import {importPlaces} from '../../../server/src/import/places/importPlaces';
import {logAreaReport} from '../../../server/src/import/report/logAreaReport';
import type {RouteGeometry} from '../../../server/src/routing/Router';
import {loadRouter} from '../../../server/src/routing/loadRouter';
import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../temporaryDatabase';
import {type DrawnMap, type MapDrawing, drawMap} from './drawMap';

export interface MapOptions extends MapDrawing {
  openData?: (points: DrawnMap['points']) => Partial<OpenData>;
  /** Also imports the places and logs the area report, which few tests need. */
  withPlaces?: boolean;
}

export interface ImportedMap {
  points: DrawnMap['points'];
  logLines: string[];
  crossingCount: number;
  findRoute(
    from: string,
    to: string,
    language?: Language,
  ): RouteGeometry | null;
  /** Throws when there is no route. */
  getRoute(from: string, to: string, language?: Language): RouteGeometry;
  getCrossings(from: string, to: string): NonNullable<Step['crossing']>[];
}

/** Gives the test file one database. The returned function imports a drawn map in a transaction that it rolls back. */
export function setUpMapImport(): (
  options: MapOptions,
) => Promise<ImportedMap> {
  let database: TemporaryDatabase;
  let client: Client;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    client = new Client({
      connectionString: database.url,
      options: '-c jit=off',
    });
    await client.connect();
    await migrate(client);
  });
  afterAll(async () => {
    await client.end();
    await database.drop();
  });

  return async options => {
    const {points, elements} = drawMap(options);
    const logLines: string[] = [];
    const log = (line: string): void => void logLines.push(line);
    const context = {
      client,
      log,
      openData: {
        ...(await readOpenData({}, log)),
        ...options.openData?.(points),
      },
    };
    await client.query('BEGIN');
    try {
      await stageOsm(client, [elements]);
      if (options.withPlaces) {
        await importPlaces(context);
      }
      await importGraph(context);
      if (options.withPlaces) {
        await logAreaReport(context);
      }
      const router = await loadRouter(client);
      const crossingEdges = await client.query(
        'SELECT FROM graph_edge WHERE crossing_id IS NOT NULL',
      );

      const findRoute: ImportedMap['findRoute'] = (from, to, language = 'en') =>
        router.findRoute({
          start: points[from],
          destination: points[to],
          language,
        });
      const getRoute: ImportedMap['getRoute'] = (from, to, language) => {
        const route = findRoute(from, to, language);
        if (route === null) {
          throw new Error(`No route from ${from} to ${to}`);
        }
        return route;
      };
      const getCrossings: ImportedMap['getCrossings'] = (from, to) =>
        getRoute(from, to).steps.flatMap(step => step.crossing ?? []);
      return {
        points,
        logLines,
        crossingCount: crossingEdges.rows.length,
        findRoute,
        getRoute,
        getCrossings,
      };
    } finally {
      await client.query('ROLLBACK');
    }
  };
}
