import {getClockHour} from './clockDirection';

test.each([
  [0, 0, 12],
  [14.9, 0, 12],
  [15, 0, 1],
  [90, 0, 3],
  [0, 90, 9],
  [344.9, 0, 11],
  [345, 0, 12],
  [10, 350, 1],
  [180, 0, 6],
])(
  'bearing %d at heading %d is hour %d',
  (bearingDeg, headingDeg, expectedHour) => {
    expect(getClockHour(bearingDeg, headingDeg)).toBe(expectedHour);
  },
);
