import {type Coordinates, type Step, getDistanceM} from '@gilnoon/domain';

import {getHazardEndM} from '../route/guidedRoute';
import type {GuidanceState} from './GuidanceState';
import {type Transition, applyChanges} from './Transition';

/** GPS drifts up to 15 m during a wait. A larger movement is real, whatever the reported speed. */
const MAX_DRIFT_M = 20;
/** After an early 10 m call, or a walk back, the turns that are farther from the curb are still called. */
const CURB_RANGE_M = 11;
const SUSTAINED_WALKING_FIX_COUNT = 3;
/** Where the route turns at the far curb, the match cannot pass it until the walker has been told to turn. */
const FAR_CURB_TOLERANCE_M = 0.3;
/** The match is held from the first standing fix, which can be one stride short of where the walker stopped. */
const STRIDE_M = 1.5;
/** The odometer falls short of the route where the walker cuts a corner. */
const ODOMETER_TOLERANCE_M = 2;

/**
 * Returns the crosswalk that the walker is at: from its 10 m call until sustained
 * walking has passed the far curb. Meanwhile progress and turn messages are held.
 */
export function getCurrentCrosswalk(state: GuidanceState): Step | null {
  return (
    state.route.hazards.find(
      step =>
        step.hazard === 'crosswalk' &&
        step.index > state.passedCrossingIndex &&
        state.calledHazards[step.index]?.markM === 10 &&
        step.offsetM - state.offsetM <= CURB_RANGE_M,
    ) ?? null
  );
}

export function isWaitingAtCurb(
  state: GuidanceState,
  position: Coordinates,
): boolean {
  const {stop} = state.motion;
  return (
    stop !== null &&
    getCurrentCrosswalk(state) !== null &&
    getDistanceM(stop.position, position) < MAX_DRIFT_M
  );
}

export function leaveCrosswalk(transition: Transition): Transition {
  const {state} = transition;
  const crosswalk = getCurrentCrosswalk(state);
  if (crosswalk === null || !hasPassedFarCurb(state, crosswalk)) {
    return transition;
  }
  return leaveCrosswalk(
    applyChanges(transition, {passedCrossingIndex: crosswalk.index}),
  );
}

function hasPassedFarCurb(state: GuidanceState, crosswalk: Step): boolean {
  const {offsetM, motion, calledHazards} = state;
  const farCurbM = getHazardEndM(crosswalk);
  const farCurbOdometerM =
    (calledHazards[crosswalk.index]?.expectedOdometerM ?? 0) +
    (farCurbM - crosswalk.offsetM);
  const isAtFarCurb =
    motion.stop === null
      ? offsetM >= farCurbM - FAR_CURB_TOLERANCE_M &&
        motion.walkingFixCount >= SUSTAINED_WALKING_FIX_COUNT
      : offsetM >= farCurbM - STRIDE_M;
  const hasWalkedAcross =
    isAtFarCurb && motion.odometerM >= farCurbOdometerM - ODOMETER_TOLERANCE_M;
  return hasWalkedAcross || offsetM >= farCurbM + MAX_DRIFT_M;
}
