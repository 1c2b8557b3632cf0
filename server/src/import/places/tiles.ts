import type {Coordinates} from '@gilnoon/domain';

import type {Bounds} from './geometry';

/** Places are built one tile at a time, which bounds memory. */
export const TILE_SIZE_DEG = 0.05;
/** About 180 m: duplicates and buildings across a tile's border are in view. */
const TILE_MARGIN_DEG = 0.002;

export interface Tile {
  row: number;
  column: number;
}

export function getTile({lat, lon}: Coordinates): Tile {
  return {
    row: Math.floor(lat / TILE_SIZE_DEG),
    column: Math.floor(lon / TILE_SIZE_DEG),
  };
}

export function isInTile(position: Coordinates, tile: Tile): boolean {
  const {row, column} = getTile(position);
  return row === tile.row && column === tile.column;
}

export function getPaddedRegion({
  row,
  column,
}: Tile): Coordinates & {bounds: Bounds} {
  const lat = row * TILE_SIZE_DEG;
  const lon = column * TILE_SIZE_DEG;
  const extentDeg = TILE_SIZE_DEG + TILE_MARGIN_DEG;
  return {
    lat,
    lon,
    bounds: [
      lon - TILE_MARGIN_DEG,
      lat - TILE_MARGIN_DEG,
      lon + extentDeg,
      lat + extentDeg,
    ],
  };
}

/** Returns the distinct tiles, south to north. */
export function sortDistinctTiles(tiles: Tile[]): Tile[] {
  const tilesByKey = new Map(
    tiles.map(tile => [`${tile.row}/${tile.column}`, tile]),
  );
  return [...tilesByKey.values()].sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );
}
