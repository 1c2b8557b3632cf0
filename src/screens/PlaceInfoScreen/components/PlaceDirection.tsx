import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ClockDial} from '@/components/ClockDial';
import {useFormatters} from '@/i18n/useFormatters';
import {describeSettledMeasurement} from '@/places/describePlace';
import {useMeasurement} from '@/places/useMeasurement';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import type {Place} from '@gilnoon/domain';

const DIAL_SIZE = 116;

interface PlaceDirectionProps {
  place: Place;
}

/** The dial with the clock hour and distance. Renders nothing without a position. */
export function PlaceDirection({
  place,
}: PlaceDirectionProps): ReactElement | null {
  const {t, i18n} = useTranslation('place');
  const {formatHour, formatDistance} = useFormatters();
  const {textScale, isStacked} = useTextScale();
  const measurement = useMeasurement(place);
  if (!measurement) {
    return null;
  }
  const {hour, distanceM, exitLabel} = measurement;
  return (
    <View
      accessible
      accessibilityLabel={describeSettledMeasurement(i18n, measurement)}
      className={
        isStacked ? 'flex-col-reverse gap-2' : 'flex-row items-center gap-5'
      }>
      <ClockDial hour={hour} size={scaleGraphicSize(DIAL_SIZE, textScale)} />
      <View className="shrink">
        {hour !== null && <AppText variant="title">{formatHour(hour)}</AppText>}
        <AppText variant="title" color="textMuted">
          {formatDistance(distanceM)}
        </AppText>
        {exitLabel !== null && (
          <AppText color="textMuted">{t('toExit', {label: exitLabel})}</AppText>
        )}
      </View>
    </View>
  );
}
