import type {LocalizedText} from '@gilnoon/domain';

import {toSearchKey} from '../../text/searchKey';
import type {ToiletRow} from '../openData/toilets';
import {
  createPlace,
  createPositionId,
  type ImportedPlace,
} from './ImportedPlace';
import {parseAddress} from './address';
import {
  FLOOR_TEXT,
  parseFloor,
  UNDERGROUND_MALL_NAME,
  UNDERGROUND_WORD,
} from './floor';
import {CATEGORY_KEYWORDS} from './keywords';
import {localizeName} from './placeNames';

export const UNNAMED_TOILET: LocalizedText = {ko: '화장실', en: 'Toilet'};
/** Lower than the site that it is named after. */
export const TOILET_PROMINENCE = -1;

const TOILET_WORD = /(민간 ?)?(공중|개방|공공)? ?화장실/g;
/** "시청(1)역" is 시청역 on line 1. */
const LINE_INSIDE_STATION_NAME = /\((\d)\)역/;

/** "6~19" and "09-18시". */
const BARE_HOUR_RANGE = /(?<![\d:])(\d{1,2})시? ?[~-] ?(\d{1,2})(?:시|$)/g;

export function toOpenDataToilet(row: ToiletRow): ImportedPlace {
  const siteName = toSiteName(row.siteName);
  const floor = parseFloor(row.siteName);
  const address = parseAddress(row.address ?? '');
  const isInUndergroundMall = UNDERGROUND_MALL_NAME.test(
    `${row.siteName} ${row.siteType}`,
  );
  return createPlace({
    // Toilets on several floors of a building share a position.
    id: `${createPositionId('toilet', row)}${floor === null ? '' : `,${floor}`}`,
    source: 'open_data',
    category: 'toilet',
    lat: row.lat,
    lon: row.lon,
    name: siteName ? localizeName(`${siteName} 화장실`) : UNNAMED_TOILET,
    baseNameKey: toSearchKey(siteName),
    keywords: CATEGORY_KEYWORDS.toilet,
    prominence: TOILET_PROMINENCE,
    address,
    floor,
    isUnderground:
      floor === null
        ? isInUndergroundMall ||
          UNDERGROUND_WORD.test(row.siteName) ||
          address?.isUnderground === true
        : floor < 0,
    openingHours: toOpeningHours(row.openingHours ?? ''),
  });
}

/** Removes the floor, the word for toilet and company marks: "㈜초동주유소 화장실(1층)" is "초동주유소". */
function toSiteName(text: string): string {
  return text
    .replace(LINE_INSIDE_STATION_NAME, '역($1호선)')
    .replace(/\([^()]*층[^()]*(\)|$)/g, ' ')
    .replace(new RegExp(FLOOR_TEXT, 'gi'), ' ')
    .replace(TOILET_WORD, ' ')
    .replace(/㈜|\(주\)|주식회사|\( *\)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=\))/g, '')
    .replace(/^[ ,]+|( 내)?[ ,]*$/g, '');
}

/** Writes "always" in OSM syntax and removes the filing label 정시 ("fixed hours"), which alone says nothing. */
function toOpeningHours(text: string): string | null {
  if (
    /^(상시|종일|24시간|00(:00)? ?[~-] ?24(:00)?) ?(개방)? ?(\(?(연중 ?(개방|무휴)|24시간)\)?)?$/.test(
      text,
    )
  ) {
    return '24/7';
  }
  const hours = text
    .replace(/^정시 ?(개방)? ?/, '')
    .replace(/^\(([^()]*)\)?$/, '$1');
  // A duration ("9시간") does not say when, and shifted columns put other words here.
  if (
    /^\d+시간$/.test(hours) ||
    !/\d|시간|영업|운영|개방/.test(hours) ||
    /화장실$/.test(hours)
  ) {
    return null;
  }
  return hours.replace(BARE_HOUR_RANGE, '$1:00-$2:00');
}
