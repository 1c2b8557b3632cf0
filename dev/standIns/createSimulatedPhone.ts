import {v4 as createUuid} from 'uuid';

import type {BackendApi} from '@/api/BackendApi';
import type {Services} from '@/services/Services';
import type {Language, Route} from '@gilnoon/domain';

import {simulateConnection} from './backend/simulateConnection';
import {type WalkSimulator, createWalkSimulator} from './createWalkSimulator';
import {type EventLog, createEventLog} from './eventLog';
import {
  type PhoneConditions,
  type PhoneState,
  createPhoneState,
} from './phoneState';
import {
  type SimulatedBackgroundSession,
  createSimulatedBackgroundSession,
  createSimulatedSpeech,
} from './simulatedFeedback';
import {
  createSimulatedCompass,
  createSimulatedLocation,
  createSimulatedPermissions,
} from './simulatedSensors';

export interface SimulatedPhoneOptions extends Pick<
  Services,
  'clock' | 'database' | 'keyValueStore' | 'map'
> {
  backend: BackendApi;
  language: Language;
  systemFontScale: number;
  conditions: Partial<PhoneConditions>;
}

export interface SimulatedPhone {
  services: Services;
  state: PhoneState;
  log: EventLog;
  walker: WalkSimulator;
  backgroundSession: SimulatedBackgroundSession;
  /** The route that the backend returned last. */
  getRoute(): Route | null;
  getLocationWatchCount(): number;
  isKeptAwake(): boolean;
}

/** Simulates every device service. The preview and the tests both run the app on it. */
export function createSimulatedPhone({
  backend,
  language,
  systemFontScale,
  conditions,
  ...providedServices
}: SimulatedPhoneOptions): SimulatedPhone {
  const {clock} = providedServices;
  const state = createPhoneState(conditions);
  const log = createEventLog(clock);
  const location = createSimulatedLocation(state, clock);
  const backgroundSession = createSimulatedBackgroundSession(log);
  let route: Route | null = null;
  let wakeLockCount = 0;

  const isConnected = ({backendMode}: PhoneConditions): boolean =>
    backendMode !== 'offline';

  const services: Services = {
    ...providedServices,
    api: simulateConnection(
      backend,
      state,
      clock,
      newRoute => (route = newRoute),
    ),
    appState: {
      isForeground: () => state.get().isForeground,
      watchForeground: onChange =>
        state.watch(({isForeground}) => isForeground, onChange),
    },
    backgroundSession,
    compass: createSimulatedCompass(state, clock),
    createUuid: () => createUuid(),
    device: {language, systemFontScale},
    keepAwake: {
      acquire() {
        wakeLockCount++;
        return () => void wakeLockCount--;
      },
    },
    location,
    network: {
      watchConnectivity(onChange) {
        onChange(isConnected(state.get()));
        return state.watch(isConnected, onChange);
      },
    },
    notifications: {
      showOffRouteAlert: async ({title, body}) =>
        log.record('notification', `${title}: ${body}`),
      cancelOffRouteAlert: async () => {},
    },
    permissions: createSimulatedPermissions(state, log),
    screenReader: {
      isEnabled: () => state.get().isScreenReaderOn,
      announce: text => log.record('screen_reader', text),
      moveFocus: () => {},
    },
    speech: createSimulatedSpeech(state, log, clock, language),
    vibration: {vibrate: pattern => log.record('vibration', pattern)},
  };

  return {
    services,
    state,
    log,
    walker: createWalkSimulator(state, clock),
    backgroundSession,
    getRoute: () => route,
    getLocationWatchCount: location.getWatchCount,
    isKeptAwake: () => wakeLockCount > 0,
  };
}
