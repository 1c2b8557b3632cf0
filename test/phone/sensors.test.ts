import {
  PLATFORMS,
  installPhone,
  loadAdapter,
  settlePromise,
} from './installPhone';

const COORDS = {latitude: 37.5, longitude: 127};

describe.each(PLATFORMS)('on %s', os => {
  let phone;
  beforeEach(async () => {
    phone = await installPhone(os);
  });

  describe('location', () => {
    function watchLocation() {
      const onFix = jest.fn();
      const onError = jest.fn();
      const stop = loadAdapter('locationService').watchLocation(onFix, onError);
      return {onFix, onError, stop};
    }

    test('asks for every fix, once a second, at the best accuracy', () => {
      watchLocation();
      expect(phone.location.watchOptions).toMatchObject({
        accuracy: {android: 'high', ios: 'bestForNavigation'},
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
      });
    });

    test('keeps a course and a speed of 0', () => {
      const {onFix} = watchLocation();
      phone.location.deliverFix({...COORDS, accuracy: 5, heading: 0, speed: 0});
      expect(onFix).toHaveBeenCalledWith({
        lat: 37.5,
        lon: 127,
        accuracyM: 5,
        courseDeg: 0,
        speedMps: 0,
        timestampMs: Date.now(),
      });
    });

    test('reports negative values as unknown', () => {
      const {onFix} = watchLocation();
      phone.location.deliverFix(COORDS);
      expect(onFix.mock.calls[0][0]).toMatchObject({
        accuracyM: Infinity,
        courseDeg: null,
        speedMps: null,
      });
    });

    test('reports a revoked permission as an error', async () => {
      phone.permissions.location = 'refused';
      const {onError} = watchLocation();
      await jest.runAllTimersAsync();
      expect(onError).toHaveBeenCalledWith(
        new Error('Location error 1: Location permission denied'),
      );
    });

    test('stops the native watch', () => {
      watchLocation().stop();
      expect(phone.location.watchOptions).toBeNull();
    });

    test('keeps a new watch when an old one is stopped again', () => {
      const {stop} = watchLocation();
      stop();
      watchLocation();
      stop();
      expect(phone.location.watchOptions).not.toBeNull();
    });
  });

  describe('compass', () => {
    function watchHeading() {
      const onHeading = jest.fn();
      const stop = loadAdapter('compassService').watchHeading(onHeading);
      return {onHeading, stop};
    }

    test('reports valid headings only', () => {
      const {onHeading} = watchHeading();
      phone.compass.deliverHeading(0);
      phone.compass.deliverHeading(90, -1);
      expect(onHeading.mock.calls).toEqual([[0]]);
    });

    test('stops the sensor', () => {
      watchHeading().stop();
      expect(phone.compass.isRunning).toBe(false);
    });

    test('restarts at once after a stop', async () => {
      watchHeading().stop();
      const {onHeading} = watchHeading();
      await jest.runAllTimersAsync();
      phone.compass.deliverHeading(45);
      expect(onHeading.mock.calls).toEqual([[45]]);
    });

    test('reports nothing when the sensor fails to start', async () => {
      phone.compass.failsToStart = true;
      const {onHeading} = watchHeading();
      await jest.runAllTimersAsync();
      phone.compass.deliverHeading(45);
      expect(onHeading).not.toHaveBeenCalled();
    });
  });

  describe('permissions', () => {
    function callService(method, ...args) {
      return settlePromise(loadAdapter('permissionService')[method](...args));
    }

    test.each([
      [null, 'undetermined'],
      ['precise', 'granted'],
      ['approximate', 'approximate'],
      ['refused', os === 'ios' ? 'denied' : 'undetermined'],
    ])('checks %s as %s, without a prompt', async (location, expected) => {
      phone.permissions.location = location;
      expect(await callService('checkLocationAccess')).toBe(expected);
      expect(phone.permissions.promptCount).toBe(0);
    });

    test.each([
      ['precise', 'granted'],
      ['approximate', 'approximate'],
      ['refused', 'denied'],
    ])('reports the answer %s as %s', async (locationAnswer, expected) => {
      Object.assign(phone.permissions, {location: null, locationAnswer});
      expect(await callService('requestLocationAccess')).toBe(expected);
    });

    test('reports a permanent refusal as denied', async () => {
      phone.permissions.location = 'refused';
      expect(await callService('requestLocationAccess')).toBe('denied');
    });

    test('reports the location switch, without a dialog', async () => {
      phone.permissions.isLocationSwitchOn = false;
      expect(await callService('checkLocationAccess')).toBe('services_off');
      expect(phone.location.dialogCount).toBe(0);
    });

    test.each([true, false])('reports notification access %s', async value => {
      phone.permissions.areNotificationsAllowed = value;
      expect(await callService('requestNotificationAccess')).toBe(value);
    });

    test('reports a failed notification request as a refusal', async () => {
      phone.permissions.failsToRequestNotifications = true;
      expect(await callService('requestNotificationAccess')).toBe(false);
    });

    test("opens the app's settings after a refusal", async () => {
      await callService('openSystemSettings', 'denied');
      expect(phone.permissions.openedSettings).toEqual(['application']);
    });
  });
});

test('on android, opens the location settings when the switch is off', async () => {
  await installPhone('android');
  await loadAdapter('permissionService').openSystemSettings('services_off');
  expect(require('react-native').Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
