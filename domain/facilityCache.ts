import {z} from 'zod';

import {placeSchema} from './place';

export const facilityCacheSchema = z.object({
  /** The geohash at precision 7, followed by the category. */
  key: z.string(),
  fetchedAt: z.iso.datetime(),
  places: z.array(placeSchema),
});
export type FacilityCache = z.infer<typeof facilityCacheSchema>;
