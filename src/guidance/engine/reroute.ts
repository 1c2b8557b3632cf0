import type {BackendErrorCode} from '@/api/BackendApi';
import {
  type Coordinates,
  type Route,
  getAngleDifferenceDeg,
  getBearingDeg,
} from '@gilnoon/domain';

import {getLegAt, getRouteBearingDeg} from '../route/guidedRoute';
import {hasSameStreets} from '../route/hasSameStreets';
import {getCoordinatesAt} from '../route/routeLine';
import {type GuidanceState, createRouteProgress} from './GuidanceState';
import {type Transition, applyChanges, createSpeech} from './Transition';
import {locateOnRoute} from './location';
import {getWayBack, hasWalkedToward} from './walkedTrack';

/** From the alert to the request, and from a failure to the retry. */
export const REROUTE_DELAY_MS = 10_000;
/** Kept short, because the allowance also delays the alert of a departure that the course does not show. */
const DRIFT_ALLOWANCE_MS = 30_000;
/** The widest roads in the service areas are about 50 m across. A larger deviation is not only a wrong side. */
const MAX_SIDE_ERROR_M = 60;

/** No route is requested while the location is uncertain. */
export function getRerouteDeadlineMs({
  reroute,
  isLocationUncertain,
}: GuidanceState): number | null {
  return reroute === null ||
    reroute.phase === 'requesting' ||
    isLocationUncertain
    ? null
    : reroute.requestAtMs;
}

export function requestReroute(transition: Transition): Transition {
  const {state} = transition;
  const deadlineMs = getRerouteDeadlineMs(state);
  if (
    state.fix === null ||
    deadlineMs === null ||
    state.conditions.nowMs < deadlineMs
  ) {
    return transition;
  }
  const requestId = state.rerouteRequestId + 1;
  return applyChanges(
    transition,
    {reroute: {phase: 'requesting'}, rerouteRequestId: requestId},
    {type: 'request_route', requestId, start: getStart(state, state.fix)},
  );
}

export function acceptReroute(
  transition: Transition,
  requestId: number,
  route: Route,
): Transition {
  const {state} = transition;
  if (!isAwaited(state, requestId)) {
    return transition;
  }
  const progress = createRouteProgress({
    ...state.plan,
    route,
    hasCustomStart: false,
  });
  if (!hasWalkedAway(state) && hasSameStreets(state.route, progress.route)) {
    return keepRoute(transition);
  }
  return locateOnRoute(
    applyChanges(transition, {
      ...progress,
      routeState: 'active',
      dueBriefing: 'rerouted',
    }),
  );
}

/** Keeps the old route and schedules a retry. Only the first failure is spoken. */
export function rejectReroute(
  transition: Transition,
  requestId: number,
  code: BackendErrorCode,
): Transition {
  const {state} = transition;
  if (!isAwaited(state, requestId)) {
    return transition;
  }
  const requestAtMs = state.conditions.nowMs + REROUTE_DELAY_MS;
  const failed = applyChanges(transition, {
    reroute: {phase: 'failed', requestAtMs},
  });
  return state.hasAnnouncedRerouteFailure
    ? failed
    : applyChanges(
        failed,
        {hasAnnouncedRerouteFailure: true, announcedWayBack: getWayBack(state)},
        createSpeech({type: 'reroute_failed', code}),
      );
}

function isAwaited(state: GuidanceState, requestId: number): boolean {
  return (
    state.reroute?.phase === 'requesting' &&
    state.rerouteRequestId === requestId
  );
}

/** The deviation was GPS drift. Keeping the route keeps its called hazards, and the allowance prevents a second alert. */
function keepRoute(transition: Transition): Transition {
  const {routeDistanceM, conditions, dueBriefing} = transition.state;
  return applyChanges(
    transition,
    {
      routeState: 'active',
      reroute: null,
      // The alert may have turned the walker around.
      dueBriefing: dueBriefing ?? 'instruction',
      driftAllowance: {
        distanceM: Math.min(routeDistanceM, MAX_SIDE_ERROR_M),
        endMs: conditions.nowMs + DRIFT_ALLOWANCE_MS,
      },
    },
    createSpeech({type: 'route_unchanged'}),
  );
}

/** A fix that has moved toward the road without a walked crossing would put the new route on the wrong side. */
function getStart(state: GuidanceState, fix: Coordinates): Coordinates {
  const {route, offsetM, routeDistanceM} = state;
  const trustedPosition = getCoordinatesAt(route.line, offsetM);
  const angleDeg = getAngleDifferenceDeg(
    getRouteBearingDeg(route, offsetM),
    getBearingDeg(trustedPosition, fix),
  );
  const {roadSide} = getLegAt(route, offsetM);
  const isWrongSide =
    roadSide === (angleDeg < 0 ? 'left' : 'right') &&
    routeDistanceM <= MAX_SIDE_ERROR_M &&
    !hasWalkedAway(state);
  return isWrongSide ? trustedPosition : {lat: fix.lat, lon: fix.lon};
}

export function hasWalkedAway({
  route,
  offsetM,
  track,
  fix,
}: GuidanceState): boolean {
  const routePosition = getCoordinatesAt(route.line, offsetM);
  return (
    fix !== null && hasWalkedToward(track, getBearingDeg(routePosition, fix))
  );
}
