import type {
  ApiErrorCode,
  Coordinates,
  FacilityCategory,
  Place,
  ReverseResult,
  Route,
  RouteRequest,
} from '@gilnoon/domain';

/** The backend calls. Each rejects with a `BackendError` and nothing else. */
export interface BackendApi {
  fetchNearbyPlaces(
    query: {position: Coordinates; category: FacilityCategory; radiusM: number},
    signal?: AbortSignal,
  ): Promise<Place[]>;
  searchPlaces(
    query: {text: string; position: Coordinates | null},
    signal?: AbortSignal,
  ): Promise<Place[]>;
  reverseGeocode(
    position: Coordinates,
    signal?: AbortSignal,
  ): Promise<ReverseResult>;
  fetchRoute(request: RouteRequest, signal?: AbortSignal): Promise<Route>;
}

/**
 * A code from the server, or one that the client assigns:
 * - `offline`: no network, a timeout, or a reply that did not come from our server.
 * - `canceled`: the caller aborted the request.
 */
export type BackendErrorCode = ApiErrorCode | 'offline' | 'canceled';

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}
