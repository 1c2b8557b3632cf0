import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {speechAvailabilityAtom} from '@/atoms/speech';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import type {SpeechAvailability} from '@/services/feedback';

/** Checks on mount and on each return to the foreground, because the walker can leave to install a voice. */
export function useSpeechAvailability(): SpeechAvailability {
  const {announcer, services} = useAppRuntime();
  useEffect(() => {
    announcer.checkAvailability();
    return services.appState.watchForeground(isForeground => {
      if (isForeground) {
        announcer.checkAvailability();
      }
    });
  }, [announcer, services]);
  return useAtomValue(speechAvailabilityAtom) ?? 'available';
}
