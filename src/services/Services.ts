import type {BackendApi} from '@/api/BackendApi';
import type {MapRenderer} from '@/map/MapRenderer';

import type {
  BackgroundSessionService,
  NotificationService,
  ScreenReaderService,
  SpeechEngine,
  VibrationService,
} from './feedback';
import type {KeyValueStore, SqlDatabase} from './persistence';
import type {
  AppStateService,
  Clock,
  DeviceInfo,
  KeepAwakeService,
  NetworkService,
} from './platform';
import type {
  CompassService,
  LocationService,
  PermissionService,
} from './sensors';

/** Everything that the app needs from the device and the network. An entry point passes it to `<App>`. */
export interface Services {
  api: BackendApi;
  appState: AppStateService;
  backgroundSession: BackgroundSessionService;
  clock: Clock;
  compass: CompassService;
  createUuid(): string;
  database: SqlDatabase;
  device: DeviceInfo;
  keepAwake: KeepAwakeService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  map: MapRenderer;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  screenReader: ScreenReaderService;
  speech: SpeechEngine;
  vibration: VibrationService;
}
