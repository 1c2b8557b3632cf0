import {roundSpokenDistanceM} from './spokenDistance';

test.each([
  [0, 5],
  [2, 5],
  [42, 40],
  [42.5, 45],
  [97, 95],
  [98, 100],
  [104, 100],
  [105, 110],
  [2846, 2850],
])('%d m is spoken as %d m', (distanceM, expectedM) => {
  expect(roundSpokenDistanceM(distanceM)).toBe(expectedM);
});
