import initSqlJs from 'sql.js';

import {createBackgroundTimerDouble} from './doubles/backgroundTimer';
import {createCompassDouble} from './doubles/compass';
import {createLocationDouble} from './doubles/location';
import {createNotificationsDouble} from './doubles/notifications';
import {createPermissionsDouble} from './doubles/permissions';
import {createSpeechDouble} from './doubles/speech';
import {createSqliteDouble} from './doubles/sqlite';
import {createSystemDouble} from './doubles/system';
import {createVibrationDouble} from './doubles/vibration';

export const PLATFORMS = ['ios', 'android'];

function createPhone(os, database) {
  const {AppRegistry, DeviceEventEmitter} = require('react-native');
  const emit = (name, payload) => DeviceEventEmitter.emit(name, payload);

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const runHeadlessTask = (name, data) => headlessTasks.get(name)()(data);

  const system = createSystemDouble({emit});
  const permissions = createPermissionsDouble({os});
  const notifications = createNotificationsDouble({
    os,
    emit,
    system,
    runHeadlessTask,
  });
  const hasService = () => notifications.service !== null;
  const location = createLocationDouble({
    os,
    emit,
    system,
    permissions,
    hasService,
  });
  // In the background, iOS suspends an app without a location watch, and Android
  // gives audio focus only to a foreground service.
  const canPlayAudio = () =>
    system.isForeground() ||
    (os === 'ios' ? location.isBackgroundWatchRunning() : hasService());

  return {
    system,
    permissions,
    notifications,
    compass: createCompassDouble({os, emit}),
    location,
    speech: createSpeechDouble({os, emit, canPlayAudio}),
    sqlite: createSqliteDouble({os, database}),
    timer: createBackgroundTimerDouble({emit}),
    vibration: createVibrationDouble({os, system}),
  };
}

/** Replaces the Jest preset's mock of a React Native API with the real one, on `nativeModule`. */
function installCoreApi(name, nativeModule) {
  const directory = `react-native/Libraries/${name}`;
  jest.doMock(`${directory}/Native${name}`, () => ({
    __esModule: true,
    default: nativeModule,
  }));
  jest.dontMock(`${directory}/${name}`);
}

/**
 * Resets the module registry and installs a phone that runs `os`, under fake timers.
 * Load the code under test afterwards, with `require`.
 */
export async function installPhone(os) {
  jest.useRealTimers();
  const {Database} = await initSqlJs();
  jest.useFakeTimers({doNotFake: ['nextTick']});
  jest.resetModules();

  const {NativeModules, Platform} = require('react-native');
  Platform.OS = os;
  Platform.select = choices => choices[os] ?? choices.native ?? choices.default;

  const phone = createPhone(os, new Database());
  installCoreApi('AppState', phone.system.appStateModule);
  installCoreApi('Vibration', phone.vibration.nativeModule);

  // These libraries' own JavaScript runs, on doubles of their native modules.
  Object.assign(NativeModules, {
    CompassHeading: phone.compass.nativeModule,
    NotifeeApiModule: phone.notifications.nativeModule,
    RNBackgroundTimer: phone.timer.nativeModule,
    RNFusedLocation: phone.location.nativeModule,
    SQLite: phone.sqlite.nativeModule,
    TextToSpeech: phone.speech.nativeModule,
  });

  const libraries = {
    ...phone.system.libraries,
    '@maplibre/maplibre-react-native': {Map: 'MapLibreMap', Camera: 'Camera'},
    'react-native-haptic-feedback': phone.vibration.hapticsLibrary,
    'react-native-permissions': phone.permissions.library,
  };
  for (const [name, library] of Object.entries(libraries)) {
    jest.doMock(name, () => library);
  }
  return phone;
}

/** Loads an export of the adapter module with the same name. */
export function loadAdapter(name) {
  return require(`../../src/services/native/${name}`)[name];
}

/** Runs every pending timer, then returns the result of `promise`. */
export async function settlePromise(promise) {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}
