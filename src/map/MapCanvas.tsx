import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import Animated from 'react-native-reanimated';

import {useServices} from '@/runtime/AppRuntimeContext';
import {useThemeColors} from '@/theme/useTheme';

import type {MapCamera} from './MapRenderer';
import type {Angle} from './MapRotation';
import {createMapStyle} from './createMapStyle';
import {useMapLayout} from './useMapLayout';

interface MapCanvasProps extends PropsWithChildren {
  camera: MapCamera;
  angle: Angle;
}

/** The north-up map and its overlays, rotated together on the UI thread: a turn renders no component and no tile. */
export function MapCanvas({
  camera,
  angle,
  children,
}: MapCanvasProps): ReactElement {
  const {BaseMap, tileUrlTemplate} = useServices().map;
  const colors = useThemeColors();
  const {canvasSize} = useMapLayout();
  const mapStyle = useMemo(
    () => createMapStyle(colors, tileUrlTemplate),
    [colors, tileUrlTemplate],
  );
  // A fix at an unchanged position does not render the map.
  const baseMap = useMemo(
    () => <BaseMap mapStyle={mapStyle} camera={camera} />,
    [BaseMap, mapStyle, camera],
  );
  return (
    <Animated.View
      testID="map-canvas"
      style={[
        {position: 'absolute', width: canvasSize, height: canvasSize},
        {transform: [{rotate: angle}]},
      ]}>
      {baseMap}
      {children}
    </Animated.View>
  );
}
