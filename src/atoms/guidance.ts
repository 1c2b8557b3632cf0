import {atom} from 'jotai/vanilla';

import type {GuidancePlan} from '@/guidance/GuidancePlan';
import type {Instruction} from '@/guidance/Instruction';
import type {RouteState} from '@gilnoon/domain';

export interface GuidanceView {
  state: Exclude<RouteState, 'planned' | 'ended'>;
  /** Holds the current route, which a reroute replaces. */
  plan: GuidancePlan;
  instruction: Instruction;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** The walked share of the current route, from 0 to 1. */
  progressRatio: number;
  /** True if the system refused to keep guidance running with the screen locked. */
  isBackgroundRefused: boolean;
}

/** `null` before Start and after End. After an arrival it stays `arrived` until `GuidanceController.end`. */
export const guidanceViewAtom = atom<GuidanceView | null>(null);

export const isArrivalSpeakingAtom = atom(false);

/** True while the location watch must run in the background. On iOS it also keeps the process alive for the arrival message. */
export const isGuidanceRunningAtom = atom(get => {
  const view = get(guidanceViewAtom);
  return (
    (view !== null && view.state !== 'arrived') || get(isArrivalSpeakingAtom)
  );
});

/** The plan of a walk that was running when the process last stopped. */
export const resumablePlanAtom = atom<GuidancePlan | null>(null);

/** The plan of the last arrival, for Around to point at its entrance. Held in memory only and cleared by the next Start. */
export const arrivedPlanAtom = atom<GuidancePlan | null>(null);
