import type {i18n as I18n} from 'i18next';

import type catalog from '@/i18n/en/place';

type Keyword = keyof typeof catalog.hours.keyword;

const TIME = String.raw`\d{1,2}:\d{2}`;
const ENDPOINT = `Mo|Tu|We|Th|Fr|Sa|Su|sunrise|sunset|${TIME}`;
const RANGE_PATTERN = new RegExp(
  String.raw`\b(${ENDPOINT})\s*[-~]\s*(익일\s*)?(${ENDPOINT})\b`,
  'g',
);
const TOKEN_PATTERN = new RegExp(
  String.raw`\b(${ENDPOINT}|PH|off|closed)\b`,
  'g',
);

/**
 * Puts an OpenStreetMap `opening_hours` value, or the most common phrases of the toilet
 * files, into words that read and speak well, one line per rule. Any other text is kept.
 */
export function describeOpeningHours(i18n: I18n, openingHours: string): string {
  function describeToken(token: string): string {
    const [hour, minute] = token.split(':');
    if (minute === undefined) {
      return i18n.t(`place:hours.keyword.${token as Keyword}`);
    }
    return i18n.t(
      minute === '00' ? 'place:hours.wholeHour' : 'place:hours.time',
      {hour: Number(hour), minute},
    );
  }

  return openingHours
    .replace(/24\/7/g, i18n.t('place:hours.always'))
    .replace(/\b(Mo-Su|Su-Sa)\b/g, i18n.t('place:hours.everyDay'))
    .replace(/평일만/g, i18n.t('place:hours.weekdaysOnly'))
    .replace(/^영업시작~종료$/, i18n.t('place:hours.businessHours'))
    .replace(/^업무시간$/, i18n.t('place:hours.officeHours'))
    .replace(RANGE_PATTERN, (_, from: string, nextDay?: string, to?: string) =>
      i18n.t(nextDay ? 'place:hours.overnightRange' : 'place:hours.range', {
        from,
        to,
      }),
    )
    .replace(TOKEN_PATTERN, describeToken)
    .replace(/,\s*/g, ', ')
    .split(';')
    .map(rule => rule.trim())
    .filter(Boolean)
    .join('\n');
}
