import {Linking, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  PERMISSIONS,
  type PermissionStatus,
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {LocationAccess, PermissionService} from '../sensors';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

/**
 * A position request fails with POSITION_UNAVAILABLE when the system's location
 * switch is off. When it is on, this one times out after 1 ms.
 */
function isAndroidLocationEnabled(): Promise<boolean> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== PositionError.POSITION_UNAVAILABLE),
      {maximumAge: 0, timeout: 1, showLocationDialog: false},
    );
  });
}

async function getAndroidAccess(
  statuses: Record<string, PermissionStatus>,
  accessWithoutPermission: LocationAccess,
): Promise<LocationAccess> {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return (await isAndroidLocationEnabled()) ? 'granted' : 'services_off';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : accessWithoutPermission;
}

async function getIosAccess(status: PermissionStatus): Promise<LocationAccess> {
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  // In react-native-permissions, `denied` means that the prompt has not been shown.
  if (status === 'denied') {
    return 'undetermined';
  }
  // iOS reports the system's location switch as a refusal. This call tells the two
  // apart, and does not prompt because the status is already determined.
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  return authorization === 'disabled' ? 'services_off' : 'denied';
}

export const permissionService: PermissionService = {
  async checkLocationAccess() {
    return Platform.OS === 'ios'
      ? getIosAccess(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))
      : getAndroidAccess(
          await checkMultiple(ANDROID_PERMISSIONS),
          'undetermined',
        );
  },

  async requestLocationAccess() {
    return Platform.OS === 'ios'
      ? getIosAccess(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))
      : getAndroidAccess(await requestMultiple(ANDROID_PERMISSIONS), 'denied');
  },

  // iOS rejects when it reports an error, and Android without an activity.
  requestNotificationAccess: () =>
    requestNotifications(['alert']).then(
      ({status}) => status === 'granted',
      () => false,
    ),

  openSystemSettings(access) {
    // iOS has no public link to the Location Services screen.
    return Platform.OS === 'android' && access === 'services_off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application');
  },
};
