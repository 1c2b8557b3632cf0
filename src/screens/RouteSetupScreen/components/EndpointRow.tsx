import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';
import {joinPhrases} from '@/places/describePlace';
import {useTextScale} from '@/theme/useTextScale';

interface EndpointRowProps {
  icon: Glyph;
  caption: string;
  /** Follows `caption` on its line. */
  detail?: string;
  /** `null` while nothing is chosen. */
  value: string | null;
  /** Names the control, such as "Change start". */
  actionLabel: string;
  onPress(): void;
}

export function EndpointRow({
  icon,
  caption,
  detail,
  value,
  actionLabel,
  onPress,
}: EndpointRowProps): ReactElement {
  const {t} = useTranslation('routeSetup');
  const {isLargeText, isStacked} = useTextScale();
  const captionText = (
    <AppText variant="caption" color="textMuted" className="shrink grow">
      {detail && !isStacked ? `${caption} · ${detail}` : caption}
    </AppText>
  );
  const chevron = <Icon glyph={ChevronRight} color="accent" />;
  return (
    <AccessiblePressable
      label={joinPhrases([caption, value, detail ?? null, actionLabel])}
      confirmation={actionLabel}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1.5">
      {!isLargeText && <Icon glyph={icon} size={28} />}
      <View className="flex-1">
        <View className="flex-row items-center">
          {captionText}
          {isStacked && chevron}
        </View>
        <AppText
          variant="heading"
          color={value === null ? 'textMuted' : 'text'}>
          {value ?? t('notChosen')}
        </AppText>
        {detail && isStacked ? (
          <AppText color="textMuted">{detail}</AppText>
        ) : null}
      </View>
      {isLargeText && !isStacked && chevron}
      {!isLargeText && (
        <AppText variant="label" color="accent">
          {t(value === null ? 'choose' : 'change')}
        </AppText>
      )}
    </AccessiblePressable>
  );
}
