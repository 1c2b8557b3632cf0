import geohash from 'ngeohash';

import {
  type Coordinates,
  type FacilityCategory,
  NEARBY_RADIUS_M,
  getDistanceM,
} from '@gilnoon/domain';

import {MIN_MOVE_M} from './listOrigin';

/** A cell is about 120 by 150 m in Korea. */
const GEOHASH_PRECISION = 7;

export function getCell({lat, lon}: Coordinates): string {
  return geohash.encode(lat, lon, GEOHASH_PRECISION);
}

export function getCellWithNeighbors(cell: string): string[] {
  return [cell, ...geohash.neighbors(cell)];
}

export function getCacheKey(cell: string, category: FacilityCategory): string {
  return `${cell}:${category}`;
}

/** Returns the circle that contains everything nearby for a walker anywhere in `cell`, or less than one move outside it. */
export function getCellCoverage(cell: string): {
  position: Coordinates;
  radiusM: number;
} {
  const [south, west, north, east] = geohash.decode_bbox(cell);
  const position = {lat: (south + north) / 2, lon: (west + east) / 2};
  const cornerDistanceM = getDistanceM(position, {lat: south, lon: west});
  return {
    position,
    radiusM: Math.ceil(NEARBY_RADIUS_M + cornerDistanceM + MIN_MOVE_M),
  };
}
