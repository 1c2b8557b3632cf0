import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {guidanceViewAtom} from '@/atoms/guidance';
import {fetchRouteToPlace} from '@/guidance/fetchRouteToPlace';

import {App} from '../../App';
import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {type RenderedApp, advanceTime, pressControl} from '../renderApp';
import {expectHeader, getSpeech, launchApp} from './shellFixture';

afterEach(() => jest.restoreAllMocks());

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
