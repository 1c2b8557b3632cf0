import {FIX_TIMEOUT_MS, isFixUsable} from '@/position/fixQuality';
import type {LocationFix} from '@/services/sensors';

import {advanceLeadingOffset} from '../route/leadingOffset';
import {getDistanceToLineM, isAgainstRoute} from '../route/routeLine';
import {
  type RouteMatch,
  advanceMatch,
  holdMatch,
  startMatch,
} from '../route/routeMatcher';
import {type GuidanceState, isRunning} from './GuidanceState';
import {type Transition, applyChanges, createSpeech} from './Transition';
import {isWaitingAtCurb} from './curb';
import {advanceMotion} from './motion';
import {limitToNextTurn} from './turns';
import {extendTrack} from './walkedTrack';

const MAX_RECKONING_MS = 3000;

/** Takes in a fix. One that is old or inaccurate changes nothing but the certainty. */
export function acceptFix(
  transition: Transition,
  fix: LocationFix | null,
): Transition {
  const {state} = transition;
  if (fix === null || !isFixUsable(fix, state.conditions.nowMs)) {
    return loseLocation(transition);
  }
  const recovered = recoverLocation(transition);
  const motion = advanceMotion(state.motion, fix);
  return locateOnRoute(applyChanges(recovered, {fix, motion}));
}

/** Matches the last usable fix to the route and extends the walked track. */
export function locateOnRoute(transition: Transition): Transition {
  const {state} = transition;
  const {fix, route, motion, conditions} = state;
  if (fix === null) {
    return transition;
  }
  const routeDistanceM = getDistanceToLineM(route.line, fix);
  const isAwayFromStart =
    state.plan.hasCustomStart &&
    state.match === null &&
    routeDistanceM > conditions.settings.offRouteM;
  if (isAwayFromStart) {
    return applyChanges(transition, {routeDistanceM});
  }
  const match = getMatch(state, fix);
  const courseDeg =
    motion.stop === null ? (fix.courseDeg ?? conditions.headingDeg) : null;
  const track = extendTrack(state.track, {
    lat: fix.lat,
    lon: fix.lon,
    routeDistanceM,
    isWalking: motion.stop === null,
    courseDeg,
  });
  return applyChanges(transition, {
    match,
    offsetM: limitToNextTurn(state, match.best.offsetM),
    leadingOffsetM: getLeadingOffsetM(state, match, fix),
    routeDistanceM,
    track,
    backwardFixCount: countBackwardFixes(state, match, courseDeg),
    // A walker who reaches a custom start has not heard the road's name yet.
    dueBriefing: state.dueBriefing ?? (state.match === null ? 'started' : null),
  });
}

export function getFixDeadlineMs(state: GuidanceState): number | null {
  return isRunning(state) && state.fix !== null && !state.isLocationUncertain
    ? state.fix.timestampMs + FIX_TIMEOUT_MS
    : null;
}

export function checkFixTimeout(transition: Transition): Transition {
  const {state} = transition;
  const deadlineMs = getFixDeadlineMs(state);
  return deadlineMs !== null && state.conditions.nowMs >= deadlineMs
    ? loseLocation(transition)
    : transition;
}

function getMatch(state: GuidanceState, fix: LocationFix): RouteMatch {
  const {line} = state.route;
  // After a real deviation, the old residual says nothing about GPS error.
  if (state.match === null || state.isRejoining) {
    return startMatch(line, fix, state.offsetM);
  }
  return isWaitingAtCurb(state, fix)
    ? holdMatch(line, state.match, fix)
    : advanceMatch(line, state.match, fix);
}

function getLeadingOffsetM(
  state: GuidanceState,
  match: RouteMatch,
  fix: LocationFix,
): number {
  const matchedOffsetM = match.best.offsetM;
  const elapsedMs = fix.timestampMs - (state.match?.timestampMs ?? -Infinity);
  // One speed says nothing about a gap in the fixes.
  if (elapsedMs > MAX_RECKONING_MS) {
    return matchedOffsetM;
  }
  const elapsedS = state.motion.stop === null ? elapsedMs / 1000 : 0;
  return advanceLeadingOffset(
    state.route.line,
    {previousM: state.leadingOffsetM, matchedOffsetM, elapsedS},
    fix,
  );
}

function countBackwardFixes(
  state: GuidanceState,
  {best}: RouteMatch,
  courseDeg: number | null,
): number {
  if (state.motion.stop !== null) {
    return state.backwardFixCount;
  }
  const isBackward =
    courseDeg === null
      ? best.offsetM < state.offsetM
      : isAgainstRoute(state.route.line, best.offsetM, courseDeg);
  return isBackward ? state.backwardFixCount + 1 : 0;
}

function loseLocation(transition: Transition): Transition {
  const {isLocationUncertain, routeState} = transition.state;
  const changes = {isLocationUncertain: true, offRouteFixCount: 0};
  return isLocationUncertain || routeState === 'paused'
    ? applyChanges(transition, changes)
    : applyChanges(
        transition,
        changes,
        createSpeech({type: 'location_uncertain'}),
      );
}

function recoverLocation(transition: Transition): Transition {
  const {isLocationUncertain, routeState, dueBriefing} = transition.state;
  if (!isLocationUncertain || routeState === 'paused') {
    return applyChanges(transition, {isLocationUncertain: false});
  }
  return applyChanges(
    transition,
    {isLocationUncertain: false, dueBriefing: dueBriefing ?? 'instruction'},
    createSpeech({type: 'location_recovered'}),
  );
}
