import {getAngleDifferenceDeg} from '@gilnoon/domain';

import {type GuidanceState, isTracking} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
} from './Transition';
import {REROUTE_DELAY_MS, hasWalkedAway} from './reroute';
import {getWayBack} from './walkedTrack';

const MAX_ACCURACY_M = 25;
const REQUIRED_FIX_COUNT = 2;
/** A walker who retraces the track is directed along it until this near the route. */
const REJOINED_DISTANCE_M = 4;
/** Retracing has ended when the way back has grown by this much. */
const ABANDONED_WAY_BACK_M = 10;
const TRACK_BEND_DEG = 60;

/** Runs once per fix, because it counts fixes. It judges the unfiltered fix. */
export function detectDeviation(transition: Transition): Transition {
  if (!isTracking(transition.state)) {
    return transition;
  }
  const current = expireDriftAllowance(transition);
  const {state} = current;
  if (state.routeState === 'offRoute') {
    if (!isBeyondThreshold(state)) {
      return returnToRoute(current);
    }
    return state.hasAnnouncedRerouteFailure ? repeatWayBack(current) : current;
  }
  const offRouteFixCount = isFixOffRoute(state)
    ? state.offRouteFixCount + 1
    : 0;
  return offRouteFixCount >= REQUIRED_FIX_COUNT
    ? alertOffRoute(current)
    : finishRejoining(applyChanges(current, {offRouteFixCount}));
}

/** True if the last fix counts toward the off-route alert. */
export function isFixOffRoute(state: GuidanceState): boolean {
  return (
    isTracking(state) &&
    isBeyondThreshold(state) &&
    (state.fix?.accuracyM ?? Infinity) <= MAX_ACCURACY_M
  );
}

function isBeyondThreshold({
  routeDistanceM,
  conditions,
  driftAllowance,
}: GuidanceState): boolean {
  return (
    routeDistanceM >
    conditions.settings.offRouteM + (driftAllowance?.distanceM ?? 0)
  );
}

function alertOffRoute(transition: Transition): Transition {
  const {state} = transition;
  const {nowMs, isForeground} = state.conditions;
  const alerted = applyChanges(
    transition,
    {
      routeState: 'offRoute',
      offRouteFixCount: 0,
      reroute: {phase: 'waiting', requestAtMs: nowMs + REROUTE_DELAY_MS},
      hasAnnouncedRerouteFailure: false,
      // In GPS drift the walker is still on the route, and must not be turned around.
      announcedWayBack: hasWalkedAway(state) ? getWayBack(state) : null,
      isRejoining: false,
    },
    createSpeech({type: 'off_route'}),
    createVibration('off_route'),
  );
  return isForeground
    ? alerted
    : applyChanges(alerted, {}, {type: 'notify_off_route'});
}

/** While rerouting fails or the walker retraces the track, the way back is the only guidance. It is spoken at the announce interval and where the track bends. */
function repeatWayBack(transition: Transition): Transition {
  const {state} = transition;
  const wayBack = getWayBack(state);
  const {announcedWayBack, conditions} = state;
  if (wayBack === null) {
    return transition;
  }
  const isDue =
    announcedWayBack === null ||
    Math.abs(wayBack.distanceM - announcedWayBack.distanceM) >=
      conditions.settings.announceEveryM ||
    Math.abs(
      getAngleDifferenceDeg(wayBack.bearingDeg, announcedWayBack.bearingDeg),
    ) >= TRACK_BEND_DEG;
  return isDue
    ? applyChanges(
        transition,
        {announcedWayBack: wayBack},
        createSpeech({type: 'way_back'}),
      )
    : transition;
}

/** At the threshold the route is still 15 m or more away, so a walker who is retracing the track continues along it. */
function returnToRoute(transition: Transition): Transition {
  const {state} = transition;
  const wayBack = getWayBack(state);
  const isRetracing =
    state.motion.stop === null &&
    wayBack !== null &&
    wayBack.distanceM < (state.announcedWayBack?.distanceM ?? 0);
  return finishRejoining(
    applyChanges(transition, {
      routeState: 'active',
      reroute: null,
      isRejoining: true,
      announcedWayBack: isRetracing ? wayBack : null,
      dueBriefing: state.dueBriefing ?? 'instruction',
    }),
  );
}

function finishRejoining(transition: Transition): Transition {
  const {state} = transition;
  if (!state.isRejoining) {
    return transition;
  }
  const wayBack = getWayBack(state);
  const isRetracing =
    state.routeDistanceM > REJOINED_DISTANCE_M &&
    wayBack !== null &&
    state.announcedWayBack !== null &&
    wayBack.distanceM > REJOINED_DISTANCE_M &&
    wayBack.distanceM < state.announcedWayBack.distanceM + ABANDONED_WAY_BACK_M;
  return isRetracing
    ? repeatWayBack(transition)
    : applyChanges(
        transition,
        {isRejoining: false, dueBriefing: state.dueBriefing ?? 'instruction'},
        createSpeech({type: 'back_on_route'}),
      );
}

function expireDriftAllowance(transition: Transition): Transition {
  const {driftAllowance, routeDistanceM, conditions} = transition.state;
  const hasExpired =
    driftAllowance !== null &&
    (conditions.nowMs >= driftAllowance.endMs ||
      routeDistanceM <= conditions.settings.offRouteM / 2 ||
      hasWalkedAway(transition.state));
  return hasExpired
    ? applyChanges(transition, {driftAllowance: null})
    : transition;
}
