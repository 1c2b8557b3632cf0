import type {Coordinates} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
  parseWktVertices,
} from './parseCoordinates';
import {defineCsvFormat, NO_COORDINATES, type SkipReason} from './readCsv';

export interface CrosswalkRow {
  /** The axis from curb to curb, or a single point on the crosswalk. */
  vertices: Coordinates[];
  hasSignal: boolean | null;
  hasAudibleSignal: boolean | null;
  hasTactilePaving: boolean | null;
}

const FLAG_VALUES = new Map([
  ['Y', true],
  ['유', true],
  ['있음', true],
  ['N', false],
  ['무', false],
  ['없음', false],
]);

function parseFlag(cell: string): boolean | null {
  return FLAG_VALUES.get(cell.toUpperCase()) ?? null;
}

/** Reads Seoul's pedestrian network file (an axis per LINK row) and the national standard file (a point per row). */
export const crosswalkFormat = defineCsvFormat({
  columns: {
    rowType: ['노드링크 유형', 'node_type'],
    axis: ['링크 WKT', 'lnkg_wkt'],
    lat: LATITUDE_HEADERS,
    lon: LONGITUDE_HEADERS,
    hasSignal: ['보행자신호등유무'],
    hasAudibleSignal: ['음향신호기설치여부'],
    hasTactilePaving: ['점자블록유무'],
  },
  coordinateColumns: [['axis'], ['lat', 'lon']],
  parseRow(cells): CrosswalkRow | SkipReason {
    if (cells.rowType === 'NODE') {
      return 'NODE rows, which repeat the ends of LINK rows';
    }
    const point = parseCoordinates(cells.lat, cells.lon);
    const vertices = parseWktVertices(cells.axis) ?? (point && [point]);
    if (!vertices) {
      return NO_COORDINATES;
    }
    return {
      vertices,
      hasSignal: parseFlag(cells.hasSignal),
      hasAudibleSignal: parseFlag(cells.hasAudibleSignal),
      hasTactilePaving: parseFlag(cells.hasTactilePaving),
    };
  },
});
