import {createFormatters} from './createFormatters';
import {createI18n} from './createI18n';

const english = createFormatters(createI18n('en').t);
const korean = createFormatters(createI18n('ko').t);

test.each([
  [1, '5\u00A0m'],
  [42, '40\u00A0m'],
  [414, '410\u00A0m'],
  [996, '1\u00A0km'],
  [2840, '2.8\u00A0km'],
])('formatDistance writes %d m as %s', (distanceM, expectedText) => {
  expect(english.formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  [0, '1분'],
  [100, '2분'],
  [3900, '1시간 5분'],
])('formatDuration writes %d s as %s', (durationS, expectedText) => {
  expect(korean.formatDuration(durationS)).toBe(expectedText);
});
