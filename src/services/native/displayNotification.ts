import notifee, {
  AndroidDefaults,
  type AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';

import type {NotificationContent} from '../feedback';

interface NotificationOptions {
  /** Identifies both the notification and its Android channel. */
  id: string;
  importance: AndroidImportance;
  android?: NotificationAndroid;
}

/** Displays a notification without sound or vibration: the app speaks and vibrates by its own settings. */
export async function displayNotification(
  {title, body, channelName}: NotificationContent,
  {id, importance, android}: NotificationOptions,
): Promise<void> {
  await notifee.createChannel({
    id,
    name: channelName,
    importance,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {
      channelId: id,
      importance,
      // Android 7 has no channels, and notifee's default adds sound and vibration.
      defaults: [AndroidDefaults.LIGHTS],
      // The text names no place, so the lock screen may show it.
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      ...android,
    },
  });
}
