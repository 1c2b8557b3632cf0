import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {AppText} from '@/components/AppText';
import {ClockDial} from '@/components/ClockDial';
import {useFormatters} from '@/i18n/useFormatters';
import {useTextScale} from '@/theme/useTextScale';

import type {Measurement} from '../measurement';
import {MeasurementText} from './MeasurementText';

/** The screen width per unit of text scale from which "12 o'clock," fits beside the dial, also inside a card. */
const MIN_WIDTH_PER_SCALE = 156;

interface StackedMeasurementProps {
  measurement: Measurement;
}

/** The lines under a row's name from 200% text. On a narrow screen, the clock hour has a line of its own. */
export function StackedMeasurement({
  measurement,
}: StackedMeasurementProps): ReactElement {
  const {formatHour} = useFormatters();
  const {textScale} = useTextScale();
  const {width} = useWindowDimensions();
  const {exitLabel, hour} = measurement;
  const hasHourLine = hour !== null && width < MIN_WIDTH_PER_SCALE * textScale;
  return (
    <>
      {exitLabel !== null && <AppText color="textMuted">{exitLabel}</AppText>}
      {hasHourLine && <AppText color="textMuted">{formatHour(hour)}</AppText>}
      <View className="flex-row items-center gap-3.5">
        <ClockDial hour={hour} />
        <MeasurementText
          measurement={{
            ...measurement,
            exitLabel: null,
            hour: hasHourLine ? null : hour,
          }}
          className="flex-1"
        />
      </View>
    </>
  );
}
