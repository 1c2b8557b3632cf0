/** React Native's `Vibration` native module, and react-native-haptic-feedback. */
export function createVibrationDouble({os, system}) {
  /** Each pulse that the motor plays, as `{startMs, durationMs}`. */
  const pulses = [];

  function addPulse(delayMs, durationMs) {
    pulses.push({startMs: Date.now() + delayMs, durationMs});
  }

  const nativeModule = {
    // iOS ignores the duration.
    vibrate: durationMs => addPulse(0, os === 'ios' ? 400 : durationMs),
    vibrateByPattern(timingsMs) {
      let elapsedMs = 0;
      timingsMs.forEach((timingMs, index) => {
        if (index % 2 === 1) {
          addPulse(elapsedMs, timingMs);
        }
        elapsedMs += timingMs;
      });
    },
    cancel() {},
  };

  const hapticsLibrary = {
    // Core Haptics is silent in the background; Android's touch feedback is off here.
    triggerPattern(events) {
      if (os === 'ios' && system.appState === 'active') {
        events.forEach(({time, duration}) => addPulse(time, duration));
      }
    },
  };

  return {pulses, nativeModule, hapticsLibrary};
}
