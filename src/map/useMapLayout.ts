import {useMemo} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';

import {SCREEN_MARGIN} from '@/theme/spacing';
import {useTextScale} from '@/theme/useTextScale';

import type {Point, Size} from './projection';

const WINDOW_HEIGHT_RATIO = 0.225;
const MIN_HEIGHT = 156;
const PIN_SIZE = 38;

export interface MapLayout extends Size {
  /** The side of the rotating square, which covers the frame at every angle. */
  canvasSize: number;
  pinSize: number;
}

/** The map and its pins grow by half between 100% and 300% text. */
export function useMapLayout(): MapLayout {
  const window = useWindowDimensions();
  const {textScale} = useTextScale();
  return useMemo(() => {
    const growth = 1 + (textScale - 1) / 4;
    const width = window.width - 2 * SCREEN_MARGIN;
    const height = Math.round(
      Math.max(MIN_HEIGHT, window.height * WINDOW_HEIGHT_RATIO) * growth,
    );
    return {
      width,
      height,
      canvasSize: Math.ceil(Math.hypot(width, height)),
      pinSize: Math.round(PIN_SIZE * growth),
    };
  }, [window.width, window.height, textScale]);
}

/** Returns the style of a square of side `size` that is centered on `point` in the canvas. */
export function getMarkerBox(
  point: Point,
  size: number,
  canvasSize: number,
): ViewStyle {
  const centeredOffset = (canvasSize - size) / 2;
  return {
    position: 'absolute',
    left: centeredOffset + point.x,
    top: centeredOffset + point.y,
    width: size,
    height: size,
  };
}
