import type {FastifyInstance} from 'fastify';
import {randomUUID} from 'node:crypto';

import {
  type Coordinates,
  type Route,
  findServiceArea,
  routeRequestSchema,
} from '@gilnoon/domain';

import type {Router} from '../routing/Router';
import {ApiError} from './ApiError';
import {getLanguage, parseInput} from './requestParsing';

export interface RouteDependencies {
  router: Router;
  findEntrancePosition(entranceId: string): Promise<Coordinates | null>;
}

function assertInsideServiceArea(
  parameterName: string,
  position: Coordinates,
): void {
  if (findServiceArea(position) === null) {
    throw new ApiError(
      'outside_service_area',
      `${parameterName} is outside every active service area`,
    );
  }
}

export function registerRouteEndpoint(
  server: FastifyInstance,
  {router, findEntrancePosition}: RouteDependencies,
): void {
  server.post('/routes', async (request): Promise<Route> => {
    const body = parseInput(routeRequestSchema, request.body);
    const {start, entranceId} = body;
    assertInsideServiceArea('start', start);

    const destination =
      entranceId === null
        ? body.destination
        : await findEntrancePosition(entranceId);
    if (destination === null) {
      throw new ApiError('invalid_request', 'entranceId: unknown entrance');
    }
    assertInsideServiceArea('destination', destination);

    const geometry = router.findRoute({
      start,
      destination,
      language: getLanguage(request),
    });
    if (geometry === null) {
      throw new ApiError(
        'no_route',
        'No walkable route connects start and destination',
      );
    }
    return {
      id: randomUUID(),
      start: {...start, label: ''},
      destination: {...destination, label: '', entranceId},
      ...geometry,
      state: 'planned',
      createdAt: new Date().toISOString(),
    };
  });
}
