import {createI18n} from '@/i18n/createI18n';

import {describeOpeningHours} from './describeOpeningHours';

test.each([
  ['en', '24/7', 'Open 24 hours'],
  ['en', 'Mo-Su 07:00-22:30', 'Every day 7:00 to 22:30'],
  [
    'en',
    'Mo-Fr 09:00-18:00; Sa,Su,PH off',
    'Monday to Friday 9:00 to 18:00\nSaturday, Sunday, Public holidays closed',
  ],
  [
    'ko',
    'Mo-Fr 09:00-18:30; Su off',
    '월요일부터 금요일까지 9시부터 18시 30분까지\n일요일 휴무',
  ],
  ['ko', '정시(05:00 ~ 24:00)', '정시(5시부터 24시까지)'],
  ['ko', '05:00-익일01:00', '5시부터 다음 날 1시까지'],
  ['en', '05:00-익일01:00', '5:00 to 1:00 the next day'],
  ['en', '09:00~18:00, 평일만', '9:00 to 18:00, weekdays only'],
  ['en', '업무시간', 'Office hours only'],
  ['ko', '영업시작~종료', '영업시간에만 개방'],
  ['ko', 'sunrise-sunset', '일출부터 일몰까지'],
  ['en', 'Summer office hours only', 'Summer office hours only'],
])('%s: %s', (language, openingHours, expected) => {
  expect(describeOpeningHours(createI18n(language), openingHours)).toBe(
    expected,
  );
});
