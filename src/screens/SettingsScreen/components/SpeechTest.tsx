import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {StatusLine} from '@/components/StatusLine';
import {useSpeechAvailability} from '@/hooks/useSpeechAvailability';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';

export function SpeechTest(): ReactElement {
  const {t} = useTranslation('settings');
  const announcer = useAnnouncer();
  const availability = useSpeechAvailability();

  if (availability !== 'available') {
    return (
      <StatusLine
        icon={VolumeX}
        color="danger"
        text={t(`speechUnavailable.${availability}`)}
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
