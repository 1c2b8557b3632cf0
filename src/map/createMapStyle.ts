import type {
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type {ThemeColors} from '@/theme/colors';
import {MAP_TILES, type MapRoadClass} from '@gilnoon/domain';

import {MAX_ZOOM} from './projection';

const SOURCE_ID = 'streets';

/** Line widths in points at the minimum and the maximum zoom. At the maximum they are close to true scale. */
const ROAD_WIDTHS: Record<MapRoadClass, [number, number]> = {
  path: [0.5, 3],
  alley: [0.5, 4],
  street: [0.3, 10],
  secondary: [0.8, 22],
  major: [1.5, 36],
};

function createRoadLayer(
  roadClass: string,
  [minWidth, maxWidth]: [number, number],
  color: string,
): LineLayerSpecification {
  return {
    id: `road-${roadClass}`,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': MAP_TILES.roadLayer,
    filter: ['==', ['get', 'class'], roadClass],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        MAP_TILES.minZoom,
        minWidth,
        MAX_ZOOM,
        maxWidth,
      ],
    },
  };
}

/** Buildings and roads only. The style has no label, so it needs no glyphs or sprites and the map can rotate as a whole. */
export function createMapStyle(
  colors: ThemeColors,
  tileUrlTemplate: string,
): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [tileUrlTemplate],
        minzoom: MAP_TILES.minZoom,
        maxzoom: MAP_TILES.maxZoom,
      },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: {'background-color': colors.background},
      },
      {
        id: 'building',
        type: 'fill',
        source: SOURCE_ID,
        'source-layer': MAP_TILES.buildingLayer,
        paint: {'fill-color': colors.mapBuilding},
      },
      ...Object.entries(ROAD_WIDTHS).map(([roadClass, widths]) =>
        createRoadLayer(roadClass, widths, colors.mapRoad),
      ),
    ],
  };
}
