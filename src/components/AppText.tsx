import {Children, type ReactElement, type ReactNode, type Ref} from 'react';
import {Platform, Text, type TextProps} from 'react-native';

import {joinHangulSyllables} from '@/i18n/joinHangulSyllables';
import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';
import {type TextVariant, getFontStyle} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import {useThemeColors} from '@/theme/useTheme';

/** Text always wraps, so the props that truncate it are not offered. */
export interface AppTextProps extends Omit<
  TextProps,
  'numberOfLines' | 'ellipsizeMode' | 'onPress'
> {
  variant?: TextVariant;
  color?: ColorToken;
  maxFontSize?: number;
  ref?: Ref<Text>;
}

/** Android has no line-break strategy for Korean words, so the text itself has to forbid breaks inside them. */
function keepWordsWhole(children: ReactNode): ReactNode {
  if (Platform.OS !== 'android') {
    return children;
  }
  return Children.map(children, child =>
    typeof child === 'string' ? joinHangulSyllables(child) : child,
  );
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxFontSize,
  className,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const {textScale} = useTextScale();
  return (
    <Text
      // The screen reader gets the text without word joiners.
      accessibilityLabel={
        Platform.OS === 'android' && typeof children === 'string'
          ? children
          : undefined
      }
      {...textProps}
      // The text scale setting starts from the system's and replaces it.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      textBreakStrategy="simple"
      className={mergeClasses('web:break-keep', className)}
      style={[
        getFontStyle(variant, textScale, maxFontSize),
        {color: colors[color]},
        style,
      ]}>
      {keepWordsWhole(children)}
    </Text>
  );
}
