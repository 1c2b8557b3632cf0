import {
  PLATFORMS,
  installPhone,
  loadAdapter,
  settlePromise,
} from './installPhone';

const CONTENT = {
  title: 'Off route',
  body: 'Finding a route',
  channelName: 'Alerts',
};
const SESSION_CONTENT = {...CONTENT, repeatLabel: 'Repeat'};
const LOCATION_SERVICE_TYPE = 8;
const DEFAULT_LIGHTS = 4;
const VISIBILITY_PUBLIC = 1;

let phone;

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(async () => {
    phone = await installPhone(os);
  });

  describe('off-route notification', () => {
    test('is displayed once, however often it is shown', async () => {
      const service = loadAdapter('createNotificationService')();
      await settlePromise(service.showOffRouteAlert(CONTENT));
      await settlePromise(service.showOffRouteAlert(CONTENT));
      expect([...phone.notifications.displayed.values()]).toMatchObject([
        {title: 'Off route', body: 'Finding a route'},
      ]);
    });

    test('is gone when it is canceled while being displayed', async () => {
      const service = loadAdapter('createNotificationService')();
      service.showOffRouteAlert(CONTENT);
      await settlePromise(service.cancelOffRouteAlert());
      expect(phone.notifications.displayed.size).toBe(0);
    });

    test('does not reject when the system refuses it', async () => {
      phone.notifications.failsToDisplay = true;
      const service = loadAdapter('createNotificationService')();
      await expect(
        settlePromise(service.showOffRouteAlert(CONTENT)),
      ).resolves.toBeUndefined();
    });
  });

  describe('clock', () => {
    test('fires a timeout after its delay', () => {
      const callback = jest.fn();
      loadAdapter('clock').setTimeout(callback, 10_000);
      jest.advanceTimersByTime(9999);
      expect(callback).not.toHaveBeenCalled();
      jest.advanceTimersByTime(1);
      expect(callback).toHaveBeenCalledTimes(1);
    });

    test('cancels a timeout', () => {
      const callback = jest.fn();
      loadAdapter('clock').setTimeout(callback, 10_000)();
      jest.runAllTimers();
      expect(callback).not.toHaveBeenCalled();
    });
  });
});

describe('off-route notification on android', () => {
  let android;
  beforeEach(async () => {
    phone = await installPhone('android');
    const service = loadAdapter('createNotificationService')();
    await settlePromise(service.showOffRouteAlert(CONTENT));
    [{android}] = phone.notifications.displayed.values();
  });

  test('has no sound or vibration, with or without a channel', () => {
    const channel = phone.notifications.channels.get(android.channelId);
    expect(channel.vibration).toBe(false);
    expect(channel.sound).toBeUndefined();
    expect(android.defaults).toEqual([DEFAULT_LIGHTS]);
  });

  test('is readable on the lock screen', () => {
    expect(android.visibility).toBe(VISIBILITY_PUBLIC);
  });
});

describe('background session on android', () => {
  let session;
  const onRepeat = jest.fn();

  function getHeldResources() {
    return {
      service: phone.notifications.service !== null,
      task: phone.notifications.runningTaskCount > 0,
      wakeLock: phone.timer.isWakeLockHeld,
    };
  }
  const NO_RESOURCES = {service: false, task: false, wakeLock: false};

  function startSession() {
    return settlePromise(session.start(SESSION_CONTENT, onRepeat));
  }

  beforeEach(async () => {
    phone = await installPhone('android');
    session = loadAdapter('createBackgroundSession')();
    onRepeat.mockClear();
  });

  test('runs a location service with a wake lock', async () => {
    expect(await startSession()).toBe(true);
    expect(getHeldResources()).toEqual({
      service: true,
      task: true,
      wakeLock: true,
    });
    expect(phone.notifications.service.android.foregroundServiceTypes).toEqual([
      LOCATION_SERVICE_TYPE,
    ]);
  });

  test('releases everything when it stops', async () => {
    await startSession();
    await settlePromise(session.stop());
    expect(getHeldResources()).toEqual(NO_RESOURCES);
  });

  test('releases everything when it stops while starting', async () => {
    session.start(SESSION_CONTENT, onRepeat);
    await settlePromise(session.stop());
    expect(getHeldResources()).toEqual(NO_RESOURCES);
  });

  test('releases everything after two quick sessions', async () => {
    session.start(SESSION_CONTENT, onRepeat);
    session.stop();
    await startSession();
    await settlePromise(session.stop());
    expect(getHeldResources()).toEqual(NO_RESOURCES);
  });

  test('reports a start that the system refuses', async () => {
    phone.notifications.failsToDisplay = true;
    expect(await startSession()).toBe(false);
    expect(getHeldResources()).toEqual(NO_RESOURCES);
  });

  test('does not start in the background, even if the system accepts it', async () => {
    phone.notifications.acceptsBackgroundStart = true;
    phone.system.setAppState('background');
    expect(await startSession()).toBe(false);
    expect(getHeldResources()).toEqual(NO_RESOURCES);
  });

  test.each(['active', 'background'])(
    'reports a press of Repeat while %s',
    async appState => {
      await startSession();
      phone.system.setAppState(appState);
      const [action] = phone.notifications.service.android.actions;
      await phone.notifications.pressAction(action);
      expect(action.title).toBe('Repeat');
      expect(onRepeat).toHaveBeenCalledTimes(1);
    },
  );
});

test('background session on ios starts without a notification', async () => {
  phone = await installPhone('ios');
  const session = loadAdapter('createBackgroundSession')();
  expect(await session.start(SESSION_CONTENT, jest.fn())).toBe(true);
  expect(phone.notifications.displayed.size).toBe(0);
});

test('background session on ios does not start in the background', async () => {
  phone = await installPhone('ios');
  phone.system.setAppState('background');
  const session = loadAdapter('createBackgroundSession')();
  expect(await session.start(SESSION_CONTENT, jest.fn())).toBe(false);
});
