import {z} from 'zod';

import {entranceSchema, placeSchema, routeSchema} from '@gilnoon/domain';

/** What Route setup passes to guidance, and what is stored to resume after a restart. */
export const guidancePlanSchema = z.object({
  /** With its start and destination labels filled in. */
  route: routeSchema,
  place: placeSchema,
  /** `null` when the place has no known entrance. */
  entrance: entranceSchema.nullable(),
  /** True when the route starts at a chosen place and not at the walker's position. */
  hasCustomStart: z.boolean(),
});
export type GuidancePlan = z.infer<typeof guidancePlanSchema>;
