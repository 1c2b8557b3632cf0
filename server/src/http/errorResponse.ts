import type {FastifyError, FastifyReply} from 'fastify';
import type {Logger} from 'pino';

import type {ApiErrorBody} from '@gilnoon/domain';

import {ApiError} from './ApiError';
import {logFailure} from './logging';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Fastify's own refusals: malformed JSON or URL, unsupported media type, oversized body.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('unavailable', 'The service is temporarily unavailable');
}

export function sendError(
  reply: FastifyReply,
  error: FastifyError | ApiError,
  logger: Logger,
): void {
  const {code, message, statusCode} = toApiError(error);
  if (code === 'unavailable') {
    logFailure(logger, error);
  }
  const body: ApiErrorBody = {code, message};
  reply.status(statusCode).send(body);
}
