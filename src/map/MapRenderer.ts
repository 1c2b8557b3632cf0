import type {StyleSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {ComponentType} from 'react';

import type {Coordinates} from '@gilnoon/domain';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
  /** The compass direction that is up on the screen. */
  bearingDeg: number;
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  camera: MapCamera;
}

export interface MapRenderer {
  /** Contains `{z}`, `{x}` and `{y}`. */
  tileUrlTemplate: string;
  /** Contains `{fontstack}` and `{range}`. */
  glyphUrlTemplate: string;
  /** Draws a non-interactive map that fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
