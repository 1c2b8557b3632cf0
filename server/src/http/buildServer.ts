import accepts from '@fastify/accepts';
import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyError, type FastifyInstance} from 'fastify';
import type {Logger} from 'pino';

import {API_LIMITS} from '@gilnoon/domain';

import type {Dataset} from '../database/dataset';
import type {PlaceRepository} from '../places/PlaceRepository';
import {ApiError} from './ApiError';
import {sendError} from './errorResponse';
import {registerRequestLog} from './logging';
import {registerPlaceEndpoints} from './placeEndpoints';
import {type RouteDependencies, registerRouteEndpoint} from './routeEndpoint';

/** Carriers put many phones behind one address: this allows 1,200 phones that each call every 6 s. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 12_000;
/** A proxy on the same host or private network is trusted; a client on the internet cannot forge its address. */
const DEFAULT_TRUSTED_PROXIES = 'loopback,uniquelocal';
/** Below the app's shortest timeout of 6 s. */
const HANDLER_TIMEOUT_MS = 5000;
const REQUEST_RECEIVE_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  logger: Logger;
  rateLimitPerMinute?: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is used. */
  trustedProxies?: string;
}

export interface ServerDependencies extends RouteDependencies {
  places: PlaceRepository;
  dataset: Dataset;
  /** Rejects when the database does not answer. */
  pingDatabase(): Promise<unknown>;
}

export async function buildServer({
  logger,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  trustedProxies = DEFAULT_TRUSTED_PROXIES,
  ...dependencies
}: ServerDependencies & HttpOptions): Promise<FastifyInstance> {
  const server = Fastify({
    // Fastify's logger records URLs and client addresses.
    logger: false,
    trustProxy: trustedProxies,
    bodyLimit: API_LIMITS.maxBodyBytes,
    handlerTimeout: HANDLER_TIMEOUT_MS,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      sendError(reply, error, logger),
  });

  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // A keep-alive connection that was busy when shutdown began would otherwise hold it up.
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
  registerRequestLog(server, logger);
  await server.register(accepts);
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {max}) =>
      new ApiError(
        'rate_limited',
        `More than ${max} requests in one minute from this address`,
      ),
  });

  server.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(reply, error, logger),
  );
  server.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No such endpoint');
  });

  registerPlaceEndpoints(server, dependencies.places);
  registerRouteEndpoint(server, dependencies);
  server.get('/health', async () => {
    await dependencies.pingDatabase();
    return {status: 'ok', isSample: dependencies.dataset.isSample};
  });
  return server;
}
