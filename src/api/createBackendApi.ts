import axios, {type AxiosRequestConfig} from 'axios';
import {z} from 'zod';

import type {Clock} from '@/services/platform';
import {
  type Coordinates,
  type Language,
  placeSchema,
  reverseResultSchema,
  routeSchema,
} from '@gilnoon/domain';

import {type BackendApi, BackendError} from './BackendApi';
import {toBackendError} from './toBackendError';

export const PLACES_TIMEOUT_MS = 6000;
export const ROUTE_TIMEOUT_MS = 10_000;

const placeListSchema = z.array(placeSchema);

interface BackendApiOptions {
  baseUrl: string;
  language: Language;
  /**
   * Runs the timeouts. The `timeout` option of axios restarts with every received
   * byte on iOS, and the global `setTimeout` stops while an Android screen is locked.
   */
  clock: Clock;
}

interface Call<Reply> {
  config: AxiosRequestConfig;
  replySchema: z.ZodType<Reply>;
  timeoutMs: number;
  signal: AbortSignal | undefined;
}

/** A caller can pass a fix or a named place, of which only these two fields may leave the phone. */
function pickCoordinates({lat, lon}: Coordinates): Coordinates {
  return {lat, lon};
}

export function createBackendApi({
  baseUrl,
  language,
  clock,
}: BackendApiOptions): BackendApi {
  const client = axios.create({
    baseURL: baseUrl,
    headers: {'Accept-Language': language},
    // React Native stores and sends cookies by default, and a cookie can identify the phone.
    withCredentials: false,
  });

  async function sendRequest<Reply>({
    config,
    replySchema,
    timeoutMs,
    signal,
  }: Call<Reply>): Promise<Reply> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = clock.setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const {data} = await client.request({
        ...config,
        signal: controller.signal,
      });
      return replySchema.parse(data);
    } catch (error) {
      throw signal?.aborted
        ? new BackendError('canceled', 'The caller aborted the request.')
        : toBackendError(error);
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    fetchNearbyPlaces: ({position, category, radiusM}, signal) =>
      sendRequest({
        config: {
          url: '/places/nearby',
          params: {...pickCoordinates(position), category, radius: radiusM},
        },
        replySchema: placeListSchema,
        timeoutMs: PLACES_TIMEOUT_MS,
        signal,
      }),
    searchPlaces: ({text, position}, signal) =>
      sendRequest({
        config: {
          url: '/places/search',
          params: {q: text, ...(position && pickCoordinates(position))},
        },
        replySchema: placeListSchema,
        timeoutMs: PLACES_TIMEOUT_MS,
        signal,
      }),
    reverseGeocode: (position, signal) =>
      sendRequest({
        config: {url: '/places/reverse', params: pickCoordinates(position)},
        replySchema: reverseResultSchema,
        timeoutMs: PLACES_TIMEOUT_MS,
        signal,
      }),
    fetchRoute: ({start, destination, entranceId}, signal) =>
      sendRequest({
        config: {
          method: 'post',
          url: '/routes',
          data: {
            start: pickCoordinates(start),
            destination: pickCoordinates(destination),
            entranceId,
          },
        },
        replySchema: routeSchema,
        timeoutMs: ROUTE_TIMEOUT_MS,
        signal,
      }),
  };
}
