/** The `RNBackgroundTimer` native module, as patched. It cannot cancel a timeout. */
export function createBackgroundTimerDouble({emit}) {
  const timer = {isWakeLockHeld: false};

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    start: () => void (timer.isWakeLockHeld = true),
    stop: () => void (timer.isWakeLockHeld = false),
    setTimeout(id, delayMs) {
      setTimeout(() => emit('backgroundTimer.timeout', id), delayMs);
    },
  };

  return Object.assign(timer, {nativeModule});
}
