import {pointToTile} from '@mapbox/tilebelt';

import {
  type Coordinates,
  MAP_TILES,
  NEARBY_RADIUS_M,
  offsetCoordinates,
  SERVICE_AREAS,
} from '@gilnoon/domain';

interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Returns the bounding box of each active service area, grown by `marginM` on every side. */
function getAreaBounds(marginM: number): Bounds[] {
  const diagonalM = marginM * Math.SQRT2;
  return SERVICE_AREAS.filter(area => area.active).map(({polygon}) => {
    const lats = polygon.map(({lat}) => lat);
    const lons = polygon.map(({lon}) => lon);
    const southWest = {lat: Math.min(...lats), lon: Math.min(...lons)};
    const northEast = {lat: Math.max(...lats), lon: Math.max(...lons)};
    return {
      southWest: offsetCoordinates(southWest, 225, diagonalM),
      northEast: offsetCoordinates(northEast, 45, diagonalM),
    };
  });
}

/** A walker on the boundary of an area still sees every listed facility on the map. */
const COVERED_BOUNDS = getAreaBounds(NEARBY_RADIUS_M);

/** Wider than `COVERED_BOUNDS`, so that a way that leaves them keeps its next node. */
const RETAINED_BOUNDS = getAreaBounds(2 * NEARBY_RADIUS_M);

export function isInCoverage({lat, lon}: Coordinates): boolean {
  return RETAINED_BOUNDS.some(
    ({southWest, northEast}) =>
      lat >= southWest.lat &&
      lat <= northEast.lat &&
      lon >= southWest.lon &&
      lon <= northEast.lon,
  );
}

/** Returns each tile, at every zoom, that a service area touches. */
export function listCoveredTiles(): TileAddress[] {
  const tilesByKey = new Map<string, TileAddress>();
  for (const {southWest, northEast} of COVERED_BOUNDS) {
    for (let z: number = MAP_TILES.minZoom; z <= MAP_TILES.maxZoom; z++) {
      const [minX, maxY] = pointToTile(southWest.lon, southWest.lat, z);
      const [maxX, minY] = pointToTile(northEast.lon, northEast.lat, z);
      for (let x = minX; x <= maxX; x++) {
        for (let y = minY; y <= maxY; y++) {
          tilesByKey.set(`${z}/${x}/${y}`, {z, x, y});
        }
      }
    }
  }
  return [...tilesByKey.values()];
}
