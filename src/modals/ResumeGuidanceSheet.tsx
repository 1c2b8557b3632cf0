import {atom, useAtomValue} from 'jotai';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {resumablePlanAtom} from '@/atoms/guidance';
import {locationAccessAtom} from '@/atoms/position';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

import {BottomSheet} from './BottomSheet';

/** Guidance needs location access, so the offer waits for it. */
const offeredDestinationAtom = atom(get =>
  get(locationAccessAtom) === 'granted'
    ? get(resumablePlanAtom)?.place.name
    : undefined,
);

/** Offers to continue a walk that the end of the process interrupted. */
export function ResumeGuidanceSheet(): ReactElement | null {
  const {t} = useTranslation('guidance');
  const {announcer, guidance} = useAppRuntime();
  const name = useAtomValue(offeredDestinationAtom);

  useEffect(() => {
    if (name !== undefined) {
      announcer.announce(
        `${t('resumeSheet.body', {name})} ${t('resumeSheet.title')}`,
      );
    }
  }, [announcer, name, t]);

  if (name === undefined) {
    return null;
  }
  return (
    <BottomSheet
      title={t('resumeSheet.title')}
      onClose={guidance.discardStoredPlan}
      primaryAction={
        <Button
          icon={Navigation2}
          label={t('resumeSheet.resume')}
          confirmation={null}
          onPress={guidance.resumeStoredPlan}
        />
      }>
      <AppText color="textMuted">{t('resumeSheet.body', {name})}</AppText>
      <Button
        variant="secondary"
        label={t('resumeSheet.discard')}
        onPress={guidance.discardStoredPlan}
      />
    </BottomSheet>
  );
}
