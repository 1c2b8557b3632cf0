import {createI18n} from '@/i18n/createI18n';

import {describeEntrance} from './describePlace';

test.each([
  ['ko', 'main', '건물 북쪽'],
  ['ko', 'subway_exit', '역 북쪽'],
  ['en', 'main', 'North side'],
])('%s: the side of a %s entrance reads "%s"', (language, kind, expected) => {
  const entrance = {kind, side: 'north', description: null};
  expect(describeEntrance(createI18n(language), entrance)).toBe(expected);
});
