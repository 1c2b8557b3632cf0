import 'react-native-get-random-values';

import {v4 as createUuid} from 'uuid';

import {createBackendApi} from '@/api/createBackendApi';

import type {Services} from '../Services';
import {appStateService} from './appStateService';
import {clock} from './clock';
import {compassService} from './compassService';
import {createBackgroundSession} from './createBackgroundSession';
import {createKeepAwakeService} from './createKeepAwakeService';
import {createKeyValueStore} from './createKeyValueStore';
import {createNetworkService} from './createNetworkService';
import {createNotificationService} from './createNotificationService';
import {createScreenReaderService} from './createScreenReaderService';
import {createSpeechEngine} from './createSpeechEngine';
import {createSqlDatabase} from './createSqlDatabase';
import {createVibrationService} from './createVibrationService';
import {getApiUrl} from './getApiUrl';
import {getDeviceInfo} from './getDeviceInfo';
import {locationService} from './locationService';
import {mapRenderer} from './mapRenderer';
import {permissionService} from './permissionService';

/** Call it once per process, before the root component is registered. */
export function createNativeServices(): Services {
  const device = getDeviceInfo();
  return {
    api: createBackendApi({
      baseUrl: getApiUrl(),
      language: device.language,
      clock,
    }),
    appState: appStateService,
    backgroundSession: createBackgroundSession(),
    clock,
    compass: compassService,
    createUuid,
    database: createSqlDatabase(),
    device,
    keepAwake: createKeepAwakeService(),
    keyValueStore: createKeyValueStore(),
    location: locationService,
    map: mapRenderer,
    network: createNetworkService(),
    notifications: createNotificationService(),
    permissions: permissionService,
    screenReader: createScreenReaderService(),
    speech: createSpeechEngine(),
    vibration: createVibrationService(),
  };
}
