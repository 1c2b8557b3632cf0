import type {ReactElement} from 'react';

import {AppText, type AppTextProps} from '@/components/AppText';
import {useFormatters} from '@/i18n/useFormatters';

import {joinPhrases} from '../describePlace';
import type {Measurement} from '../measurement';

interface MeasurementTextProps extends AppTextProps {
  measurement: Measurement;
}

/** "3 o'clock, 40 m" */
export function MeasurementText({
  measurement: {exitLabel, hour, distanceM},
  ...textProps
}: MeasurementTextProps): ReactElement {
  const {formatHour, formatDistance} = useFormatters();
  return (
    <AppText color="textMuted" {...textProps}>
      {joinPhrases([
        exitLabel,
        hour !== null && formatHour(hour),
        formatDistance(distanceM),
      ])}
    </AppText>
  );
}
