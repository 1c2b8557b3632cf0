import type {Coordinates} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
} from './parseCoordinates';
import {defineCsvFormat, NO_COORDINATES, type SkipReason} from './readCsv';

/** Each row is the position of one device, on a pole at the end of a crosswalk. */
export const audibleSignalFormat = defineCsvFormat({
  columns: {lat: LATITUDE_HEADERS, lon: LONGITUDE_HEADERS},
  coordinateColumns: [['lat', 'lon']],
  parseRow(cells): Coordinates | SkipReason {
    return parseCoordinates(cells.lat, cells.lon) ?? NO_COORDINATES;
  },
});
