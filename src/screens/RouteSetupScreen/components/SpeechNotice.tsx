import VolumeOff from 'lucide-react-native/icons/volume-off';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useSpeechAvailability} from '@/hooks/useSpeechAvailability';
import {useServices} from '@/runtime/AppRuntimeContext';

import {Notice} from './Notice';

/** Warns, on screen and through the screen reader, if the speech engine cannot speak. */
export function SpeechNotice(): ReactElement | null {
  const {t} = useTranslation('settings');
  const {screenReader} = useServices();
  const availability = useSpeechAvailability();
  const warning =
    availability === 'available'
      ? null
      : t(`speechUnavailable.${availability}`);

  useEffect(() => {
    if (warning !== null) {
      screenReader.announce(warning);
    }
  }, [screenReader, warning]);

  return warning === null ? null : (
    <Notice isAlert icon={VolumeOff} text={warning} />
  );
}
