import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {AccessiblePressable} from './AccessiblePressable';
import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

interface OptionRowProps {
  title: string;
  /** The visible text, where it is shorter than `title`. */
  text?: string;
  detail?: string;
  icon?: Glyph;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a radio group, as a full-width row. */
export function OptionRow({
  title,
  text = title,
  detail,
  icon,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const {t} = useTranslation();
  const {isStacked} = useTextScale();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <AccessiblePressable
      label={detail ? `${title}, ${detail}` : title}
      confirmation={t('selected', {label: title})}
      onPress={onPress}
      accessibilityRole="radio"
      aria-checked={isSelected}
      minHeight={64}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-card border-2 px-4 py-2',
        isSelected ? 'border-accent bg-accent' : 'border-border',
      )}>
      {icon && !isStacked && <Icon glyph={icon} size={28} color={color} />}
      <View className="flex-1">
        <AppText variant="heading" color={color}>
          {text}
        </AppText>
        {detail ? (
          <AppText color={isSelected ? color : 'textMuted'}>{detail}</AppText>
        ) : null}
      </View>
      {isSelected && !isStacked && <Icon glyph={Check} color={color} />}
    </AccessiblePressable>
  );
}
