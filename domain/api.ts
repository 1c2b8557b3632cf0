import {z} from 'zod';

import {coordinatesSchema} from './coordinates';
import {placeSchema} from './place';

export const NEARBY_RADIUS_M = 300;

export const API_LIMITS = {
  maxBodyBytes: 2048,
  maxQueryLength: 100,
  maxIdLength: 200,
  maxRadiusM: 1000,
  maxNearbyResults: 100,
  maxSearchResults: 20,
} as const;

/** PostgreSQL text cannot hold U+0000. */
export const requestTextSchema = z
  .string()
  .refine(text => !text.includes('\0'), 'must not contain a NUL character');

export const routeRequestSchema = z.object({
  start: coordinatesSchema,
  destination: coordinatesSchema,
  entranceId: requestTextSchema
    .min(1)
    .max(API_LIMITS.maxIdLength)
    .nullable()
    .default(null),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const reverseResultSchema = z.object({
  /** The nearest named street, positioned at its closest point. */
  street: coordinatesSchema.extend({name: z.string()}).nullable(),
  landmark: placeSchema.nullable(),
});
export type ReverseResult = z.infer<typeof reverseResultSchema>;

export const apiErrorSchema = z.object({
  code: z.enum([
    'invalid_request',
    'not_found',
    'outside_service_area',
    'no_route',
    'rate_limited',
    'unavailable',
  ]),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiErrorBody['code'];
