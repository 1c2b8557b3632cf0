import {useAtom} from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {arrivalMessageAtom} from '@/atoms/guidance';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';

import {DismissibleCard} from './DismissibleCard';

/** The message was composed for speech, with spaces at which a line could break inside "2 o'clock". */
function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

export function ArrivalCard(): ReactElement | null {
  const {t} = useTranslation('around');
  const announcer = useAnnouncer();
  const [message, setMessage] = useAtom(arrivalMessageAtom);
  if (message === null) {
    return null;
  }
  return (
    <DismissibleCard
      headingElement={
        <StatusLine icon={Flag} text={t('arrival.heading')} color="success" />
      }
      dismissLabel={t('arrival.dismiss')}
      onDismiss={() => setMessage(null)}>
      <AppText>{joinNumbersToUnits(message)}</AppText>
      <Button
        icon={Volume2}
        label={t('arrival.repeatLabel')}
        text={t('arrival.repeat')}
        confirmation={null}
        onPress={() => announcer.announce(message)}
        className="mb-2 mt-3"
      />
    </DismissibleCard>
  );
}
