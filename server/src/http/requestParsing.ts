import type {FastifyRequest} from 'fastify';
import type {z} from 'zod';

import {LANGUAGES, type Language} from '@gilnoon/domain';

import {ApiError} from './ApiError';

/** Returns the validated `input`, or throws `invalid_request` naming the first invalid parameter. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new ApiError(
      'invalid_request',
      `${path.join('.') || 'body'}: ${message}`,
    );
  }
  return result.data;
}

/** Negotiates `Accept-Language`; Korean when the header names no supported language. */
export function getLanguage(request: FastifyRequest): Language {
  return request.languages([...LANGUAGES]) === 'en' ? 'en' : 'ko';
}
