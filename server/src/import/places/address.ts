import type {LocalizedText} from '@gilnoon/domain';

import {parseRoadAddress} from '../../text/roadAddress';
import {romanize} from '../../text/romanize';
import {toSearchKey} from '../../text/searchKey';
import {toEnglishStreetName} from '../../text/toEnglishName';
import type {OsmTags} from '../osm/OsmElement';
import {cleanText} from './placeNames';

export interface PlaceAddress {
  /** With the district: "강남구 테헤란로 152". */
  text: LocalizedText;
  /** Without it. */
  shortText: LocalizedText;
  /** The search key of the street and number. */
  key: string;
  isUnderground: boolean;
}

const LOT_ADDRESS =
  /([가-힣][가-힣\d]*[동리가]) ?((?:산 ?)?\d+(?:-\d+)?)(?![\d-]|[동층호가])/;
const DISTRICTS = [/(?:^| )([가-힣]+[구군]) /, /(?:^| )([가-힣]+시) /];

export function readAddress(tags: OsmTags): PlaceAddress | null {
  if (!(
    'addr:housenumber' in tags ||
    'addr:street' in tags ||
    'addr:full' in tags
  )) {
    return null;
  }
  const parts = [
    'addr:city',
    'addr:district',
    'addr:street',
    'addr:housenumber',
  ].map(key => tags[key]);
  return parseAddress(parts.join(' ')) ?? parseAddress(tags['addr:full'] ?? '');
}

/** Reads a road-name or lot-number address and drops the floor, the unit and other remarks. */
export function parseAddress(freeText: string): PlaceAddress | null {
  const text = cleanText(freeText);
  const roadAddress = parseRoadAddress(text);
  const [, neighborhood, lotNumber] =
    (!roadAddress && LOT_ADDRESS.exec(text)) || [];
  const street = roadAddress?.street ?? neighborhood;
  const number = roadAddress?.number ?? lotNumber;
  if (!street) {
    return null;
  }
  const englishStreet = roadAddress
    ? toEnglishStreetName(street)
    : romanizeDivision(street);
  const shortText = {
    ko: `${street} ${number}`,
    en: `${number.replace('지하', 'B').replace(/산 ?/, 'San ')} ${englishStreet}`,
  };
  const district = DISTRICTS.map(pattern => pattern.exec(text)?.[1]).find(
    Boolean,
  );
  return {
    text: district
      ? {
          ko: `${district} ${shortText.ko}`,
          en: `${shortText.en}, ${romanizeDivision(district)}`,
        }
      : shortText,
    shortText,
    key: toSearchKey(shortText.ko),
    isUnderground: number.startsWith('지하'),
  };
}

/** "강남구" is "Gangnam-gu" and "서울특별시" is "Seoul". */
function romanizeDivision(name: string): string {
  const romanized = romanize(
    name
      .replace(/(특별자치|특별|광역)시$/, '')
      .replace(/(?<=.)(\d*)([시군구동리가])$/, (_, number, unit) =>
        number ? ` ${number}-${unit}` : `-${unit}`,
      ),
  );
  return romanized[0].toUpperCase() + romanized.slice(1);
}
