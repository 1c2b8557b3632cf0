import {type BackendApi, BackendError} from '@/api/BackendApi';
import {PLACES_TIMEOUT_MS, ROUTE_TIMEOUT_MS} from '@/api/createBackendApi';
import type {Clock} from '@/services/platform';
import type {ApiErrorCode, Route} from '@gilnoon/domain';

import type {PhoneState} from '../phoneState';

/** In slow mode, place requests time out and a route arrives just before its timeout. */
const SLOW_RESPONSE_MS = 8000;

function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const cancelTimer = clock.setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      cancelTimer();
      resolve();
    });
  });
}

/** Applies the phone's `backendMode` to every call of `backend`, and reports each route to `onRoute`. */
export function simulateConnection(
  backend: BackendApi,
  state: PhoneState,
  clock: Clock,
  onRoute: (route: Route) => void,
): BackendApi {
  async function applyBackendMode(
    timeoutMs: number,
    refusalCode: ApiErrorCode,
    signal?: AbortSignal,
  ): Promise<void> {
    const {backendMode} = state.get();
    const latencyMs = backendMode === 'slow' ? SLOW_RESPONSE_MS : 0;
    if (latencyMs > 0) {
      await waitForDelay(clock, Math.min(latencyMs, timeoutMs), signal);
    }
    if (signal?.aborted) {
      throw new BackendError('canceled', 'The caller aborted the request.');
    }
    if (backendMode === 'offline' || latencyMs > timeoutMs) {
      throw new BackendError('offline', `backendMode is "${backendMode}".`);
    }
    if (backendMode === 'refusing') {
      throw new BackendError(refusalCode, 'backendMode is "refusing".');
    }
  }

  return {
    async fetchNearbyPlaces(query, signal) {
      await applyBackendMode(PLACES_TIMEOUT_MS, 'unavailable', signal);
      return backend.fetchNearbyPlaces(query, signal);
    },
    async searchPlaces(query, signal) {
      await applyBackendMode(PLACES_TIMEOUT_MS, 'unavailable', signal);
      return backend.searchPlaces(query, signal);
    },
    async reverseGeocode(position, signal) {
      await applyBackendMode(PLACES_TIMEOUT_MS, 'unavailable', signal);
      return backend.reverseGeocode(position, signal);
    },
    async fetchRoute(request, signal) {
      await applyBackendMode(ROUTE_TIMEOUT_MS, 'outside_service_area', signal);
      const route = await backend.fetchRoute(request, signal);
      onRoute(route);
      return route;
    },
  };
}
