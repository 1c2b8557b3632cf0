import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {getFontStyle} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import {useThemeColors, useThemeName} from '@/theme/useTheme';

import {MIN_CONTROL_SIZE} from './AccessiblePressable';

/** There is no `value` or `maxLength`: writing to the native field during Hangul composition splits or repeats the syllable. */
interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'onFocus' | 'onBlur' | 'style'
> {
  /** What the screen reader says. */
  label: string;
  isInvalid?: boolean;
  leadingElement?: ReactNode;
  trailingElement?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isInvalid = false,
  leadingElement,
  trailingElement,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const {fontFamily, fontSize} = getFontStyle(
    'heading',
    useTextScale().textScale,
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-card border-[3px] border-border bg-surface pl-4',
        !trailingElement && 'pr-4',
        isFocused && 'border-accent',
        isInvalid && 'border-danger',
      )}>
      {leadingElement}
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        allowFontScaling={false}
        keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-w-0 flex-1 px-0 py-3"
        style={{
          fontFamily,
          fontSize,
          color: colors.text,
          minHeight: MIN_CONTROL_SIZE,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {trailingElement}
    </View>
  );
}
