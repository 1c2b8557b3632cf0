import notifee, {AndroidImportance} from '@notifee/react-native';

import type {NotificationService} from '../feedback';
import {createSerialQueue} from './createSerialQueue';
import {displayNotification} from './displayNotification';

const NOTIFICATION_ID = 'off-route';

export function createNotificationService(): NotificationService {
  // Displaying takes two native calls, which a cancellation must not overtake.
  const enqueueTask = createSerialQueue();

  function runIgnoringFailure(task: () => Promise<void>): Promise<void> {
    return enqueueTask(task).catch(() => {});
  }

  return {
    showOffRouteAlert: content =>
      runIgnoringFailure(() =>
        displayNotification(content, {
          id: NOTIFICATION_ID,
          importance: AndroidImportance.HIGH,
        }),
      ),
    cancelOffRouteAlert: () =>
      runIgnoringFailure(() => notifee.cancelNotification(NOTIFICATION_ID)),
  };
}
