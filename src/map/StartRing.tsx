import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Point} from './projection';
import {getMarkerBox, useMapLayout} from './useMapLayout';

const SIZE_IN_PINS = 0.84;

export function StartRing({point}: {point: Point}): ReactElement {
  const {canvasSize, pinSize} = useMapLayout();
  const size = pinSize * SIZE_IN_PINS;
  return (
    <View
      className="rounded-full bg-background p-0.5"
      style={getMarkerBox(point, size, canvasSize)}>
      <View
        className="flex-1 rounded-full border-accent"
        style={{borderWidth: size / 5}}
      />
    </View>
  );
}
