import {createStore} from 'jotai/vanilla';

import {
  headingDegAtom,
  isLocationUncertainAtom,
  locationAccessAtom,
  locationFixAtom,
} from '@/atoms/position';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import type {PhoneConditions} from '../../dev/standIns/phoneState';
import {createFakePhone} from '../../test/fakes/createFakePhone';
import {createPositionTracker} from './createPositionTracker';
import {getDeclinationDeg} from './declination';

jest.useFakeTimers();

const WALKING_EAST = {courseDeg: 90, speedMps: 1.2};

async function startTracker(conditions: Partial<PhoneConditions> = {}) {
  jest.clearAllTimers();
  const phone = createFakePhone(conditions);
  const store = createStore();
  store.set(locationAccessAtom, 'granted');
  createPositionTracker({services: phone.services, store});
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...phone,
    store,
    getHeadingDeg: () => store.get(headingDegAtom),
    async hold(changes: Partial<PhoneConditions>, seconds: number) {
      phone.state.update(changes);
      await jest.advanceTimersByTimeAsync(seconds * 1000);
    },
  };
}

describe('declination', () => {
  test.each([2020, 2027, 2040])(
    'is about 9° west in Seoul in %i, also outside the validity of the model',
    year => {
      expect(
        getDeclinationDeg(SAMPLE_POSITIONS.gangnam, Date.UTC(year, 0)),
      ).toBeCloseTo(-9, 0);
    },
  );
});

describe('heading', () => {
  test('is relative to true north', async () => {
    const tracker = await startTracker({headingDeg: 40});
    expect(tracker.getHeadingDeg()).toBe(40);
  });

  test('is smoothed across north, and settles without further readings', async () => {
    const tracker = await startTracker({headingDeg: 350});
    await tracker.hold({headingDeg: 20}, 0.6);
    expect(tracker.getHeadingDeg()).toBe(6);

    await tracker.hold({}, 4);
    expect(tracker.getHeadingDeg()).toBe(20);
  });

  test('follows a turn at once', async () => {
    const tracker = await startTracker();
    await tracker.hold({headingDeg: 90}, 0);
    expect(tracker.getHeadingDeg()).toBe(90);
  });

  test.each([
    [1, 90],
    [0.9, null],
  ])('without a compass, at %f m/s, is %s', async (speedMps, expected) => {
    const tracker = await startTracker({headingDeg: null});
    await tracker.hold({courseDeg: 90, speedMps}, 5);
    expect(tracker.getHeadingDeg()).toBe(expected);
  });

  test('keeps the course through one slow fix', async () => {
    const tracker = await startTracker({headingDeg: null});
    await tracker.hold(WALKING_EAST, 5);
    await tracker.hold({speedMps: 0.7}, 1);
    expect(tracker.getHeadingDeg()).toBe(90);
  });

  test('rejects a compass that has disagreed with a steady course for 5 s', async () => {
    const tracker = await startTracker({headingDeg: 0});
    await tracker.hold(WALKING_EAST, 4 + 4);
    expect(tracker.getHeadingDeg()).toBe(0);

    await tracker.hold({}, 1);
    expect(tracker.getHeadingDeg()).toBe(90);
  });

  test('does not return to a rejected compass when the walker stops', async () => {
    const tracker = await startTracker({headingDeg: 0});
    await tracker.hold(WALKING_EAST, 10);
    await tracker.hold({speedMps: 0, courseDeg: null}, 5);
    expect(tracker.getHeadingDeg()).toBeNull();
  });

  test('accepts the compass once it agrees again', async () => {
    const tracker = await startTracker({headingDeg: 0});
    await tracker.hold(WALKING_EAST, 10);
    await tracker.hold({headingDeg: 100}, 1);
    expect(tracker.getHeadingDeg()).toBe(100);
  });

  test('ignores the compass in the background', async () => {
    const tracker = await startTracker();
    await tracker.hold({isForeground: false}, 0);
    expect(tracker.getHeadingDeg()).toBeNull();
  });
});

describe('location', () => {
  test('is not watched in the background without guidance', async () => {
    const tracker = await startTracker();
    await tracker.hold({isForeground: false}, 0);
    expect(tracker.getLocationWatchCount()).toBe(0);
  });

  test('is uncertain after 10 s without a fix', async () => {
    const tracker = await startTracker();
    await tracker.hold({position: null}, 10);
    expect(tracker.store.get(isLocationUncertainAtom)).toBe(true);
  });

  test('a fix from before a stay in the background is uncertain on return', async () => {
    const tracker = await startTracker();
    await tracker.hold({isForeground: false, position: null}, 60);
    await tracker.hold({isForeground: true}, 0);
    expect(tracker.store.get(isLocationUncertainAtom)).toBe(true);
  });

  test('is forgotten when access is withdrawn', async () => {
    const tracker = await startTracker();
    tracker.store.set(locationAccessAtom, 'denied');
    expect(tracker.store.get(locationFixAtom)).toBeNull();
    expect(tracker.getLocationWatchCount()).toBe(0);
  });
});
