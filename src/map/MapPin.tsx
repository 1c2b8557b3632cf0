import type {ReactElement} from 'react';
import Animated from 'react-native-reanimated';

import {type Glyph, Icon} from '@/components/Icon';
import {useThemeColors} from '@/theme/useTheme';

import type {Angle} from './MapRotation';
import type {Point} from './projection';
import {getMarkerBox, useMapLayout} from './useMapLayout';

const GLYPH_SIZE_RATIO = 0.56;

interface MapPinProps {
  point: Point;
  glyph: Glyph;
  isHazard?: boolean;
  angle: Angle;
}

export function MapPin({
  point,
  glyph,
  isHazard = false,
  angle,
}: MapPinProps): ReactElement {
  const colors = useThemeColors();
  const {canvasSize, pinSize} = useMapLayout();
  return (
    <Animated.View
      testID="map-pin"
      style={[
        getMarkerBox(point, pinSize, canvasSize),
        {
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: pinSize / 2,
          borderWidth: 2.5,
          borderColor: isHazard ? colors.onHazard : colors.background,
          backgroundColor: isHazard ? colors.hazard : colors.text,
          transform: [{rotate: angle}],
        },
      ]}>
      <Icon
        glyph={glyph}
        size={Math.round(pinSize * GLYPH_SIZE_RATIO)}
        isScaled={false}
        color={isHazard ? 'onHazard' : 'background'}
      />
    </Animated.View>
  );
}
