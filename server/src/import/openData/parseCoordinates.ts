import type {Coordinates} from '@gilnoon/domain';

/** Excludes the placeholders of real files: 0, swapped columns and projected coordinates. */
const SOUTH_KOREA = {minLat: 33, maxLat: 39, minLon: 124, maxLon: 132};

export const LATITUDE_HEADERS = [
  '위도',
  'WGS84위도',
  'Y좌표',
  'lat',
  'latitude',
];
export const LONGITUDE_HEADERS = [
  '경도',
  'WGS84경도',
  'X좌표',
  'lon',
  'lng',
  'longitude',
];

/** Returns null unless the cells are WGS 84 degrees of a position in South Korea. */
export function parseCoordinates(
  latCell: string,
  lonCell: string,
): Coordinates | null {
  const lat = parseDecimal(latCell);
  const lon = parseDecimal(lonCell);
  const isInSouthKorea =
    lat >= SOUTH_KOREA.minLat &&
    lat <= SOUTH_KOREA.maxLat &&
    lon >= SOUTH_KOREA.minLon &&
    lon <= SOUTH_KOREA.maxLon;
  return isInSouthKorea ? {lat, lon} : null;
}

/** Returns the vertices of a WKT POINT or LINESTRING, or null unless every vertex is usable. */
export function parseWktVertices(cell: string): Coordinates[] | null {
  const vertexList = /^(?:POINT|LINESTRING)\s*\((.+)\)$/i.exec(cell)?.[1];
  const vertices = vertexList?.split(',').map(vertex => {
    const [lon = '', lat = ''] = vertex.trim().split(/\s+/);
    return parseCoordinates(lat, lon);
  });
  return vertices?.every(vertex => vertex !== null) ? vertices : null;
}

/** Accepts full-width digits and a decimal comma. */
function parseDecimal(cell: string): number {
  return Number(cell.normalize('NFKC').replace(',', '.'));
}
