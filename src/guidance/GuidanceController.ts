import type {GuidancePlan} from './GuidancePlan';

/** Runs guidance outside React. Each command speaks its own confirmation. */
export interface GuidanceController {
  /** Replaces any running guidance. Call it while the app is visible. */
  start(plan: GuidancePlan): void;
  pause(): void;
  resume(): void;
  repeat(): void;
  /** Ends guidance and clears `guidanceViewAtom`. After an arrival it is silent and lets the arrival message finish. */
  end(): void;
  /** Continues the plan in `resumablePlanAtom` from the walker's position. */
  resumeStoredPlan(): void;
  discardStoredPlan(): void;
}
