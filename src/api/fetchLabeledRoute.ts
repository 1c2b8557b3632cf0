import type {Coordinates, Entrance, Place, Route} from '@gilnoon/domain';

import {type BackendApi, BackendError} from './BackendApi';

export interface RouteQuery {
  start: Route['start'];
  place: Place;
  /** `null` routes to the position of `place`. */
  entrance: Entrance | null;
}

function pickCoordinates({lat, lon}: Coordinates): Coordinates {
  return {lat, lon};
}

/**
 * Requests a route and fills in its labels. Only coordinates and the entrance id
 * are sent. A saved place can hold an entrance id that the server no longer
 * knows; the route then ends at the stored position of that entrance.
 */
export async function fetchLabeledRoute(
  api: BackendApi,
  {start, place, entrance}: RouteQuery,
  signal?: AbortSignal,
): Promise<Route> {
  const entranceId = entrance?.id ?? null;
  const endpoints = {
    start: pickCoordinates(start),
    destination: pickCoordinates(entrance ?? place),
  };
  const route = await api
    .fetchRoute({...endpoints, entranceId}, signal)
    .catch((error: unknown) => {
      const isUnknownEntrance =
        entranceId !== null &&
        error instanceof BackendError &&
        error.code === 'invalid_request';
      if (!isUnknownEntrance) {
        throw error;
      }
      return api.fetchRoute({...endpoints, entranceId: null}, signal);
    });
  return {
    ...route,
    start: {...route.start, label: start.label},
    destination: {...route.destination, label: place.name, entranceId},
  };
}
