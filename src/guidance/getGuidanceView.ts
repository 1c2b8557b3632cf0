import type {GuidanceView} from '@/atoms/guidance';

import type {GuidanceState} from './engine/GuidanceState';

export function getGuidanceView(
  {routeState, plan, instruction, route, offsetM}: GuidanceState,
  isBackgroundRefused: boolean,
): GuidanceView | null {
  if (routeState === 'planned' || routeState === 'ended') {
    return null;
  }
  const {lengthM} = route.line;
  const progressRatio =
    routeState === 'arrived' || lengthM === 0
      ? 1
      : Math.min(1, offsetM / lengthM);
  return {
    state: routeState,
    plan,
    instruction,
    remainingDistanceM: lengthM * (1 - progressRatio),
    remainingDurationS: plan.route.durationS * (1 - progressRatio),
    progressRatio,
    isBackgroundRefused,
  };
}

/** The compass changes many times a second, and most changes leave the view as it is. */
export function isSameView(
  first: GuidanceView | null,
  second: GuidanceView | null,
): boolean {
  return (
    first?.plan === second?.plan &&
    JSON.stringify({...first, plan: null}) ===
      JSON.stringify({...second, plan: null})
  );
}
