import {AppState, Platform, Vibration} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type {VibrationPattern, VibrationService} from '../feedback';
import type {Unsubscribe} from '../platform';
import {clock} from './clock';

interface Pulse {
  /** The silence before this pulse. */
  delayMs: number;
  durationMs: number;
}

/** The duration of iOS's system vibration, which an app cannot change. */
const IOS_SYSTEM_PULSE_MS = 400;

function repeatPulse(count: number, durationMs: number): Pulse[] {
  return Array.from({length: count}, (_, index) => ({
    delayMs: index === 0 ? 0 : durationMs,
    durationMs,
  }));
}

/** Each pattern differs in pulse count or rhythm, so it stays distinct in fixed-length pulses. */
const PATTERNS: Record<VibrationPattern, Pulse[]> = {
  aligned: repeatPulse(1, 100),
  turn_right: repeatPulse(2, 250),
  turn_left: repeatPulse(3, 250),
  hazard: repeatPulse(5, 100),
  off_route: repeatPulse(1, 1600),
  arrival: [
    {delayMs: 0, durationMs: 150},
    {delayMs: 400, durationMs: 800},
  ],
};

function getStartTimesMs(pulses: Pulse[]): number[] {
  let endMs = 0;
  return pulses.map(({delayMs, durationMs}) => {
    endMs += delayMs + durationMs;
    return endMs - durationMs;
  });
}

/** Core Haptics on iOS. On Android, as patched, an alarm vibration. */
function playHaptics(pulses: Pulse[]): void {
  HapticFeedback.triggerPattern(
    getStartTimesMs(pulses).map((time, index) => ({
      type: 'continuous',
      time,
      duration: pulses[index].durationMs,
      intensity: 1,
    })),
    // Otherwise Android's silent mode mutes it.
    {ignoreAndroidSystemSettings: true},
  );
}

/** A long pulse becomes several system pulses without a gap. */
function toSystemPulses({delayMs, durationMs}: Pulse): Pulse[] {
  const length = Math.ceil(durationMs / IOS_SYSTEM_PULSE_MS);
  return Array.from({length}, (_, index) => ({
    delayMs: index === 0 ? delayMs : 0,
    durationMs: IOS_SYSTEM_PULSE_MS,
  }));
}

/** React Native's own patterns are not used: on iOS, a canceled one resumes inside the next. */
function scheduleSystemPulses(pulses: Pulse[]): Unsubscribe[] {
  return getStartTimesMs(pulses.flatMap(toSystemPulses)).map(startMs =>
    clock.setTimeout(() => Vibration.vibrate(), startMs),
  );
}

function createIosVibration(): VibrationService {
  let pendingPulses: Unsubscribe[] = [];
  return {
    vibrate(pattern) {
      pendingPulses.forEach(cancelPulse => cancelPulse());
      // Core Haptics needs an iPhone 8 and an active app, and is too weak for the alert.
      if (
        HapticFeedback.isSupported() &&
        AppState.currentState === 'active' &&
        pattern !== 'off_route'
      ) {
        playHaptics(PATTERNS[pattern]);
      } else {
        pendingPulses = scheduleSystemPulses(PATTERNS[pattern]);
      }
    },
  };
}

/** React Native's `Vibration` is not used: Android drops it in battery saver, and a short one with touch feedback off. */
const androidVibration: VibrationService = {
  vibrate: pattern => playHaptics(PATTERNS[pattern]),
};

export function createVibrationService(): VibrationService {
  return Platform.OS === 'ios' ? createIosVibration() : androidVibration;
}
