import {atom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {headingDegAtom} from '@/atoms/position';
import {useThemeColors} from '@/theme/useTheme';

import {useMapLayout} from './useMapLayout';

const ARROW = 'M50 17L74 77L50 64L26 77Z';
const SIZE_IN_PINS = 2.4;

const hasHeadingAtom = atom(get => get(headingDegAtom) !== null);

/** The walker. The arrow always points up, because the map turns under it; without a heading it is a dot. */
export function HeadingArrow(): ReactElement {
  const colors = useThemeColors();
  const size = useMapLayout().pinSize * SIZE_IN_PINS;
  const hasHeading = useAtomValue(hasHeadingAtom);
  const paint = {
    fill: colors.accent,
    stroke: colors.background,
    strokeWidth: 4,
  };
  return (
    <View testID={hasHeading ? 'map-heading-arrow' : 'map-position-dot'}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {hasHeading ? (
          <Path d={ARROW} strokeLinejoin="round" {...paint} />
        ) : (
          <Circle cx={50} cy={50} r={19} {...paint} />
        )}
      </Svg>
    </View>
  );
}
