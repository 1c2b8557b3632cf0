import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

import type {Point} from './projection';
import {useMapLayout} from './useMapLayout';

const WIDTH_IN_PINS = 0.19;

/** The route, with a ring at its start. A casing in the background color separates it from the roads. */
export function RouteLine({points}: {points: Point[]}): ReactElement {
  const colors = useThemeColors();
  const {canvasSize, pinSize} = useMapLayout();
  const lineWidth = pinSize * WIDTH_IN_PINS;
  const line = {
    points: points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const start = {cx: points[0].x, cy: points[0].y, fill: colors.background};
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={canvasSize}
        height={canvasSize}
        viewBox={`${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`}>
        <Polyline
          {...line}
          stroke={colors.background}
          strokeWidth={lineWidth * 1.8}
        />
        <Circle {...start} r={lineWidth * 2.3} />
        <Polyline {...line} stroke={colors.accent} strokeWidth={lineWidth} />
        <Circle
          {...start}
          r={lineWidth * 1.5}
          stroke={colors.accent}
          strokeWidth={lineWidth * 0.8}
        />
      </Svg>
    </View>
  );
}
