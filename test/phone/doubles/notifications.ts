const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const ACTION_PRESS_EVENT_TYPE = 2;

const CALL_LATENCY_MS = 10;
/** notifee waits this long before it starts its first headless task. */
const TASK_DELAY_MS = 500;

/** The `NotifeeApiModule` native module. notifee's own JavaScript validates the options. */
export function createNotificationsDouble({os, emit, system, runHeadlessTask}) {
  const notifications = {
    channels: new Map(),
    displayed: new Map(),
    /** The notification of the running foreground service, or null. */
    service: null,
    runningTaskCount: 0,
    failsToDisplay: false,
    /** True before Android 12, and for an app without battery optimization. */
    acceptsBackgroundStart: false,
    async pressAction({pressAction}) {
      const event = {type: ACTION_PRESS_EVENT_TYPE, detail: {pressAction}};
      if (system.isForeground()) {
        emit(EVENT_NAME, event);
      } else {
        await runHeadlessTask(EVENT_NAME, event);
      }
    },
  };

  async function runServiceTask(notification) {
    notifications.runningTaskCount += 1;
    await runHeadlessTask(SERVICE_TASK_NAME, {notification});
    notifications.runningTaskCount -= 1;
  }

  function startService(notification) {
    if (!system.isForeground() && !notifications.acceptsBackgroundStart) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (!notifications.service) {
      setTimeout(() => runServiceTask(notification), TASK_DELAY_MS);
    }
    notifications.service = notification;
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    async createChannel(channel) {
      await new Promise(resolve => setTimeout(resolve, CALL_LATENCY_MS));
      notifications.channels.set(channel.id, channel);
    },
    async displayNotification(notification) {
      const {id, android} = notification;
      const lacksChannel =
        os === 'android' && !notifications.channels.has(android.channelId);
      if (notifications.failsToDisplay || lacksChannel) {
        throw new Error('The notification was not displayed');
      }
      if (android?.asForegroundService) {
        startService(notification);
      } else {
        notifications.displayed.set(id, notification);
      }
    },
    cancelNotification: async id => notifications.displayed.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => notifications.displayed.delete(id)),
    async stopForegroundService() {
      notifications.service = null;
    },
  };

  return Object.assign(notifications, {nativeModule});
}
