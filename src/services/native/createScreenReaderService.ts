import {AccessibilityInfo} from 'react-native';

import type {ScreenReaderService} from '../feedback';

export function createScreenReaderService(): ScreenReaderService {
  let isEnabled = false;

  function setEnabled(value: boolean): void {
    isEnabled = value;
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    // Unqueued, VoiceOver drops an announcement while it reads the pressed control.
    announce: text =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      }),
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
