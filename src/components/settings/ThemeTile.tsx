import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSetting} from '@/hooks/useSetting';
import {THEME_COLORS} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {ThemeName} from '@gilnoon/domain';

import {AccessiblePressable} from '../AccessiblePressable';
import {AppText} from '../AppText';

const MAX_SAMPLE_FONT_SIZE = 44;

interface ThemeTileProps {
  themeName: ThemeName;
}

/** A sample of one theme. Its height is constant, so that the text size buttons under it stay under the finger. */
export function ThemeTile({themeName}: ThemeTileProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {isLargeText} = useTextScale();
  const [selectedTheme, selectTheme] = useSetting('theme');
  const isSelected = themeName === selectedTheme;
  const {background, text} = THEME_COLORS[themeName];
  const label = t(`theme.${themeName}.label`);
  return (
    <AccessiblePressable
      label={label}
      confirmation={t('common:selected', {label})}
      onPress={() => selectTheme(themeName)}
      accessibilityRole="radio"
      aria-checked={isSelected}
      minHeight={100}
      className={mergeClasses(
        'flex-1 items-center rounded-card',
        isSelected ? 'border-4 border-accent' : 'border-2 border-border p-0.5',
      )}
      style={{backgroundColor: background}}>
      <AppText
        variant="title"
        maxFontSize={MAX_SAMPLE_FONT_SIZE}
        style={{color: text}}>
        {t('theme.sample')}
      </AppText>
      <View className="min-h-7 flex-row items-center gap-0.5">
        {isSelected && (
          <Check size={isLargeText ? 28 : 18} color={text} strokeWidth={3} />
        )}
        {!isLargeText && (
          <AppText variant="caption" style={{color: text}}>
            {t(`theme.${themeName}.text`)}
          </AppText>
        )}
      </View>
    </AccessiblePressable>
  );
}
