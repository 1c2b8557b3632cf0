import {SETTING_RANGES} from '@gilnoon/domain';

import {getAdjacentValue} from './getAdjacentValue';

test('steps through the speech rates without rounding errors', () => {
  const rates = [0.5];
  while (rates.length < 16) {
    rates.push(getAdjacentValue(rates.at(-1)!, 1, SETTING_RANGES.speechRate));
  }

  expect(rates).toEqual([
    0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5, 1.6, 1.7, 1.8, 1.9, 2,
  ]);
});

test('moves a system text scale between two steps to the nearer step in each direction', () => {
  expect(getAdjacentValue(1.3, 1, SETTING_RANGES.textScale)).toBe(1.5);
  expect(getAdjacentValue(1.3, -1, SETTING_RANGES.textScale)).toBe(1.25);
});

test('stays within the range', () => {
  expect(getAdjacentValue(40, 1, SETTING_RANGES.offRouteM)).toBe(40);
  expect(getAdjacentValue(15, -1, SETTING_RANGES.offRouteM)).toBe(15);
});
