import {name as appName} from '../../app.json';
import {PLATFORMS} from './installPhone';
import {launchApp} from './launchApp';

const DESTINATION = 'Gangnam Library';

describe.each(PLATFORMS)('index.js on %s, with the screen locked', os => {
  let app;
  let notificationsOffRoute;

  async function finishWalk() {
    while (app.walker.isWalking()) {
      await app.advanceSeconds(1);
    }
  }

  function followRoute(distanceM) {
    app.walker.followPolyline(app.routes.at(-1).polyline, distanceM);
    return finishWalk();
  }

  beforeAll(async () => {
    app = await launchApp(os, '../../index');
    await app.startGuidance(DESTINATION);
    await app.setAppState('background');
    await followRoute(20);

    app.walker.leavePolyline(app.routes.at(-1).polyline, 26);
    await finishWalk();
    notificationsOffRoute = [...app.phone.notifications.displayed.values()];
    await app.advanceSeconds(12);

    await followRoute();
    await app.advanceSeconds(15);
  });

  afterAll(() => app?.unmount());

  test('registers the component that the native projects start', () => {
    expect(app.appName).toBe(appName);
  });

  test('calls only the configured server', () => {
    const origins = app.requests.map(({url}) => new URL(url).origin);
    expect(new Set(origins)).toEqual(
      new Set([app.phone.system.config.API_URL]),
    );
  });

  test.each([30, 10])('calls a crosswalk at %d m', distanceM => {
    expect(app.phone.speech.finishedTexts).toContainEqual(
      expect.stringMatching(new RegExp(`^Crosswalk.* ${distanceM} meters`)),
    );
  });

  test('vibrates', () => {
    expect(app.phone.vibration.pulses.length).toBeGreaterThan(0);
  });

  test('posts the off-route notification', () => {
    expect(notificationsOffRoute).toMatchObject([{id: 'off-route'}]);
  });

  test('reroutes once', () => {
    expect(app.routes).toHaveLength(2);
  });

  test('speaks the whole arrival message', () => {
    expect(app.phone.speech.finishedTexts.at(-1)).toMatch(/arrived/i);
  });

  test('leaves no watch, sensor, service, wake lock or notification', () => {
    const {location, compass, notifications, timer} = app.phone;
    expect(location.watchOptions).toBeNull();
    expect(compass.isRunning).toBe(false);
    expect(notifications).toMatchObject({service: null, runningTaskCount: 0});
    expect(notifications.displayed.size).toBe(0);
    expect(timer.isWakeLockHeld).toBe(false);
  });
});

test('dev/phone/index.js walks the route from the developer menu, with real speech', async () => {
  const app = await launchApp('android', '../../dev/phone');
  await app.startGuidance(DESTINATION);
  require('react-native').DeviceEventEmitter.emit('didPressMenuItem', {
    title: 'Walk the route',
  });
  await app.advanceSeconds(30);
  expect(app.phone.speech.finishedTexts).toContainEqual(
    expect.stringMatching(/^Crosswalk.* 30 meters/),
  );
  app.unmount();
});
