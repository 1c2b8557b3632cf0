import {z} from 'zod';

import {coordinatesSchema} from './coordinates';

// In these schemas `null` means unknown, never "no".

export const maneuverSchema = z.enum([
  'straight',
  'left',
  'right',
  'slight_left',
  'slight_right',
  'uturn',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

export const hazardSchema = z.enum([
  'none',
  'stairs',
  'crosswalk',
  'elevator',
  'ramp',
]);
export type Hazard = z.infer<typeof hazardSchema>;

/** `approach` is an unmapped straight link between the path network and the start or the destination. */
export const pathKindSchema = z.enum([
  'sidewalk',
  'inferred_sidewalk',
  'shared_street',
  'footway',
  'underground',
  'approach',
]);
export type PathKind = z.infer<typeof pathKindSchema>;

export const crossingSchema = z.object({
  /** `marked` and `unmarked` have hazard `crosswalk`. `side_street` is the mouth of a minor street, with hazard `none`. */
  kind: z.enum(['marked', 'unmarked', 'side_street']),
  roadName: z.string().nullable(),
  /** From the near curb, where the step begins, to the far curb. */
  lengthM: z.number().nonnegative(),
  hasSignal: z.boolean().nullable(),
  hasAudibleSignal: z.boolean().nullable(),
  hasTactilePaving: z.boolean().nullable(),
  /** True when the far curb is a traffic island, so that another crossing follows. */
  endsOnIsland: z.boolean(),
});
export type Crossing = z.infer<typeof crossingSchema>;

export const stairsSchema = z.object({
  /** In the direction of travel. */
  direction: z.enum(['up', 'down']).nullable(),
  stepCount: z.int().positive().nullable(),
  hasHandrail: z.boolean().nullable(),
  isEscalator: z.boolean(),
});
export type Stairs = z.infer<typeof stairsSchema>;

/**
 * A step begins where the walker must act or be warned. `maneuver` and `hazard`
 * apply at its position; the path fields describe the leg that follows.
 */
export const stepSchema = coordinatesSchema.extend({
  index: z.int().nonnegative(),
  /** Length of the leg to the next step; 0 for the final `arrive` step. */
  distanceM: z.number().nonnegative(),
  /** Distance from the start along the polyline. */
  offsetM: z.number().nonnegative(),
  maneuver: maneuverSchema,
  hazard: hazardSchema,
  /** Describes the step relative to the previous leg, so it is independent of the heading. */
  text: z.string(),
  pathKind: pathKindSchema,
  streetName: z.string().nullable(),
  /** The side of the walker that traffic is on. */
  roadSide: z.enum(['left', 'right']).nullable(),
  crossing: crossingSchema.nullable(),
  stairs: stairsSchema.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const routeStateSchema = z.enum([
  'planned',
  'active',
  'paused',
  'offRoute',
  'arrived',
  'ended',
]);
export type RouteState = z.infer<typeof routeStateSchema>;

/** The server returns an empty `label` and the app fills it in: labels never leave the phone. */
const endpointSchema = coordinatesSchema.extend({label: z.string()});

export const routeSchema = z.object({
  id: z.uuid(),
  start: endpointSchema,
  destination: endpointSchema.extend({entranceId: z.string().nullable()}),
  polyline: z.array(coordinatesSchema).min(2),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Ordered by `offsetM`. The first has offset 0 and the last is `arrive`. */
  steps: z.array(stepSchema).min(1),
  state: routeStateSchema,
  createdAt: z.iso.datetime(),
});
export type Route = z.infer<typeof routeSchema>;
