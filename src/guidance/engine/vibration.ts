import type {VibrationPattern} from '@/services/feedback';

import type {GuidanceEffect} from './GuidanceEvent';
import {type Transition, applyChanges} from './Transition';

/** How long each pattern plays. iOS's fixed-length pulses in the background take longer. */
const DURATIONS_MS: Record<VibrationPattern, number> = {
  aligned: 100,
  turn_right: 750,
  turn_left: 1250,
  hazard: 900,
  off_route: 1600,
  arrival: 1350,
};

/** A new pattern would replace the one that is playing, on both platforms. */
export function isVibrating({state, effects}: Transition): boolean {
  const {lastVibration, conditions} = state;
  if (effects.some(isVibration)) {
    return true;
  }
  return (
    lastVibration !== null &&
    Math.abs(conditions.nowMs - lastVibration.startMs) <
      DURATIONS_MS[lastVibration.pattern]
  );
}

/** Keeps the first vibration of an event, which the order of the rules makes the most urgent, and lets the long off-route pattern finish. */
export function selectVibration({state, effects}: Transition): Transition {
  const isOffRoutePlaying =
    state.lastVibration?.pattern === 'off_route' &&
    isVibrating({state, effects: []});
  const vibration = isOffRoutePlaying ? undefined : effects.find(isVibration);
  const selected = {
    state,
    effects: effects.filter(effect => !isVibration(effect)),
  };
  return vibration === undefined
    ? selected
    : applyChanges(
        selected,
        {
          lastVibration: {
            pattern: vibration.pattern,
            startMs: state.conditions.nowMs,
          },
        },
        vibration,
      );
}

function isVibration(
  effect: GuidanceEffect,
): effect is Extract<GuidanceEffect, {type: 'vibrate'}> {
  return effect.type === 'vibrate';
}
