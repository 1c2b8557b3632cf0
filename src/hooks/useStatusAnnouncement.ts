import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';

/** Returns a function that speaks a text, unless it is empty, the screen is hidden or the app is in the background. */
export function useAnnounceIfVisible(): (text: string | null) => void {
  const {announcer, services} = useAppRuntime();
  const navigation = useNavigation();
  return useCallback(
    text => {
      if (text && navigation.isFocused() && services.appState.isForeground()) {
        announcer.announce(text);
      }
    },
    [announcer, navigation, services],
  );
}

/** Speaks `status` each time it changes on a visible screen. */
export function useStatusAnnouncement(status: string | null): void {
  const announce = useAnnounceIfVisible();
  useEffect(() => announce(status), [announce, status]);
}
