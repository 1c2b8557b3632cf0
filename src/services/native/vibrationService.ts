import {AppState, Platform, Vibration} from 'react-native';
import HapticFeedback, {type HapticEvent} from 'react-native-haptic-feedback';

import type {VibrationPattern, VibrationService} from '../feedback';

interface Pulse {
  /** The silence before this pulse. */
  delayMs: number;
  durationMs: number;
}

/** The duration of iOS's system vibration, which an app cannot change. */
const IOS_SYSTEM_PULSE_MS = 400;

function repeatPulse(
  count: number,
  durationMs: number,
  gapMs: number,
): Pulse[] {
  return Array.from({length: count}, (_, index) => ({
    delayMs: index === 0 ? 0 : gapMs,
    durationMs,
  }));
}

/** Each pattern differs in pulse count or rhythm, so it stays distinct in fixed-length pulses. */
const PATTERNS: Record<VibrationPattern, Pulse[]> = {
  aligned: repeatPulse(1, 100, 0),
  turn_right: repeatPulse(2, 250, 250),
  turn_left: repeatPulse(3, 250, 250),
  hazard: repeatPulse(5, 100, 100),
  off_route: repeatPulse(1, 1600, 0),
  arrival: [
    {delayMs: 0, durationMs: 150},
    {delayMs: 400, durationMs: 800},
  ],
};

function toHapticEvents(pulses: Pulse[]): HapticEvent[] {
  let endMs = 0;
  return pulses.map(({delayMs, durationMs}) => {
    const time = endMs + delayMs;
    endMs = time + durationMs;
    return {type: 'continuous', time, duration: durationMs, intensity: 1};
  });
}

/** iOS takes the intervals between the starts of system pulses; a long pulse is several in a row. */
function toIosIntervals(pulses: Pulse[]): number[] {
  return pulses.flatMap(({delayMs, durationMs}, index) => {
    const extraCount = Math.ceil(durationMs / IOS_SYSTEM_PULSE_MS) - 1;
    return [
      index === 0 ? delayMs : IOS_SYSTEM_PULSE_MS + delayMs,
      ...Array<number>(extraCount).fill(IOS_SYSTEM_PULSE_MS),
    ];
  });
}

function vibrateOnIos(pattern: VibrationPattern): void {
  // React Native drops a pattern that starts while another one is playing.
  Vibration.cancel();
  // Core Haptics plays only while the app is active, and is too weak for the alert.
  if (AppState.currentState === 'active' && pattern !== 'off_route') {
    HapticFeedback.triggerPattern(toHapticEvents(PATTERNS[pattern]), {
      enableVibrateFallback: true,
    });
  } else {
    Vibration.vibrate(toIosIntervals(PATTERNS[pattern]));
  }
}

/** The haptics library is not used here: it plays as touch feedback, which users switch off. */
function vibrateOnAndroid(pattern: VibrationPattern): void {
  Vibration.vibrate(
    PATTERNS[pattern].flatMap(pulse => [pulse.delayMs, pulse.durationMs]),
  );
}

export const vibrationService: VibrationService = {
  vibrate: Platform.OS === 'ios' ? vibrateOnIos : vibrateOnAndroid,
};
