import {z} from 'zod';

import {coordinatesSchema} from './coordinates';

export const serviceAreaSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string(),
  city: z.string(),
  cityEn: z.string(),
  /** Decides which area is named where polygons overlap. */
  center: coordinatesSchema,
  /** An open ring: the first vertex is not repeated. */
  polygon: z.array(coordinatesSchema).min(3),
  active: z.boolean(),
});
export type ServiceArea = z.infer<typeof serviceAreaSchema>;
