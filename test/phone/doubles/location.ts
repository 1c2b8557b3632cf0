const PERMISSION_DENIED = {code: 1, message: 'Location permission denied'};
const POSITION_UNAVAILABLE = {code: 2, message: 'No location provider'};
const TIMEOUT = {code: 3, message: 'Location request timed out'};

const UNKNOWN_VALUES = {accuracy: -1, heading: -1, speed: -1};

/** The `RNFusedLocation` native module of react-native-geolocation-service, as patched. */
export function createLocationDouble({
  os,
  emit,
  system,
  permissions,
  hasService,
}) {
  let hasStartedInForeground = false;
  const location = {
    /** Null while no watch is running. */
    watchOptions: null,
    dialogCount: 0,
    /** With while-in-use access, iOS continues only a watch that started in the foreground. */
    isBackgroundWatchRunning: () =>
      location.watchOptions !== null &&
      (os === 'ios' ? hasStartedInForeground : hasService()),
    deliverFix(coords) {
      const isWatching = system.isForeground()
        ? location.watchOptions !== null
        : location.isBackgroundWatchRunning();
      if (isWatching && !findError({showLocationDialog: false})) {
        emit('geolocationDidChange', {
          coords: {...UNKNOWN_VALUES, ...coords},
          timestamp: Date.now(),
        });
      }
    },
  };

  function findError({showLocationDialog = true}) {
    if (!permissions.hasLocation()) {
      return PERMISSION_DENIED;
    }
    if (permissions.isLocationSwitchOn) {
      return null;
    }
    location.dialogCount += showLocationDialog ? 1 : 0;
    return POSITION_UNAVAILABLE;
  }

  const nativeModule = {
    addListener() {},
    removeListeners() {},
    startObserving(options) {
      const error = findError(options);
      if (error) {
        setTimeout(() => emit('geolocationError', error), 0);
      } else {
        location.watchOptions = options;
        hasStartedInForeground = system.isForeground();
      }
    },
    stopObserving() {
      location.watchOptions = null;
    },
    getCurrentPosition(options, _onSuccess, onError) {
      setTimeout(() => onError(findError(options) ?? TIMEOUT), options.timeout);
    },
    async requestAuthorization() {
      if (!permissions.isLocationSwitchOn) {
        return 'disabled';
      }
      permissions.promptIfUndetermined();
      return permissions.hasLocation() ? 'granted' : 'denied';
    },
  };

  return Object.assign(location, {nativeModule});
}
