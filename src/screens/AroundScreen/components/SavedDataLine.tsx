import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {StatusLine} from '@/components/StatusLine';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/runtime/AppRuntimeContext';

const SECONDS_PER_HOUR = 3600;

interface SavedDataLineProps {
  cachedAtMs: number;
}

export function SavedDataLine({cachedAtMs}: SavedDataLineProps): ReactElement {
  const {t} = useTranslation('around');
  const {formatDuration} = useFormatters();
  const ageS = (useServices().clock.now() - cachedAtMs) / 1000;
  const age =
    ageS < SECONDS_PER_HOUR
      ? formatDuration(ageS)
      : t('ageHours', {hours: Math.floor(ageS / SECONDS_PER_HOUR)});
  return <StatusLine icon={CloudOff} text={t('savedDataAge', {age})} />;
}
