import {AppState} from 'react-native';

import type {AppStateService} from '../platform';

/** iOS's `inactive` state, under a system prompt or Control Center, is still on screen. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appStateService: AppStateService = {
  isForeground,
  watchForeground(onChange) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        onChange(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
