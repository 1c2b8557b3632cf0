import BackgroundTimer from 'react-native-background-timer';

import type {Clock} from '../platform';

export const clock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timeoutId);
  },
};
