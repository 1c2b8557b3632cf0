import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';
import {Stairs} from '@/components/icons';
import {MeasurementText} from '@/places/components/MeasurementText';
import {
  describeEntrance,
  describeSettledMeasurement,
  describeStepAccess,
  joinPhrases,
} from '@/places/describePlace';
import {useMeasurement} from '@/places/useMeasurement';
import type {Entrance} from '@gilnoon/domain';

interface EntranceCardProps {
  entrance: Entrance;
  /** Adds a button that starts a route at this entrance. */
  onStart?(): void;
}

export function EntranceCard({
  entrance,
  onStart,
}: EntranceCardProps): ReactElement {
  const {t, i18n} = useTranslation('place');
  const measurement = useMeasurement(entrance);
  const description = describeEntrance(i18n, entrance);
  const stepAccess = describeStepAccess(i18n, entrance);
  const stepAccessAppearance = match(entrance.stepFree)
    .with(true, () => ({icon: CircleCheck, color: 'success'}) as const)
    .with(false, () => ({icon: Stairs, color: 'hazardText'}) as const)
    .with(null, () => ({icon: CircleQuestionMark, color: 'textMuted'}) as const)
    .exhaustive();
  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View
        accessible
        accessibilityLabel={joinPhrases([
          entrance.label,
          describeSettledMeasurement(i18n, measurement),
          description,
          stepAccess,
        ])}
        className="gap-0.5">
        <AppText variant="heading">{entrance.label}</AppText>
        {measurement && <MeasurementText measurement={measurement} />}
        {description !== '' && (
          <AppText color="textMuted">{description}</AppText>
        )}
        <StatusLine {...stepAccessAppearance} text={stepAccess} />
      </View>
      {onStart && (
        <Button
          variant="pill"
          icon={Flag}
          label={t('startAtExit', {label: entrance.label})}
          onPress={onStart}
        />
      )}
    </View>
  );
}
