import {getDistanceM} from '@gilnoon/domain';

import {type Transition, applyChanges, createSpeech} from './Transition';

const PAUSE_REMINDER_M = 20;

/** Pausing off route gives up the reroute; the deviation is detected again after resuming. */
export function pauseGuidance(transition: Transition): Transition {
  const {routeState, fix} = transition.state;
  if (routeState === 'paused') {
    return transition;
  }
  return applyChanges(
    transition,
    {
      routeState: 'paused',
      pauseReminder: {position: fix},
      reroute: null,
      offRouteFixCount: 0,
      isRejoining: false,
    },
    {type: 'confirm', control: 'paused'},
  );
}

export function resumeGuidance(transition: Transition): Transition {
  const {routeState, dueBriefing, isLocationUncertain} = transition.state;
  if (routeState !== 'paused') {
    return transition;
  }
  const resumed = applyChanges(
    transition,
    {
      routeState: 'active',
      pauseReminder: null,
      dueBriefing: dueBriefing ?? 'instruction',
    },
    {type: 'confirm', control: 'resumed'},
  );
  return isLocationUncertain
    ? applyChanges(resumed, {}, createSpeech({type: 'location_uncertain'}))
    : resumed;
}

export function endGuidance(transition: Transition): Transition {
  const {routeState} = transition.state;
  const changes = {routeState: 'ended', reroute: null} as const;
  return routeState === 'arrived' || routeState === 'ended'
    ? applyChanges(transition, changes)
    : applyChanges(transition, changes, {type: 'confirm', control: 'ended'});
}

export function remindOfPause(transition: Transition): Transition {
  const {pauseReminder, fix} = transition.state;
  if (pauseReminder === null || fix === null) {
    return transition;
  }
  if (pauseReminder.position === null) {
    return applyChanges(transition, {pauseReminder: {position: fix}});
  }
  return getDistanceM(pauseReminder.position, fix) >= PAUSE_REMINDER_M
    ? applyChanges(
        transition,
        {pauseReminder: null},
        createSpeech({type: 'pause_reminder'}),
      )
    : transition;
}

/** What was refused is out of date, so only the current instruction is spoken. */
export function retrySpeech(transition: Transition): Transition {
  return transition.state.routeState === 'paused'
    ? transition
    : applyChanges(transition, {}, createSpeech({type: 'current_instruction'}));
}
