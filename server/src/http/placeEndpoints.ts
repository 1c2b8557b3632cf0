import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {
  API_LIMITS,
  FACILITY_CATEGORIES,
  NEARBY_RADIUS_M,
  coordinatesSchema,
  requestTextSchema,
} from '@gilnoon/domain';

import type {PlaceRepository} from '../places/PlaceRepository';
import {getLanguage, parseInput} from './requestParsing';

/** 1 cm in degrees. Rounding also removes subnormal values, which PostgreSQL rejects as an underflow. */
const DECIMAL_DIGIT_COUNT = 7;

// `Number` alone would read an empty value as 0 and accept hexadecimal.
const decimalParameter = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e[+-]?\d+)?$/, 'expected a decimal number')
  .transform(text => Number(Number(text).toFixed(DECIMAL_DIGIT_COUNT)));

const positionQuery = z.object({
  lat: decimalParameter.pipe(coordinatesSchema.shape.lat),
  lon: decimalParameter.pipe(coordinatesSchema.shape.lon),
});

const nearbyQuery = positionQuery.extend({
  category: z.enum(FACILITY_CATEGORIES).optional(),
  radius: decimalParameter
    .pipe(z.number().positive().max(API_LIMITS.maxRadiusM))
    .default(NEARBY_RADIUS_M),
});

const searchQuery = positionQuery
  .partial()
  .extend({
    q: requestTextSchema.normalize('NFC').trim().max(API_LIMITS.maxQueryLength),
  })
  .refine(({lat, lon}) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    message: 'expected both lat and lon, or neither',
  });

export function registerPlaceEndpoints(
  server: FastifyInstance,
  places: PlaceRepository,
): void {
  server.get('/places/nearby', async request => {
    const {lat, lon, category, radius} = parseInput(nearbyQuery, request.query);
    return places.findNearby({
      position: {lat, lon},
      category: category ?? null,
      radiusM: radius,
      language: getLanguage(request),
    });
  });

  server.get('/places/search', async request => {
    const {q, lat, lon} = parseInput(searchQuery, request.query);
    return places.search({
      text: q,
      position: lat === undefined || lon === undefined ? null : {lat, lon},
      language: getLanguage(request),
    });
  });

  server.get('/places/reverse', async request =>
    places.reverseGeocode(
      parseInput(positionQuery, request.query),
      getLanguage(request),
    ),
  );
}
