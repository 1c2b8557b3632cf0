import {type BackendApi, BackendError} from '@/api/BackendApi';
import type {Coordinates, Entrance, Route} from '@gilnoon/domain';

export interface RouteQuery {
  start: Coordinates;
  place: Coordinates & {name: string};
  entrance: Entrance | null;
}

/**
 * Requests a route to `entrance`, or to `place` if it has none. Only coordinates
 * and the entrance id are sent. A stored entrance can be missing from the
 * server's current data; the route then leads to its stored position.
 */
export async function fetchRouteToPlace(
  api: BackendApi,
  {start, place, entrance}: RouteQuery,
  signal?: AbortSignal,
): Promise<Route> {
  const target = entrance ?? place;
  const entranceId = entrance?.id ?? null;
  const endpoints = {
    start: {lat: start.lat, lon: start.lon},
    destination: {lat: target.lat, lon: target.lon},
  };
  const route = await api
    .fetchRoute({...endpoints, entranceId}, signal)
    .catch((error: unknown) => {
      if (entranceId !== null && isInvalidRequest(error)) {
        return api.fetchRoute({...endpoints, entranceId: null}, signal);
      }
      throw error;
    });
  return {
    ...route,
    destination: {...route.destination, label: place.name, entranceId},
  };
}

function isInvalidRequest(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'invalid_request';
}
