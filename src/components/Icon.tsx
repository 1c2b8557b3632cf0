import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '@/theme/colors';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import {useThemeColors} from '@/theme/useTheme';

interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** An icon from `lucide-react-native/icons/*` or from `./icons`. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  /** At text scale 1. */
  size?: number;
  /** False keeps `size` at every text scale. */
  isScaled?: boolean;
  color?: ColorToken;
}

/** A decorative icon, hidden from the screen reader. */
export function Icon({
  glyph: GlyphComponent,
  size = 24,
  isScaled = true,
  color = 'text',
}: IconProps): ReactElement {
  const colors = useThemeColors();
  const {textScale} = useTextScale();
  return (
    <View aria-hidden>
      <GlyphComponent
        size={isScaled ? scaleGraphicSize(size, textScale) : size}
        color={colors[color]}
        strokeWidth={2.3}
      />
    </View>
  );
}
