import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** The app icon: an eye whose pupil points to 12 o'clock. It keeps its colors in every theme. */
export function Logo(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={96} height={96} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill="#0A46A6" />
        <Path d="M8 48Q48 0 88 48Q48 96 8 48Z" fill="#FFFFFF" />
        <Circle cx={48} cy={48} r={19} fill="#04142B" />
        <Path d="M48 35L57 59L48 54L39 59Z" fill="#FFD60A" />
      </Svg>
    </View>
  );
}
