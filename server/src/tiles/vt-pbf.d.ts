// @types/vt-pbf describes the tiles of geojson-vt 3.
declare module 'vt-pbf' {
  import type {LegacyTile} from 'geojson-vt';

  export function fromGeojsonVt(
    layers: Record<string, LegacyTile>,
    options: {version: 1 | 2},
  ): Uint8Array;
}
