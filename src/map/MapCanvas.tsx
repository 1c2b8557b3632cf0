import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {useServices} from '@/runtime/AppRuntimeContext';
import {useThemeColors} from '@/theme/useTheme';

import type {MapCamera} from './MapRenderer';
import {createMapStyle} from './createMapStyle';
import {useMapLayout} from './useMapLayout';

interface MapCanvasProps extends PropsWithChildren {
  camera: MapCamera;
  /** The compass direction that is up on the screen. */
  upBearingDeg: SharedValue<number>;
}

/** The north-up map and its overlays, rotated together on the UI thread: a turn renders no component and no tile. */
export function MapCanvas({
  camera,
  upBearingDeg,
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
  const rotationStyle = useAnimatedStyle(
    () => ({transform: [{rotate: `${-upBearingDeg.value}deg`}]}),
    [upBearingDeg],
  );
  return (
    <Animated.View
      testID="map-canvas"
      style={[
        {position: 'absolute', width: canvasSize, height: canvasSize},
        rotationStyle,
      ]}>
      {baseMap}
      {children}
    </Animated.View>
  );
}
