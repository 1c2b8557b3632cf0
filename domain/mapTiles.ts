/** The schema of the bundled vector tiles, shared by the tile writer and the map style. */
export const MAP_TILES = {
  minZoom: 10,
  maxZoom: 15,
  buildingLayer: 'building',
  roadLayer: 'road',
} as const;

/** The `class` property of a feature in the road layer. */
export type MapRoadClass = 'major' | 'secondary' | 'street' | 'alley' | 'path';
