import {match} from 'ts-pattern';

import {isFixUsable} from '@/position/fixQuality';
import type {LocationFix} from '@/services/sensors';

import type {GuidanceEvent} from './GuidanceEvent';
import {type GuidanceState, isRunning} from './GuidanceState';
import {
  type Rule,
  type Transition,
  applyChanges,
  applyRules,
  createSpeech,
} from './Transition';
import {announceBriefing, announceProgress} from './announcements';
import {
  endGuidance,
  pauseGuidance,
  remindOfPause,
  resumeGuidance,
  retrySpeech,
} from './controls';
import {leaveCrosswalk} from './curb';
import {
  describeDestination,
  describeDestinationWhenStanding,
  detectArrival,
} from './destination';
import {callHazards, callSideStreets} from './hazards';
import {updateInstruction} from './instruction';
import {acceptFix, checkFixTimeout, getFixDeadlineMs} from './location';
import {detectDeviation} from './offRoute';
import {
  awaitAlignment,
  confirmAlignment,
  reportHeadingLoss,
  trackHeadingRecovery,
} from './orientation';
import {
  acceptReroute,
  getRerouteDeadlineMs,
  rejectReroute,
  requestReroute,
} from './reroute';
import {callTurn} from './turns';
import {selectVibration} from './vibration';

/** Applied in this order after every event. Each rule acts only when something has become due. */
const RULES: Rule[] = [
  checkFixTimeout,
  requestReroute,
  remindOfPause,
  callHazards,
  detectArrival,
  leaveCrosswalk,
  callTurn,
  callSideStreets,
  describeDestination,
  describeDestinationWhenStanding,
  updateInstruction,
  trackHeadingRecovery,
  announceBriefing,
  announceProgress,
  reportHeadingLoss,
  awaitAlignment,
  confirmAlignment,
  selectVibration,
];

/** The guidance state machine. Pure: time arrives in `event.conditions`. */
export function reduceGuidance(
  previousState: GuidanceState,
  event: GuidanceEvent,
): Transition {
  const state = {...previousState, conditions: event.conditions};
  const transition: Transition = {state, effects: []};
  if (event.type === 'end') {
    return endGuidance(transition);
  }
  if (event.type === 'start' && state.routeState === 'planned') {
    const started = applyChanges(transition, {routeState: 'active'});
    return applyRules(acceptFix(started, event.fix), RULES);
  }
  if (event.type === 'repeat' && state.routeState === 'arrived') {
    return applyChanges(transition, {}, createSpeech({type: 'arrival'}));
  }
  return isRunning(state)
    ? applyRules(applyEvent(transition, event), RULES)
    : {state: previousState, effects: []};
}

/** Returns when the engine next needs a `tick`. A late or repeated tick is harmless. */
export function getNextDeadlineMs(state: GuidanceState): number | null {
  const deadlines = [
    getFixDeadlineMs(state),
    getRerouteDeadlineMs(state),
  ].filter(deadlineMs => deadlineMs !== null);
  return deadlines.length === 0 ? null : Math.min(...deadlines);
}

function applyEvent(transition: Transition, event: GuidanceEvent): Transition {
  return match(event)
    .with({type: 'fix'}, ({fix}) => applyFix(transition, fix))
    .with({type: 'pause'}, () => pauseGuidance(transition))
    .with({type: 'resume'}, () => resumeGuidance(transition))
    .with({type: 'repeat'}, () =>
      applyChanges(transition, {}, createSpeech({type: 'repeat'})),
    )
    .with({type: 'speech_retry'}, () => retrySpeech(transition))
    .with({type: 'reroute_succeeded'}, ({requestId, route}) =>
      acceptReroute(transition, requestId, route),
    )
    .with({type: 'reroute_failed'}, ({requestId, code}) =>
      rejectReroute(transition, requestId, code),
    )
    .with({type: 'start'}, {type: 'tick'}, {type: 'end'}, () => transition)
    .exhaustive();
}

function applyFix(transition: Transition, fix: LocationFix): Transition {
  const {fix: previousFix, conditions} = transition.state;
  // After the phone's clock has been set back, the previous fix is no longer usable and orders nothing.
  const isOutOfOrder =
    previousFix !== null &&
    isFixUsable(previousFix, conditions.nowMs) &&
    fix.timestampMs < previousFix.timestampMs;
  return isOutOfOrder
    ? transition
    : detectDeviation(acceptFix(transition, fix));
}
