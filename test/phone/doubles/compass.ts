/** The `CompassHeading` native module of react-native-compass-heading. */
export function createCompassDouble({os, emit}) {
  const compass = {
    isRunning: false,
    failsToStart: false,
    deliverHeading(heading, accuracy = 1) {
      if (compass.isRunning) {
        emit('HeadingUpdated', {heading, accuracy});
      }
    },
  };

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    // Only Android's `start` returns a promise.
    start() {
      if (compass.failsToStart) {
        return Promise.reject(new Error('failed_start'));
      }
      compass.isRunning = true;
      return os === 'android' ? Promise.resolve(true) : undefined;
    },
    stop() {
      compass.isRunning = false;
    },
  };

  return Object.assign(compass, {nativeModule});
}
