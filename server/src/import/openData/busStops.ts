import type {Coordinates} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
} from './parseCoordinates';
import {defineCsvFormat, NO_COORDINATES, type SkipReason} from './readCsv';

export interface BusStopRow extends Coordinates {
  name: string;
  /** The number on the stop's sign. */
  stopNumber: string | null;
  isInRoadMedian: boolean;
  /** A timing point of the bus information system, where nobody can board. */
  isVirtual: boolean;
}

export const busStopFormat = defineCsvFormat({
  columns: {
    lat: LATITUDE_HEADERS,
    lon: LONGITUDE_HEADERS,
    name: ['정류소명', '정류장명', 'name'],
    stopNumber: ['ARS_ID', '모바일단축번호', '정류소번호'],
    stopType: ['정류소 타입', '정류소 유형'],
  },
  coordinateColumns: [['lat', 'lon']],
  requiredColumns: ['name'],
  parseRow(cells): BusStopRow | SkipReason {
    const position = parseCoordinates(cells.lat, cells.lon);
    if (!position) {
      return NO_COORDINATES;
    }
    if (!cells.name) {
      return 'without a name';
    }
    return {
      ...position,
      name: cells.name,
      stopNumber: cells.stopNumber || null,
      isInRoadMedian: cells.stopType.includes('중앙'),
      isVirtual: cells.stopType.includes('가상'),
    };
  },
});
