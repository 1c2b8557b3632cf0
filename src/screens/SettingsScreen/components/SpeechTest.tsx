import {useAtomValue} from 'jotai';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {speechAvailabilityAtom} from '@/atoms/speech';
import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';

export function SpeechTest(): ReactElement {
  const {t} = useTranslation('settings');
  const announcer = useAnnouncer();
  const availability = useAtomValue(speechAvailabilityAtom);

  if (availability === 'no_engine' || availability === 'no_voice') {
    return (
      <StatusLine
        icon={VolumeX}
        color="danger"
        text={t(`speechTest.${availability}`)}
      />
    );
  }
  return (
    <Button
      variant="pill"
      icon={Volume2}
      label={t('speechTest.label')}
      confirmation={null}
      onPress={() => announcer.announce(t('speechTest.phrase'))}
      className="self-start"
    />
  );
}
