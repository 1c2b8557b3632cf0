/** iOS's system vibration has a fixed duration. */
const IOS_SYSTEM_PULSE_MS = 400;
/** From Android 13, a vibration without a usage counts as touch feedback up to this duration. */
const TOUCH_FEEDBACK_MAX_MS = 1000;

/** React Native's `Vibration` native module, and react-native-haptic-feedback as patched. */
export function createVibrationDouble({os, system}) {
  const vibration = {
    /** Each pulse that the motor plays, as `{startMs, durationMs}`. */
    pulses: [],
    hasCoreHaptics: true,
    isBatterySaverOn: false,
    isRingerSilent: false,
    isTouchFeedbackOn: true,
  };

  /** Replaces the pulses that have not started. */
  function playEvents(events) {
    vibration.pulses = [
      ...vibration.pulses.filter(({startMs}) => startMs <= Date.now()),
      ...events.map(({time, duration}) => ({
        startMs: Date.now() + time,
        durationMs: duration,
      })),
    ];
  }

  function playSystemPulse() {
    vibration.pulses.push({
      startMs: Date.now(),
      durationMs: IOS_SYSTEM_PULSE_MS,
    });
  }

  /** `timingsMs` alternates silences and pulses. */
  function playWithoutUsage(timingsMs) {
    const events = [];
    let elapsedMs = 0;
    timingsMs.forEach((timingMs, index) => {
      if (index % 2 === 1) {
        events.push({time: elapsedMs, duration: timingMs});
      }
      elapsedMs += timingMs;
    });
    const isTouchFeedback =
      events.length === 1 && elapsedMs <= TOUCH_FEEDBACK_MAX_MS;
    const isDropped =
      vibration.isBatterySaverOn ||
      (isTouchFeedback && !vibration.isTouchFeedbackOn);
    if (!isDropped) {
      playEvents(events);
    }
  }

  const nativeModule = {
    vibrate: durationMs =>
      os === 'ios' ? playSystemPulse() : playWithoutUsage([0, durationMs]),
    vibrateByPattern: playWithoutUsage,
    cancel() {},
  };

  const iosHaptics = {
    isSupported: () => vibration.hasCoreHaptics,
    triggerPattern(events, {enableVibrateFallback}) {
      if (!vibration.hasCoreHaptics && enableVibrateFallback) {
        playSystemPulse();
      } else if (vibration.hasCoreHaptics && system.appState === 'active') {
        playEvents(events);
      }
    },
  };

  const androidHaptics = {
    isSupported: () => true,
    triggerPattern(events, {ignoreAndroidSystemSettings}) {
      if (ignoreAndroidSystemSettings || !vibration.isRingerSilent) {
        playEvents(events);
      }
    },
  };

  return Object.assign(vibration, {
    nativeModule,
    hapticsLibrary: os === 'ios' ? iosHaptics : androidHaptics,
  });
}
