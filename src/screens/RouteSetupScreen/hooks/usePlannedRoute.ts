import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {selectAtom} from 'jotai/utils';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {fetchRouteToPlace} from '@/guidance/fetchRouteToPlace';
import {useBlockedLocationAccess} from '@/hooks/useBlockedLocationAccess';
import {useServices} from '@/runtime/AppRuntimeContext';
import {type Coordinates, getDistanceM} from '@gilnoon/domain';

import {type Endpoints, getEndpointPosition} from '../Endpoint';
import {
  checkEndpoints,
  type RouteProblem,
  toRouteProblem,
} from '../RouteProblem';
import {addsUnmarkedCrossing} from '../summarizeRoute';
import {hasUsableFixAtom, usableFixAtom} from '../usableFix';

/** The summary is refetched after a move of this size: above the noise of a usable fix, and about a minute's walk. */
const SUMMARY_TOLERANCE_M = 50;

/** Start refetches after a move of this size, which is under the smallest off-route threshold. */
const START_TOLERANCE_M = 10;

export type RouteStatus =
  | {kind: 'loading'}
  /** `failureCount` tells a failed retry from the failure before it. */
  | {kind: 'problem'; problem: RouteProblem; failureCount?: number}
  | {kind: 'ready'; plan: GuidancePlan};

export interface PlannedRoute {
  status: RouteStatus;
  retry(): void;
  /** Resolves to a plan that begins where the walker is now, or to `null` if `status` now shows a problem or a new warning. */
  getCurrentPlan(): Promise<GuidancePlan | null>;
}

function isOutdated(
  plan: GuidancePlan,
  walkerPosition: Coordinates | null,
  toleranceM: number,
): boolean {
  return (
    !plan.hasCustomStart &&
    walkerPosition !== null &&
    getDistanceM(plan.route.start, walkerPosition) > toleranceM
  );
}

/** Re-renders only when the result changes, not on each fix. */
function useEndpointProblem(endpoints: Endpoints): RouteProblem | null {
  const problemAtom = useMemo(
    () =>
      selectAtom(usableFixAtom, (fix, previous?: RouteProblem | null) =>
        checkEndpoints(endpoints, fix, previous),
      ),
    [endpoints],
  );
  return useAtomValue(problemAtom);
}

export function usePlannedRoute(endpoints: Endpoints): PlannedRoute {
  const {start, destination} = endpoints;
  const {t} = useTranslation('routeSetup');
  const {api} = useServices();
  const store = useStore();
  const endpointProblem = useEndpointProblem(endpoints);
  const hasOrigin = useAtomValue(hasUsableFixAtom) || start !== null;
  const isLocationBlocked =
    useBlockedLocationAccess() !== null && start === null;

  async function fetchPlan(signal: AbortSignal): Promise<GuidancePlan> {
    const origin = start
      ? getEndpointPosition(start)
      : store.get(usableFixAtom);
    if (!origin || !destination) {
      throw new Error('A route request needs an origin and a destination.');
    }
    const route = await fetchRouteToPlace(
      api,
      {start: origin, ...destination},
      signal,
    );
    const label = start?.place.name ?? t('currentLocation');
    return {
      ...destination,
      route: {...route, start: {lat: origin.lat, lon: origin.lon, label}},
      hasCustomStart: start !== null,
    };
  }

  // The walker's position is read at request time and is not in the key, so a fix alone causes no request.
  const {
    data: plan,
    error,
    errorUpdateCount,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['route', endpoints],
    queryFn: ({signal}) => fetchPlan(signal),
    enabled: hasOrigin && endpointProblem === null,
    staleTime: Infinity,
    gcTime: 0,
  });

  function getStatus(): RouteStatus {
    if (endpointProblem) {
      return {kind: 'problem', problem: endpointProblem};
    }
    if (isLocationBlocked) {
      return {kind: 'problem', problem: 'location_blocked'};
    }
    // A summary outlasts a poor fix, so that the screen does not flicker. Start does not.
    if (plan && !error) {
      return {kind: 'ready', plan};
    }
    if (!hasOrigin) {
      return {kind: 'problem', problem: 'waiting_for_fix'};
    }
    return error && !isFetching
      ? {
          kind: 'problem',
          problem: toRouteProblem(error),
          failureCount: errorUpdateCount,
        }
      : {kind: 'loading'};
  }
  const status = getStatus();
  const shownPlan = status.kind === 'ready' ? status.plan : null;

  useEffect(() => {
    if (!shownPlan) {
      return undefined;
    }
    return store.sub(usableFixAtom, () => {
      if (
        isOutdated(shownPlan, store.get(usableFixAtom), SUMMARY_TOLERANCE_M)
      ) {
        refetch({cancelRefetch: false});
      }
    });
  }, [store, shownPlan, refetch]);

  async function getCurrentPlan(): Promise<GuidancePlan | null> {
    if (
      !shownPlan ||
      !isOutdated(shownPlan, store.get(usableFixAtom), START_TOLERANCE_M)
    ) {
      return shownPlan;
    }
    const result = await refetch();
    return result.isSuccess &&
      !addsUnmarkedCrossing(result.data.route, shownPlan.route)
      ? result.data
      : null;
  }

  return {status, retry: () => refetch(), getCurrentPlan};
}
