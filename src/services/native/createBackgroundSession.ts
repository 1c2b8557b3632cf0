import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import type {BackgroundSessionService} from '../feedback';
import {appStateService} from './appStateService';
import {createSerialQueue} from './createSerialQueue';
import {displayNotification} from './displayNotification';

const REPEAT_ACTION_ID = 'repeat';

type SessionContent = Parameters<BackgroundSessionService['start']>[0];

/** On iOS the location watch keeps the process running, if it starts in the foreground. */
const iosSession: BackgroundSessionService = {
  start: async () => appStateService.isForeground(),
  stop: async () => {},
};

function startForegroundService(content: SessionContent): Promise<void> {
  return displayNotification(content, {
    id: 'guidance',
    importance: AndroidImportance.LOW,
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      actions: [
        {title: content.repeatLabel, pressAction: {id: REPEAT_ACTION_ID}},
      ],
    },
  });
}

/** Call it once at start-up: notifee needs its handlers before the first event. */
export function createBackgroundSession(): BackgroundSessionService {
  /** Null while no session is running. */
  let onRepeatPress: (() => void) | null = null;
  const headlessTaskResolvers: (() => void)[] = [];

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === REPEAT_ACTION_ID
    ) {
      onRepeatPress?.();
    }
  }

  // iOS needs a handler too: notifee warns about each background event without one.
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'ios') {
    return iosSession;
  }
  notifee.onForegroundEvent(handleEvent);

  // React Native keeps its timers running until this task resolves. The task starts
  // asynchronously, possibly after the session has stopped.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        if (onRepeatPress) {
          headlessTaskResolvers.push(resolve);
        } else {
          resolve();
        }
      }),
  );

  // A stop that overtook a pending start would leave the service running.
  const enqueueTask = createSerialQueue();

  return {
    start: (content, onRepeat) =>
      enqueueTask(async () => {
        // Android may accept a start from the background. The service then gets no
        // location, and from Android 14 it crashes the process.
        if (!appStateService.isForeground()) {
          return false;
        }
        onRepeatPress = onRepeat;
        try {
          await startForegroundService(content);
        } catch {
          return false;
        }
        // Acquires the partial wake lock.
        BackgroundTimer.start();
        return true;
      }),

    stop: () =>
      enqueueTask(async () => {
        onRepeatPress = null;
        headlessTaskResolvers.splice(0).forEach(resolve => resolve());
        BackgroundTimer.stop();
        await notifee.stopForegroundService();
      }),
  };
}
