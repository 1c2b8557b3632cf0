import type {FastifyInstance} from 'fastify';
import type {Logger} from 'pino';

// URLs, bodies and error messages can contain positions and query text.
// These functions are the only ones that log while serving, and they log none of those.

export function registerRequestLog(
  server: FastifyInstance,
  logger: Logger,
): void {
  server.addHook('onResponse', async (request, reply) => {
    logger.info({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
}

/** Logs the type, code and stack frames of `error`, without its message. */
export function logFailure(
  logger: Logger,
  error: Error & {code?: string},
): void {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '));
  logger.error({
    errorType: error.constructor.name,
    errorCode: error.code,
    frames,
  });
}
