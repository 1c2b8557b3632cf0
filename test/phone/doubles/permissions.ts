const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

/** react-native-permissions, over the state that the system keeps. */
export function createPermissionsDouble({os}) {
  const permissions = {
    /** `precise`, `approximate`, `refused`, or null before the prompt. */
    location: 'precise',
    /** What the user chooses in the prompt. */
    locationAnswer: 'precise',
    isLocationSwitchOn: true,
    areNotificationsAllowed: true,
    failsToRequestNotifications: false,
    promptCount: 0,
    openedSettings: [],
    hasLocation: () =>
      ['precise', 'approximate'].includes(permissions.location),
  };

  function promptIfUndetermined() {
    if (permissions.location === null) {
      permissions.promptCount += 1;
      permissions.location = permissions.locationAnswer;
    }
  }

  function getIosStatus() {
    if (!permissions.isLocationSwitchOn || permissions.location === 'refused') {
      return 'blocked';
    }
    return permissions.location === null ? 'denied' : 'granted';
  }

  function getAndroidStatuses(names, refusal) {
    const isGranted = {
      [FINE]: permissions.location === 'precise',
      [COARSE]: permissions.hasLocation(),
    };
    return Object.fromEntries(
      names.map(name => [name, isGranted[name] ? 'granted' : refusal]),
    );
  }

  const library = {
    PERMISSIONS: {
      ANDROID: {ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE},
      IOS: {LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE'},
    },
    check: async () => getIosStatus(),
    async request() {
      promptIfUndetermined();
      return getIosStatus();
    },
    checkMultiple: async names => getAndroidStatuses(names, 'denied'),
    async requestMultiple(names) {
      // Android 12 ignores a request for the fine permission alone.
      if (names.includes(COARSE)) {
        promptIfUndetermined();
      }
      return getAndroidStatuses(names, 'blocked');
    },
    async checkLocationAccuracy() {
      if (os === 'android' || getIosStatus() !== 'granted') {
        throw new Error('cannot_check_location_accuracy');
      }
      return permissions.location === 'precise' ? 'full' : 'reduced';
    },
    async requestNotifications() {
      if (permissions.failsToRequestNotifications) {
        throw new Error('Notifications are not allowed for this application');
      }
      return {
        status: permissions.areNotificationsAllowed ? 'granted' : 'blocked',
      };
    },
    openSettings: async type => void permissions.openedSettings.push(type),
  };

  return Object.assign(permissions, {library, promptIfUndetermined});
}
