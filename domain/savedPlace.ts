import {z} from 'zod';

import {coordinatesSchema} from './coordinates';
import {categorySchema, placeSchema} from './place';

export const MAX_SAVED_NAME_LENGTH = 60;

/** 1 to 60 Unicode code points after trimming. Duplicates are allowed. */
export const savedNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(name => Array.from(name).length <= MAX_SAVED_NAME_LENGTH);

export const savedPlaceSchema = coordinatesSchema.extend({
  id: z.uuid(),
  placeId: z.string(),
  customName: savedNameSchema,
  category: categorySchema,
  createdAt: z.iso.datetime(),
  /** The place as it was when saved, with its entrances, so that it opens offline. */
  place: placeSchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
