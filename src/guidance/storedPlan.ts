import {z} from 'zod';

import type {KeyValueStore} from '@/services/persistence';

import {guidancePlanSchema} from './GuidancePlan';

const STORED_PLAN_KEY = 'guidance.plan';

const storedPlanSchema = z.object({
  version: z.literal(1),
  plan: guidancePlanSchema,
  /** Tells apart two parts of the route that pass the same position. */
  offsetM: z.number().nonnegative(),
});
export type StoredPlan = Omit<z.infer<typeof storedPlanSchema>, 'version'>;

/** Returns `null` if no walk was running, or if the stored value is unreadable. */
export function loadStoredPlan(storage: KeyValueStore): StoredPlan | null {
  const json = storage.getString(STORED_PLAN_KEY);
  try {
    return json === undefined ? null : storedPlanSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function saveStoredPlan(
  storage: KeyValueStore,
  storedPlan: StoredPlan,
): void {
  try {
    storage.setString(
      STORED_PLAN_KEY,
      JSON.stringify({version: 1, ...storedPlan}),
    );
  } catch {
    // A full disk must not stop guidance; only resuming after a restart is lost.
  }
}

export function removeStoredPlan(storage: KeyValueStore): void {
  storage.remove(STORED_PLAN_KEY);
}
