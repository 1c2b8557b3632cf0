import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '@/i18n/useFormatters';
import {useTextScale} from '@/theme/useTextScale';

import {AppText} from '../AppText';
import {ClockDial} from '../ClockDial';

const SAMPLE_HOUR = 2;
const SAMPLE_DISTANCE_M = 40;

/** Shows how a place reads with the current settings. */
export function TextPreview(): ReactElement {
  const {t} = useTranslation('settings');
  const {formatHour, formatDistance} = useFormatters();
  const {isStacked} = useTextScale();
  return (
    <View
      accessible
      className="flex-row items-center gap-3.5 rounded-card bg-surface px-4 py-3">
      {!isStacked && <ClockDial hour={SAMPLE_HOUR} />}
      <View className="shrink">
        <AppText variant="heading">{t('preview')}</AppText>
        <AppText color="textMuted">{`${formatHour(SAMPLE_HOUR)}, ${formatDistance(SAMPLE_DISTANCE_M)}`}</AppText>
      </View>
    </View>
  );
}
