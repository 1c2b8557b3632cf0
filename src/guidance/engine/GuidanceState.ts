import type {VibrationPattern} from '@/services/feedback';
import type {LocationFix} from '@/services/sensors';
import type {Coordinates, RouteState} from '@gilnoon/domain';

import type {GuidancePlan} from '../GuidancePlan';
import type {Instruction, RerouteStatus} from '../Instruction';
import {type GuidedRoute, createGuidedRoute} from '../route/guidedRoute';
import type {RouteMatch} from '../route/routeMatcher';
import type {Conditions} from './GuidanceEvent';
import type {HazardMarkM, RouteIntroduction} from './GuidanceMessage';
import {INITIAL_MOTION, type Motion} from './motion';
import type {TrackPoint, WayBack} from './walkedTrack';

const MIN_BACKWARD_FIX_COUNT = 5;

interface CalledHazard {
  markM: HazardMarkM;
  isDescribed: boolean;
  /** The odometer reading at which the walker should reach the hazard. */
  expectedOdometerM: number;
}

/** Everything that a new route resets. */
interface RouteProgress {
  plan: GuidancePlan;
  route: GuidedRoute;
  /** `null` until the first usable fix, and until a custom start is reached. */
  match: RouteMatch | null;
  /** The walker's distance along the route. */
  offsetM: number;
  /** How far the walker may be. Hazard calls use it, because a late call is worse than an early one. */
  leadingOffsetM: number;
  /** From the last usable fix to the nearest point of the polyline. */
  routeDistanceM: number;
  track: TrackPoint[];
  /** Consecutive walking fixes that go against the route. */
  backwardFixCount: number;

  /** By step index. */
  calledHazards: Partial<Record<number, CalledHazard>>;
  calledSideStreetIndexes: number[];
  calledTurnIndex: number;
  passedCrossingIndex: number;
  /** The target of the last spoken instruction. */
  announcedTargetIndex: number;
  /** Where the walker last heard a direction. */
  announcedOffsetM: number;
  /** The same, if the walker was going against the route at the time. */
  wrongWayOffsetM: number | null;
  /** Set once the path has ended; holds what the walker last heard about the destination. */
  nearDestination: {distanceM: number; isBehind: boolean} | null;
  hasDescribedDestination: boolean;

  offRouteFixCount: number;
  reroute: RerouteStatus | null;
  hasAnnouncedRerouteFailure: boolean;
  /** The way back when it was last spoken; `null` while none is offered. */
  announcedWayBack: WayBack | null;
  isRejoining: boolean;
  /** Extends the off-route threshold after a reroute has shown that the deviation is GPS drift. */
  driftAllowance: {distanceM: number; endMs: number} | null;
}

export interface GuidanceState extends RouteProgress {
  routeState: RouteState;
  conditions: Conditions;
  instruction: Instruction;

  /** The last usable fix. */
  fix: LocationFix | null;
  isLocationUncertain: boolean;
  motion: Motion;

  /** What is spoken as soon as the location allows. */
  dueBriefing: RouteIntroduction | 'instruction' | null;
  rerouteRequestId: number;
  /** Set from Pause until the reminder. `position` is where the pause began, or `null` before the first fix. */
  pauseReminder: {position: Coordinates | null} | null;

  /** Set from "heading unavailable" until the heading has been back for a while. */
  headingLoss: {recoveredAtMs: number | null} | null;
  /** The alignment vibration is awaited up to this offset. */
  alignmentEndM: number | null;
  lastVibration: {pattern: VibrationPattern; startMs: number} | null;
}

export function createRouteProgress(plan: GuidancePlan): RouteProgress {
  return {
    plan,
    route: createGuidedRoute(plan.route),
    match: null,
    offsetM: 0,
    leadingOffsetM: 0,
    routeDistanceM: 0,
    track: [],
    backwardFixCount: 0,
    calledHazards: {},
    calledSideStreetIndexes: [],
    calledTurnIndex: -1,
    passedCrossingIndex: -1,
    announcedTargetIndex: -1,
    announcedOffsetM: 0,
    wrongWayOffsetM: null,
    nearDestination: null,
    hasDescribedDestination: false,
    offRouteFixCount: 0,
    reroute: null,
    hasAnnouncedRerouteFailure: false,
    announcedWayBack: null,
    isRejoining: false,
    driftAllowance: null,
  };
}

/** Returns the `planned` state. Pass `storedOffsetM` to continue a stored walk. */
export function createGuidanceState(
  plan: GuidancePlan,
  conditions: Conditions,
  storedOffsetM: number | null = null,
): GuidanceState {
  return {
    ...createRouteProgress(plan),
    offsetM: storedOffsetM ?? 0,
    routeState: 'planned',
    conditions,
    instruction: {kind: 'location_uncertain'},
    fix: null,
    isLocationUncertain: false,
    motion: INITIAL_MOTION,
    dueBriefing: storedOffsetM === null ? 'started' : 'continued',
    rerouteRequestId: 0,
    pauseReminder: null,
    headingLoss: null,
    alignmentEndM: null,
    lastVibration: null,
  };
}

/** GPS error also moves the match backward, but it does not turn the course around. */
export function isWalkingBack({backwardFixCount}: GuidanceState): boolean {
  return backwardFixCount >= MIN_BACKWARD_FIX_COUNT;
}

export function isRunning({routeState}: GuidanceState): boolean {
  return ['active', 'paused', 'offRoute'].includes(routeState);
}

/** True while the walker is located on or beside the route and wants to hear about it. */
export function isTracking(state: GuidanceState): boolean {
  return (
    (state.routeState === 'active' || state.routeState === 'offRoute') &&
    !state.isLocationUncertain &&
    state.match !== null
  );
}

/** True while instructions along the route apply. */
export function isDirecting(state: GuidanceState): boolean {
  return (
    isTracking(state) && state.routeState === 'active' && !state.isRejoining
  );
}
