import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ClockDial} from '@/components/ClockDial';
import {MeasurementText} from '@/places/components/MeasurementText';
import {describeMeasurement} from '@/places/describePlace';
import {useMeasurement} from '@/places/useMeasurement';
import type {Coordinates} from '@gilnoon/domain';

/** The live clock hour and distance of a destination that is too close for a route. */
export function DestinationPointer({
  target,
}: {
  target: Coordinates;
}): ReactElement | null {
  const {i18n} = useTranslation();
  const measurement = useMeasurement(target);
  return (
    measurement && (
      <View
        accessible
        accessibilityLabel={describeMeasurement(i18n, measurement)}
        className="flex-row flex-wrap items-center gap-3.5 rounded-card bg-surface p-4">
        <ClockDial hour={measurement.hour} />
        <MeasurementText
          measurement={measurement}
          variant="heading"
          color="text"
          className="shrink"
        />
      </View>
    )
  );
}
