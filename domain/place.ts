import {z} from 'zod';

import {coordinatesSchema} from './coordinates';

/** The categories that Around lists. */
export const FACILITY_CATEGORIES = [
  'cafe',
  'convenience',
  'toilet',
  'subway',
  'bus_stop',
  'public',
] as const;
export type FacilityCategory = (typeof FACILITY_CATEGORIES)[number];

export const categorySchema = z.enum([...FACILITY_CATEGORIES, 'other']);
export type Category = z.infer<typeof categorySchema>;

/** Clockwise from north, 45 degrees apart. */
export const COMPASS_SIDES = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassSide = (typeof COMPASS_SIDES)[number];

/** In this schema `null` means unknown, never "no". */
export const entranceSchema = coordinatesSchema.extend({
  id: z.string(),
  placeId: z.string(),
  kind: z.enum(['main', 'door', 'subway_exit', 'elevator']),
  label: z.string(),
  description: z.string().nullable(),
  stepFree: z.boolean().nullable(),
  side: z.enum(COMPASS_SIDES).nullable(),
});
export type Entrance = z.infer<typeof entranceSchema>;

export const placeSchema = coordinatesSchema.extend({
  /** Derived from the source's identifier, so it survives a re-import. */
  id: z.string(),
  name: z.string(),
  category: categorySchema,
  address: z.string().nullable(),
  buildingName: z.string().nullable(),
  /** Korean numbering: 1 is street level and -1 is the first basement. */
  floor: z.int().nullable(),
  /** True when the source says so, with or without a `floor`. */
  isUnderground: z.boolean(),
  openingHours: z.string().nullable(),
  /** True for a bus stop on a platform between the lanes. */
  isInRoadMedian: z.boolean(),
  entrances: z.array(entranceSchema),
});
export type Place = z.infer<typeof placeSchema>;
