import {type GuidanceState, isTracking} from './GuidanceState';
import {
  type Transition,
  applyChanges,
  createSpeech,
  createVibration,
} from './Transition';
import {REROUTE_DELAY_MS} from './reroute';
import {findWayBack} from './walkedTrack';

const MAX_ACCURACY_M = 25;
const REQUIRED_FIX_COUNT = 2;
/** A walker who retraces the track is directed along it until this near the route. */
const REJOINED_DISTANCE_M = 4;
/** Retracing has ended when the way back has grown by this much. */
const ABANDONED_WAY_BACK_M = 10;

/** Runs once per fix, because it counts fixes. It judges the unfiltered fix. */
export function detectDeviation(transition: Transition): Transition {
  if (!isTracking(transition.state)) {
    return transition;
  }
  const current = expireDriftAllowance(transition);
  const {state} = current;
  const thresholdM =
    state.conditions.settings.offRouteM +
    (state.driftAllowance?.distanceM ?? 0);
  const isBeyondThreshold = state.routeDistanceM > thresholdM;
  if (state.routeState === 'offRoute') {
    return isBeyondThreshold ? repeatWayBack(current) : returnToRoute(current);
  }
  const isAccurate = (state.fix?.accuracyM ?? Infinity) <= MAX_ACCURACY_M;
  const offRouteFixCount =
    isBeyondThreshold && isAccurate ? state.offRouteFixCount + 1 : 0;
  return offRouteFixCount >= REQUIRED_FIX_COUNT
    ? alertOffRoute(current)
    : finishRejoining(applyChanges(current, {offRouteFixCount}));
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
      announcedWayBackM: getWayBackM(state),
      isRejoining: false,
    },
    createSpeech({type: 'off_route'}),
    createVibration('off_route'),
  );
  return isForeground
    ? alerted
    : applyChanges(alerted, {}, {type: 'notify_off_route'});
}

/** While rerouting fails, the way back is the only guidance, so it is repeated at the announce interval. */
function repeatWayBack(transition: Transition): Transition {
  const {state} = transition;
  const wayBackM = getWayBackM(state);
  const isDue =
    state.hasAnnouncedRerouteFailure &&
    wayBackM !== null &&
    Math.abs(wayBackM - (state.announcedWayBackM ?? 0)) >=
      state.conditions.settings.announceEveryM;
  return isDue
    ? applyChanges(
        transition,
        {announcedWayBackM: wayBackM},
        createSpeech({type: 'progress'}),
      )
    : transition;
}

/** At the threshold the route is still 15 m or more away, so a walker who is retracing the track continues along it. */
function returnToRoute(transition: Transition): Transition {
  const {state} = transition;
  const wayBackM = getWayBackM(state);
  const isRetracing =
    state.motion.stop === null &&
    wayBackM !== null &&
    wayBackM < (state.announcedWayBackM ?? 0);
  return finishRejoining(
    applyChanges(transition, {
      routeState: 'active',
      reroute: null,
      isRejoining: true,
      announcedWayBackM: isRetracing ? wayBackM : null,
      dueBriefing: state.dueBriefing ?? 'instruction',
    }),
  );
}

function finishRejoining(transition: Transition): Transition {
  const {state} = transition;
  if (!state.isRejoining) {
    return transition;
  }
  const wayBackM = getWayBackM(state);
  const isRetracing =
    state.routeDistanceM > REJOINED_DISTANCE_M &&
    wayBackM !== null &&
    state.announcedWayBackM !== null &&
    wayBackM > REJOINED_DISTANCE_M &&
    wayBackM < state.announcedWayBackM + ABANDONED_WAY_BACK_M;
  return isRetracing
    ? transition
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
      routeDistanceM <= conditions.settings.offRouteM / 2);
  return hasExpired
    ? applyChanges(transition, {driftAllowance: null})
    : transition;
}

function getWayBackM({track, fix}: GuidanceState): number | null {
  return (fix && findWayBack(track, fix)?.distanceM) ?? null;
}
