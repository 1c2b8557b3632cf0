import {atom, createStore} from 'jotai/vanilla';

import type {SpeechAvailability} from '@/services/feedback';
import type {Unsubscribe} from '@/services/platform';
import type {LocationAccess} from '@/services/sensors';
import type {Coordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../sampleMap';

export type BackendMode = 'normal' | 'slow' | 'offline' | 'refusing';

/** The conditions that the simulated devices report to the app. */
export interface PhoneConditions {
  /** `null` delivers no fixes. */
  position: Coordinates | null;
  accuracyM: number;
  /** Clockwise from true north. `null` delivers no compass events. */
  headingDeg: number | null;
  /** Course over ground; `null` while standing. */
  courseDeg: number | null;
  speedMps: number;
  locationAccess: LocationAccess;
  /** What `locationAccess` becomes when the app prompts while it is `undetermined`. */
  permissionAnswer: LocationAccess;
  isForeground: boolean;
  isScreenReaderOn: boolean;
  speechAvailability: SpeechAvailability;
  backendMode: BackendMode;
}

const DEFAULT_CONDITIONS: PhoneConditions = {
  position: SAMPLE_POSITIONS.gangnam,
  accuracyM: 5,
  headingDeg: 0,
  courseDeg: null,
  speedMps: 0,
  locationAccess: 'granted',
  permissionAnswer: 'granted',
  isForeground: true,
  isScreenReaderOn: false,
  speechAvailability: 'available',
  backendMode: 'normal',
};

export interface PhoneState {
  get(): PhoneConditions;
  update(changes: Partial<PhoneConditions>): void;
  /** Calls `onChange` whenever the result of `select` changes. */
  watch<Value>(
    select: (conditions: PhoneConditions) => Value,
    onChange: (value: Value) => void,
  ): Unsubscribe;
}

export function createPhoneState(
  initialConditions: Partial<PhoneConditions>,
): PhoneState {
  const store = createStore();
  const conditionsAtom = atom({...DEFAULT_CONDITIONS, ...initialConditions});
  return {
    get: () => store.get(conditionsAtom),
    update: changes =>
      store.set(conditionsAtom, conditions => ({...conditions, ...changes})),
    watch(select, onChange) {
      const valueAtom = atom(get => select(get(conditionsAtom)));
      return store.sub(valueAtom, () => onChange(store.get(valueAtom)));
    },
  };
}
