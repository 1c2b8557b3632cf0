import type {Coordinates} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
} from './parseCoordinates';
import {defineCsvFormat, NO_COORDINATES, type SkipReason} from './readCsv';

export interface ToiletRow extends Coordinates {
  /** Free text that names the building or site, often with a floor: "쌈지길(지하1층)". */
  siteName: string;
  address: string | null;
  /** Free text: "상시", "정시(09:00~18:00, 평일만)". */
  openingHours: string | null;
  /** The kind of site: "공원", "지하철", "지하상가". */
  siteType: string | null;
}

export const toiletFormat = defineCsvFormat({
  columns: {
    lat: LATITUDE_HEADERS,
    lon: LONGITUDE_HEADERS,
    siteName: ['화장실명', '건물명', 'name'],
    roadAddress: ['도로명주소', '소재지도로명주소'],
    lotAddress: ['지번주소', '소재지지번주소'],
    openingHours: ['개방시간'],
    openingHoursDetail: ['개방시간상세'],
    toiletType: ['유형', '구분명'],
    siteType: ['소재지 용도'],
  },
  coordinateColumns: [['lat', 'lon']],
  requiredColumns: ['siteName'],
  parseRow(cells): ToiletRow | SkipReason {
    const position = parseCoordinates(cells.lat, cells.lon);
    if (!position) {
      return NO_COORDINATES;
    }
    const isClosed =
      /폐쇄|철거/.test(cells.siteName) ||
      /^(폐쇄|미개방)/.test(cells.openingHours);
    if (isClosed || cells.toiletType.includes('임시')) {
      return 'marked as closed or temporary';
    }
    return {
      ...position,
      siteName: cells.siteName,
      address: cells.roadAddress || cells.lotAddress || null,
      openingHours: cells.openingHoursDetail || cells.openingHours || null,
      siteType: cells.siteType || null,
    };
  },
});
