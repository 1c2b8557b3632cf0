import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {THEME_COLORS} from '@/theme/colors';
import {THEME_NAMES} from '@gilnoon/domain';

import {createMapStyle} from './createMapStyle';

const TILE_URL_TEMPLATE = 'asset://map/tiles/{z}/{x}/{y}.pbf';

describe.each(THEME_NAMES)('the %s style', theme => {
  const style = createMapStyle(THEME_COLORS[theme], TILE_URL_TEMPLATE);

  test('conforms to the MapLibre style specification', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('refers to no URL but the bundled tiles', () => {
    expect(JSON.stringify(style).match(/\w+:\/\/[^"]*/g)).toEqual([
      TILE_URL_TEMPLATE,
    ]);
  });

  test('has no symbol layer, which would need glyphs or a sprite', () => {
    expect(style.layers.map(layer => layer.type)).not.toContain('symbol');
  });
});
