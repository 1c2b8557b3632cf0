import fc from 'fast-check';

import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
} from './geodesy';

const GANGNAM = {lat: 37.49799, lon: 127.027912};

test('one degree of latitude is 111,195 m', () => {
  expect(getDistanceM({lat: 37, lon: 127}, {lat: 38, lon: 127})).toBeCloseTo(
    111_195,
    0,
  );
});

test.each([
  [0, {lat: 37.5, lon: 127.027912}],
  [90, {lat: 37.49799, lon: 127.0281}],
  [180, {lat: 37.49, lon: 127.027912}],
  [270, {lat: 37.49799, lon: 127.0277}],
])('the bearing is %d degrees toward %j', (expectedDeg, target) => {
  expect(getBearingDeg(GANGNAM, target)).toBeCloseTo(expectedDeg, 2);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 90, 0],
])(
  'the rotation from %d to %d degrees is %d',
  (fromDeg, toDeg, expectedDeg) => {
    expect(getAngleDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
  },
);

test('offsetCoordinates is the inverse of distance and bearing', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 359}),
      fc.integer({min: 1, max: 5000}),
      (bearingDeg, distanceM) => {
        const target = offsetCoordinates(GANGNAM, bearingDeg, distanceM);
        expect(getDistanceM(GANGNAM, target)).toBeCloseTo(distanceM, 3);
        expect(
          getAngleDifferenceDeg(bearingDeg, getBearingDeg(GANGNAM, target)),
        ).toBeCloseTo(0, 3);
      },
    ),
    {seed: 1},
  );
});
