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

  describe('vibration', () => {
    let service;
    beforeEach(() => {
      service = loadAdapter('createVibrationService')();
    });

    async function playPattern(pattern) {
      const startMs = Date.now();
      service.vibrate(pattern);
      await jest.runAllTimersAsync();
      return phone.vibration.pulses
        .splice(0)
        .map(pulse => ({...pulse, startMs: pulse.startMs - startMs}));
    }

    describe.each(['active', 'background'])('while %s', appState => {
      beforeEach(() => phone.system.setAppState(appState));

      test.each([
        ['aligned', 1],
        ['turn_right', 2],
        ['turn_left', 3],
        ['hazard', 5],
      ])('%s has %d pulses', async (pattern, pulseCount) => {
        expect(await playPattern(pattern)).toHaveLength(pulseCount);
      });

      test('off_route lasts 1.6 s without a gap', async () => {
        const pulses = await playPattern('off_route');
        const {startMs, durationMs} = pulses.at(-1);
        expect(startMs + durationMs).toBe(1600);
        expect(pulses.length * durationMs).toBe(1600);
      });

      test('arrival differs from the turns', async () => {
        const arrival = await playPattern('arrival');
        expect(arrival).not.toEqual(await playPattern('turn_left'));
        expect(arrival).not.toEqual(await playPattern('turn_right'));
      });

      test('a pattern plays while another one is playing', async () => {
        service.vibrate('off_route');
        await jest.advanceTimersByTimeAsync(500);
        phone.vibration.pulses.length = 0;
        expect(await playPattern('turn_left')).toHaveLength(3);
      });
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
