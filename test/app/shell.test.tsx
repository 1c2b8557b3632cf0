import {fireEvent, screen} from '@testing-library/react-native';

import {settingsAtom} from '@/atoms/settings';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {advanceTime, pressControl} from '../renderApp';
import {expectHeader, getSpeech, launchApp} from './shellFixture';

afterEach(() => jest.restoreAllMocks());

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
