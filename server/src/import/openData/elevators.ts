import type {Coordinates} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
  parseWktVertices,
} from './parseCoordinates';
import {defineCsvFormat, NO_COORDINATES, type SkipReason} from './readCsv';

/** A street-level elevator of a subway station. */
export interface ElevatorRow extends Coordinates {
  stationName: string | null;
}

export const elevatorFormat = defineCsvFormat({
  columns: {
    wkt: ['노드 WKT', 'node_wkt', 'wkt'],
    lat: LATITUDE_HEADERS,
    lon: LONGITUDE_HEADERS,
    stationName: ['지하철역명', '역명', 'sbwy_stn_nm', 'station'],
  },
  coordinateColumns: [['wkt'], ['lat', 'lon']],
  parseRow(cells): ElevatorRow | SkipReason {
    const position =
      parseWktVertices(cells.wkt)?.[0] ??
      parseCoordinates(cells.lat, cells.lon);
    return position
      ? {...position, stationName: cells.stationName || null}
      : NO_COORDINATES;
  },
});
