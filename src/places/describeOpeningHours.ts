import type {i18n as I18n} from 'i18next';

import type catalog from '@/i18n/en/place';

type Keyword = keyof typeof catalog.hours.keyword;

const TIME = String.raw`\d{1,2}:\d{2}`;
const ENDPOINT = `Mo|Tu|We|Th|Fr|Sa|Su|sunrise|sunset|${TIME}`;
const RANGE_PATTERN = new RegExp(
  String.raw`\b(${ENDPOINT})\s*[-~]\s*(${ENDPOINT})\b`,
  'g',
);
const TOKEN_PATTERN = new RegExp(
  String.raw`\b(${ENDPOINT}|PH|off|closed)\b`,
  'g',
);

/**
 * Puts an OpenStreetMap `opening_hours` value into words that read and speak well,
 * one line per rule. Anything else in it, such as an open-data file's free text, is kept.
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
    .replace(RANGE_PATTERN, (_, from: string, to: string) =>
      i18n.t('place:hours.range', {from, to}),
    )
    .replace(TOKEN_PATTERN, describeToken)
    .replace(/,\s*/g, ', ')
    .split(';')
    .map(rule => rule.trim())
    .filter(Boolean)
    .join('\n');
}
