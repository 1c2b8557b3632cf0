import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MeasurementText} from '@/places/components/MeasurementText';
import {describeSettledMeasurement, joinPhrases} from '@/places/describePlace';
import {useMeasurement} from '@/places/useMeasurement';
import type {ReverseResult} from '@gilnoon/domain';

interface StreetHeadingProps {
  street: NonNullable<ReverseResult['street']>;
}

export function StreetHeading({street}: StreetHeadingProps): ReactElement {
  const {t, i18n} = useTranslation('around');
  const measurement = useMeasurement(street);
  const title = t('whereAmI.street', {street: street.name});
  return (
    <View
      accessible
      accessibilityLabel={joinPhrases([
        title,
        describeSettledMeasurement(i18n, measurement),
      ])}>
      <AppText variant="heading">{title}</AppText>
      {measurement && <MeasurementText measurement={measurement} />}
    </View>
  );
}
