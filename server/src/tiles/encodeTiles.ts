import type {Feature} from 'geojson';
import GeoJSONVT from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';

import {MAP_TILES} from '@gilnoon/domain';

import type {MapFeatures} from './collectMapFeatures';
import {listCoveredTiles, type TileAddress} from './tileCoverage';

/** Below this zoom a building or an alley is a few pixels wide, and only adds noise. */
const DETAIL_MIN_ZOOM = 14;

/** In tile units, of 4096 a side. At the maximum zoom it is 30 m: more than half the widest road. */
const TILE_BUFFER = 128;

export interface EncodedTile extends TileAddress {
  /** Uncompressed, because MapLibre Native does not inflate an asset. */
  data: Uint8Array;
}

function indexFeatures(features: Feature[]): GeoJSONVT {
  return new GeoJSONVT(
    {type: 'FeatureCollection', features},
    {maxZoom: MAP_TILES.maxZoom, buffer: TILE_BUFFER},
  );
}

/** Yields each covered tile that has a feature, in Mapbox Vector Tile format. */
export function* encodeTiles({
  buildings,
  roads,
}: MapFeatures): Generator<EncodedTile> {
  const detailLayers = {
    [MAP_TILES.buildingLayer]: indexFeatures(buildings),
    [MAP_TILES.roadLayer]: indexFeatures(roads),
  };
  const overviewLayers = {
    [MAP_TILES.roadLayer]: indexFeatures(
      roads.filter(road => !['alley', 'path'].includes(road.properties.class)),
    ),
  };
  for (const {z, x, y} of listCoveredTiles()) {
    const layers = Object.entries(
      z >= DETAIL_MIN_ZOOM ? detailLayers : overviewLayers,
    ).flatMap(([name, index]) => {
      const tile = index.getTile(z, x, y);
      return tile?.features.length ? [[name, tile] as const] : [];
    });
    if (layers.length > 0) {
      const data = fromGeojsonVt(Object.fromEntries(layers), {version: 2});
      yield {z, x, y, data};
    }
  }
}
