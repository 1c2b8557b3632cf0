import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import type {TabParamList} from './routes';

const TAB_GLYPHS: Record<keyof TabParamList, Glyph> = {
  Around: Compass,
  Search,
  Saved: Bookmark,
  Settings,
};

interface BottomTabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

export function BottomTab({
  name,
  isSelected,
  onPress,
}: BottomTabProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useTextScale();
  const label = t(`tabs.${name}`);
  return (
    <AccessiblePressable
      label={label}
      onPress={onPress}
      // iOS has no trait for `tab`: VoiceOver would not say that it can be pressed.
      accessibilityRole={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      className="flex-1 items-center gap-0.5 pb-1 pt-2">
      <View
        className={mergeClasses(
          'items-center justify-center rounded-[28px]',
          isLargeText ? 'h-14 w-20' : 'h-9 w-[66px]',
          isSelected ? 'bg-accent' : 'bg-background',
        )}>
        <Icon
          glyph={TAB_GLYPHS[name]}
          size={isLargeText ? 40 : 26}
          isScaled={false}
          color={isSelected ? 'onAccent' : 'textMuted'}
        />
      </View>
      {!isLargeText && (
        <AppText variant="caption" color={isSelected ? 'text' : 'textMuted'}>
          {label}
        </AppText>
      )}
    </AccessiblePressable>
  );
}
