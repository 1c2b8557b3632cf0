import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ClockDial} from '@/components/ClockDial';
import {useFormatters} from '@/i18n/useFormatters';
import {describeSettledMeasurement} from '@/places/describePlace';
import {useMeasurement} from '@/places/useMeasurement';
import {mergeClasses} from '@/theme/mergeClasses';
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
  const {isLargeText} = useTextScale();
  const measurement = useMeasurement(place);
  if (!measurement) {
    return null;
  }
  const {hour, distanceM, exitLabel} = measurement;
  const hourElement = hour !== null && (
    <AppText variant="title">{formatHour(hour)}</AppText>
  );
  const exitElement = exitLabel !== null && (
    <AppText color="textMuted">{t('toExit', {label: exitLabel})}</AppText>
  );
  // With large text, only the distance fits beside the dial.
  return (
    <View
      accessible
      accessibilityLabel={describeSettledMeasurement(i18n, measurement)}>
      {isLargeText && hourElement}
      <View
        className={mergeClasses(
          'flex-row items-center',
          isLargeText ? 'flex-wrap gap-x-3' : 'gap-5',
        )}>
        <ClockDial hour={hour} size={DIAL_SIZE} />
        <View className="shrink">
          {!isLargeText && hourElement}
          <AppText variant="title" color="textMuted">
            {formatDistance(distanceM)}
          </AppText>
          {!isLargeText && exitElement}
        </View>
      </View>
      {isLargeText && exitElement}
    </View>
  );
}
