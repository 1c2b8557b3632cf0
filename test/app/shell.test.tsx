import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {guidanceViewAtom} from '@/atoms/guidance';
import {settingsAtom} from '@/atoms/settings';
import {fetchRouteToPlace} from '@/guidance/fetchRouteToPlace';

import {App} from '../../App';
import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {
  type RenderAppOptions,
  type RenderedApp,
  advanceTime,
  pressControl,
  renderApp,
} from '../renderApp';

afterEach(() => jest.restoreAllMocks());

/** Around is the costliest screen to render, and its rows have their own tests. */
function launchApp(options: RenderAppOptions = {}) {
  return renderApp({...options, backend: {fetchNearbyPlaces: async () => []}});
}

async function startGuidance(app: RenderedApp) {
  const place = getSamplePlace('Gangnam Library');
  const [entrance] = place.entrances;
  const start = {...SAMPLE_POSITIONS.gangnam, label: ''};
  const pendingRoute = fetchRouteToPlace(app.services.api, {
    start,
    place,
    entrance,
  });
  await advanceTime(0);
  const route = await pendingRoute;
  act(() =>
    app.runtime.guidance.start({route, place, entrance, hasCustomStart: false}),
  );
  await advanceTime(1000);
}

function getSpeech(app: RenderedApp) {
  return app.log.getTexts('speech').join(' ');
}

function expectHeader(name: string | RegExp) {
  expect(screen.getByRole('header', {name})).toBeVisible();
}

describe('controls', () => {
  test('a press is confirmed aloud', async () => {
    const app = await launchApp({locationAccess: 'undetermined'});

    await pressControl('Text size and colors');

    expect(app.log.getTexts('speech')).toEqual(['Text size and colors']);
  });

  test("the screen reader's focus moves to the heading of a new screen", async () => {
    const app = await launchApp({isScreenReaderOn: true});
    const moveFocus = jest.spyOn(app.services.screenReader, 'moveFocus');

    await pressControl('Settings');
    await advanceTime(1000);

    expect(moveFocus.mock.calls.map(([view]) => view.props.children)).toEqual([
      'Settings',
    ]);
  });
});

describe('location access', () => {
  /** Only the prompt reports the denial; later checks report `undetermined`. */
  async function denyAsOnAndroid() {
    const app = await launchApp({locationAccess: 'undetermined'});
    jest
      .spyOn(app.services.permissions, 'requestLocationAccess')
      .mockResolvedValueOnce('denied');
    await pressControl('Continue');
    return app;
  }

  test('the gate does not prompt before Continue', async () => {
    const app = await launchApp({locationAccess: 'undetermined'});

    expectHeader('Gilnoon');
    expect(app.log.getTexts('system')).toEqual([]);
  });

  test('approximate access gets its own spoken explanation and a settings button', async () => {
    const app = await launchApp({locationAccess: 'approximate'});

    expect(getSpeech(app)).toContain('Precise location is off');
    expect(screen.getByLabelText('Open system settings')).toBeVisible();
  });

  test('access granted in the system settings unblocks Around on return', async () => {
    const app = await launchApp({locationAccess: 'denied'});

    await app.setConditions({isForeground: false, locationAccess: 'granted'});
    await app.setConditions({isForeground: true});

    expect(screen.getByLabelText('Where am I')).toBeVisible();
  });

  test('on iOS, "Ask Next Time" after a denial brings the gate back', async () => {
    const app = await launchApp({
      locationAccess: 'undetermined',
      permissionAnswer: 'denied',
    });
    await pressControl('Continue');

    await app.setConditions({
      isForeground: false,
      locationAccess: 'undetermined',
    });
    await app.setConditions({isForeground: true});

    expect(screen.getByLabelText('Continue')).toBeVisible();
  });

  test('on Android, "Ask every time" after a denial prompts on return from the system settings', async () => {
    const app = await denyAsOnAndroid();
    await pressControl('Open system settings');

    await app.setConditions({isForeground: false});
    await app.setConditions({isForeground: true});

    expect(screen.getByLabelText('Where am I')).toBeVisible();
  });

  test('a denial that Android later reports as undetermined does not bring the gate back', async () => {
    const app = await denyAsOnAndroid();

    await app.restart();

    expectHeader('Location is off');
  });

  test('location services that are switched off and on without leaving the app are noticed', async () => {
    const app = await launchApp();

    await app.setConditions({locationAccess: 'services_off', position: null});
    await advanceTime(11_000);
    expectHeader('Location services are off');

    await app.setConditions({
      locationAccess: 'granted',
      position: SAMPLE_POSITIONS.gangnam,
    });
    await advanceTime(2000);
    expect(screen.getByLabelText('Where am I')).toBeVisible();
  });
});

describe('settings', () => {
  test('the other five settings survive a restart', async () => {
    const app = await launchApp();
    await pressControl('Settings');
    for (const label of [
      'Map',
      'Vibration',
      'Speech rate, increase',
      'Announce every, decrease',
      'Off-route alert at, increase',
    ]) {
      await pressControl(label);
    }

    const {runtime} = await app.restart();

    expect(runtime.store.get(settingsAtom)).toMatchObject({
      mapVisible: false,
      vibration: false,
      speechRate: 1.1,
      announceEveryM: 15,
      offRouteM: 25,
    });
  });

  test("the system's font scale counts only at the first launch", async () => {
    const app = await launchApp({systemFontScale: 1.5});

    const {runtime} = await app.restart({systemFontScale: 2});

    expect(runtime.store.get(settingsAtom).textScale).toBe(1.5);
  });

  test("a stepper follows the screen reader's increment gesture", async () => {
    await launchApp();
    await pressControl('Settings');

    fireEvent(
      screen.getByRole('adjustable', {name: 'Announce every'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );

    expect(
      screen.getByRole('adjustable', {name: 'Announce every'}),
    ).toHaveAccessibilityValue({text: '25 meters'});
  });

  test('a failed write is shown and spoken, and the change still applies', async () => {
    const app = await launchApp();
    await pressControl('Settings');
    jest
      .spyOn(app.services.keyValueStore, 'setString')
      .mockImplementation(() => {
        throw new Error('The storage is full.');
      });

    await pressControl('High contrast light');
    await advanceTime(10_000);

    expect(screen.getByText(/^Settings could not be saved/)).toBeVisible();
    expect(getSpeech(app)).toContain('Settings could not be saved');
    expect(screen.getByLabelText('High contrast light')).toBeChecked();
  });

  test('a vibration pattern can be tried', async () => {
    const app = await launchApp();
    await pressControl('Settings');
    await pressControl('Try the patterns');

    await pressControl(/^Turn left,/);

    expect(app.log.getTexts('vibration')).toEqual(['turn_left']);
  });
});

describe('the Guidance screen', () => {
  test('keeps the screen awake until End is confirmed', async () => {
    const app = await launchApp();
    await startGuidance(app);

    await pressControl('End');
    expect(app.isKeptAwake()).toBe(true);

    await pressControl('End guidance');
    expect(app.isKeptAwake()).toBe(false);
    expectHeader('Around');
  });

  test("asks before Android's back button ends guidance", async () => {
    const app = await launchApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await startGuidance(app);

    const [, handleBack] = addEventListener.mock.lastCall!;
    act(() => expect(handleBack()).toBe(true));

    expectHeader('End guidance?');
  });

  test('asks before ending a walk that has passed its entrance', async () => {
    const app = await launchApp();
    await startGuidance(app);
    const {store} = app.runtime;
    const instruction = {
      kind: 'near_destination',
      hour: 6,
      side: 'behind',
      distanceM: 12,
    } as const;
    act(() => store.set(guidanceViewAtom, view => ({...view!, instruction})));

    await pressControl('End');

    expectHeader('End guidance?');
  });

  test('repeats the instruction on a magic tap', async () => {
    const app = await launchApp();
    await startGuidance(app);
    await advanceTime(30_000);
    app.log.clear();

    fireEvent(screen.getByTestId('instruction-card'), 'magicTap');
    await advanceTime(1000);

    expect(getSpeech(app)).toMatch(/o'clock, \d+ meters/);
  });

  test('counts down to the reroute', async () => {
    const app = await launchApp();
    await startGuidance(app);
    await app.leaveRoute(25);
    const getSeconds = () =>
      Number(/\d+/.exec(screen.getByText(/^New route in/).props.children));
    const initialSeconds = getSeconds();

    await advanceTime(2000);

    expect(getSeconds()).toBe(initialSeconds - 2);
  });

  test('shows the arrival and then returns to Around', async () => {
    const app = await launchApp();
    await startGuidance(app);

    app.walker.followPolyline(app.getRoute()!.polyline, 124);
    // One `act` scope renders only the last fix.
    await act(async () => {
      while (app.walker.isWalking()) {
        await jest.advanceTimersByTimeAsync(1000);
      }
    });
    await advanceTime(1000);
    expectHeader('You have arrived');

    await advanceTime(8000);
    expectHeader('Around');
  });

  test('is shown again when Android re-creates the activity', async () => {
    const app = await launchApp();
    await startGuidance(app);

    screen.unmount();
    render(<App services={app.services} />);
    await advanceTime(0);

    expect(screen.getByLabelText('Repeat')).toBeVisible();
  });

  test('is offered again after a restart', async () => {
    const app = await launchApp();
    await startGuidance(app);

    await app.restart();
    await pressControl('Resume');

    expect(screen.getByLabelText('Repeat')).toBeVisible();
  });
});

test('an unexpected error offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp();
  jest.spyOn(app.services.keepAwake, 'acquire').mockImplementationOnce(() => {
    throw new Error('keepAwake.acquire failed.');
  });
  await startGuidance(app);
  expectHeader('Something went wrong');

  await pressControl('Go back');

  expect(screen.getByLabelText('Repeat')).toBeVisible();
});
