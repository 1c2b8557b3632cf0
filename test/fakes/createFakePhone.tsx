import {View} from 'react-native';

import type {BackendApi} from '@/api/BackendApi';
import type {MapRenderer} from '@/map/MapRenderer';
import type {KeyValueStore, SqlDatabase} from '@/services/persistence';
import type {Language} from '@gilnoon/domain';

import {createSampleBackend} from '../../dev/standIns/backend/createSampleBackend';
import {
  type SimulatedPhone,
  createSimulatedPhone,
} from '../../dev/standIns/createSimulatedPhone';
import type {PhoneConditions} from '../../dev/standIns/phoneState';
import {createMemoryKeyValueStore} from '../../dev/standIns/simulatedStorage';
import {createFakeDatabase} from './createFakeDatabase';
import {globalClock} from './globalClock';

export interface FakePhoneOptions extends Partial<PhoneConditions> {
  language?: Language;
  systemFontScale?: number;
  /** Replaces methods of the sample backend. */
  backend?: Partial<BackendApi>;
  database?: SqlDatabase;
  keyValueStore?: KeyValueStore;
}

const fakeMapRenderer: MapRenderer = {
  tileUrlTemplate: 'test://{z}/{x}/{y}',
  BaseMap: () => <View testID="base-map" />,
};

/** The simulated phone with the defaults of a test: English, empty storage and the sample backend. */
export function createFakePhone({
  language = 'en',
  systemFontScale = 1,
  backend,
  database = createFakeDatabase(),
  keyValueStore = createMemoryKeyValueStore(),
  ...conditions
}: FakePhoneOptions = {}): SimulatedPhone {
  return createSimulatedPhone({
    backend: {...createSampleBackend(language), ...backend},
    clock: globalClock,
    conditions,
    database,
    keyValueStore,
    language,
    map: fakeMapRenderer,
    systemFontScale,
  });
}
