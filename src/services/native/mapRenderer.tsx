import {Camera, Map as MapLibreMap} from '@maplibre/maplibre-react-native';
import type {ReactElement} from 'react';

import type {BaseMapProps, MapRenderer} from '@/map/MapRenderer';

function BaseMap({mapStyle, camera}: BaseMapProps): ReactElement {
  return (
    <MapLibreMap
      mapStyle={mapStyle}
      // The default SurfaceView ignores the rotation and the rounded clip of its ancestors.
      androidView="texture"
      // The map frame shows the OpenStreetMap credit, upright.
      attribution={false}
      logo={false}
      compass={false}
      pointerEvents="none">
      <Camera
        center={[camera.center.lon, camera.center.lat]}
        zoom={camera.zoom}
        duration={0}
      />
    </MapLibreMap>
  );
}

export const mapRenderer: MapRenderer = {
  // Resolves to src/assets/map: Android assets, and a folder reference in the iOS bundle.
  tileUrlTemplate: 'asset://map/tiles/{z}/{x}/{y}.pbf',
  BaseMap,
};
