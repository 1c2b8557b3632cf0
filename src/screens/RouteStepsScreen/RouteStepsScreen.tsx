import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BackHeader} from '@/components/BackHeader';
import {Button} from '@/components/Button';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import type {RootScreenProps} from '@/navigation/routes';

import {StepRow} from './StepRow';
import {describeStep} from './describeStep';
import {useReadAloud} from './useReadAloud';

/** The steps of a planned route. Each direction is relative to the previous leg, not to the heading. */
export function RouteStepsScreen({
  route: {params},
}: RootScreenProps<'RouteSteps'>): ReactElement {
  const {t, i18n} = useTranslation('routeSetup');
  const {steps} = params.route;
  const spokenSteps = useMemo(
    () => steps.map(step => describeStep(i18n, step)),
    [i18n, steps],
  );
  const {isReading, toggleReading} = useReadAloud(spokenSteps);

  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={
          <Button
            icon={isReading ? Square : Volume2}
            label={t(isReading ? 'steps.stopReading' : 'steps.readAloud')}
            confirmation={isReading ? t('steps.stopped') : null}
            onPress={toggleReading}
          />
        }>
        <BackHeader title={t('steps.title')} />
        <View>
          {steps.map(step => (
            <StepRow key={step.index} step={step} />
          ))}
        </View>
      </ScrollLayout>
    </ScreenFrame>
  );
}
