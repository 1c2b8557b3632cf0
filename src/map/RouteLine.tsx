import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

import type {Point} from './projection';
import {useMapLayout} from './useMapLayout';

const WIDTH_IN_PINS = 0.19;
const CASING_WIDTH_IN_PINS = 0.34;

/** A casing in the background color separates the line from the roads. */
export function RouteLine({points}: {points: Point[]}): ReactElement {
  const colors = useThemeColors();
  const {canvasSize, pinSize} = useMapLayout();
  const line = {
    points: points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={canvasSize}
        height={canvasSize}
        viewBox={`${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`}>
        <Polyline
          {...line}
          stroke={colors.background}
          strokeWidth={pinSize * CASING_WIDTH_IN_PINS}
        />
        <Polyline
          {...line}
          stroke={colors.accent}
          strokeWidth={pinSize * WIDTH_IN_PINS}
        />
      </Svg>
    </View>
  );
}
