import {useAtomValue} from 'jotai';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {speechAvailabilityAtom} from '@/atoms/speech';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';

import {Notice} from './Notice';

/** Warns, on screen and through the screen reader, if the speech engine cannot speak. */
export function SpeechNotice(): ReactElement | null {
  const {t} = useTranslation('routeSetup');
  const {
    announcer,
    services: {appState, screenReader},
  } = useAppRuntime();
  const availability = useAtomValue(speechAvailabilityAtom) ?? 'available';
  const warning =
    availability === 'available'
      ? null
      : t(`speechUnavailable.${availability}`);

  // The walker may have installed or removed a voice since the launch, or may leave to do so now.
  useEffect(() => {
    announcer.checkAvailability();
    return appState.watchForeground(isForeground => {
      if (isForeground) {
        announcer.checkAvailability();
      }
    });
  }, [announcer, appState]);

  useEffect(() => {
    if (warning !== null) {
      screenReader.announce(warning);
    }
  }, [screenReader, warning]);

  return warning === null ? null : (
    <Notice isAlert icon={VolumeOff} text={warning} />
  );
}
