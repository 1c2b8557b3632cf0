import type {StyleSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {ComponentType} from 'react';

import type {Coordinates} from '@gilnoon/domain';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface BaseMapProps {
  mapStyle: StyleSpecification;
  camera: MapCamera;
}

/** Draws the vector tiles. The app draws the route and the pins on top, and rotates the whole. */
export interface MapRenderer {
  /** Contains `{z}`, `{x}` and `{y}`. */
  tileUrlTemplate: string;
  /** A north-up, non-interactive map that fills its parent. It must render correctly under a rotation transform. */
  BaseMap: ComponentType<BaseMapProps>;
}
