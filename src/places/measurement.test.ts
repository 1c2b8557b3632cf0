import {createStore} from 'jotai/vanilla';

import {headingDegAtom, locationFixAtom} from '@/atoms/position';
import {offsetCoordinates} from '@gilnoon/domain';

import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {listOriginAtom} from './listOrigin';
import {selectNearbyPlaces} from './measurePlace';
import {createMeasurementAtom} from './measurement';

const START = {lat: 37.5, lon: 127.03};
const NORTH_POINT = offsetCoordinates(START, 0, 80);
const STATION = getSamplePlace('Gangnam Station');

let store;

function moveNorth(distanceM: number, accuracyM = 5) {
  store.set(locationFixAtom, {
    ...offsetCoordinates(START, 0, distanceM),
    accuracyM,
  });
}

/** Returns a getter for the value of `observedAtom`, which stays mounted. */
function observeAtom(observedAtom) {
  store.sub(observedAtom, () => {});
  return () => store.get(observedAtom);
}

beforeEach(() => {
  store = createStore();
  store.set(headingDegAtom, 0);
  moveNorth(0);
});

describe('the list origin', () => {
  test.each([
    [14, 5, false],
    [16, 5, true],
    [40, 60, false],
    [101, Infinity, true],
  ])(
    'after %i m at accuracy %d m: moved is %s',
    (distanceM, accuracyM, expected) => {
      const getOrigin = observeAtom(listOriginAtom);
      const previousOrigin = getOrigin();
      moveNorth(distanceM, accuracyM);
      expect(getOrigin() !== previousOrigin).toBe(expected);
    },
  );

  test('moves to the latest fix on a refresh', () => {
    const getOrigin = observeAtom(listOriginAtom);
    moveNorth(5);
    store.set(listOriginAtom);
    expect(getOrigin()).toEqual(offsetCoordinates(START, 0, 5));
  });
});

describe('a measurement', () => {
  test('follows a small move, while the distance for labels holds', () => {
    const getMeasurement = observeAtom(createMeasurementAtom(NORTH_POINT));
    moveNorth(10);
    expect(getMeasurement()).toMatchObject({
      distanceM: 70,
      settledDistanceM: 80,
    });
  });

  test('updates the distance for labels after a real move', () => {
    const getMeasurement = observeAtom(createMeasurementAtom(NORTH_POINT));
    moveNorth(20);
    expect(getMeasurement().settledDistanceM).toBe(60);
  });

  test('holds its hour while the heading sways across a boundary', () => {
    const getMeasurement = observeAtom(createMeasurementAtom(NORTH_POINT));
    store.set(headingDegAtom, 18);
    expect(getMeasurement().hour).toBe(12);
  });

  test('has a distance but no hour without a heading', () => {
    store.set(headingDegAtom, null);
    expect(store.get(createMeasurementAtom(NORTH_POINT))).toMatchObject({
      hour: null,
      distanceM: 80,
    });
  });
});

describe('a station', () => {
  const exit = {...STATION.entrances[0], ...NORTH_POINT, label: 'Exit 9'};
  const station = {
    ...STATION,
    lat: 37.6,
    entrances: [...STATION.entrances, exit],
  };

  test('is measured by its nearest exit', () => {
    expect(store.get(createMeasurementAtom(station))).toMatchObject({
      exitLabel: 'Exit 9',
      hour: 12,
      distanceM: 80,
    });
  });

  test('is nearby when an exit is', () => {
    expect(selectNearbyPlaces([station], START, 100)).toEqual([station]);
  });
});
