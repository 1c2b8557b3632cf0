import {screen} from '@testing-library/react-native';

import {BackendError} from '@/api/BackendApi';
import {offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, pressControl} from '../renderApp';
import {navigateToRouteSetup} from '../routeSetupActions';
import {
  LIBRARY,
  SPEECH_DURATION_MS,
  changeSteps,
  expectSpoken,
  getStartButton,
  launchApp,
  showRouteTo,
} from './routeSetupFixture';

describe('summary', () => {
  test('is spoken with the best entrance', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);

    await expectSpoken(
      app,
      'Gangnam Library, Main entrance: 3 minutes, 130 meters. 1 crosswalk, no mapped stairs.',
    );
  });

  test.each([
    [
      'Sky Garden',
      'Entrance unknown. Guidance takes you near the place, not to a door.',
    ],
    ['Willow Bakery', 'No crosswalk at one road crossing.'],
    [
      'Underground Bookshop',
      'Part of the way is below ground, where guidance can lose your location.',
    ],
  ])('to %s shows and says "%s"', async (destination, note) => {
    const app = await launchApp();
    await showRouteTo(destination);

    expect(screen.getByText(note)).toBeVisible();
    await expectSpoken(app, note);
  });

  test('an inferred sidewalk is shown and spoken', async () => {
    const note =
      'Some sidewalks are not on the map. The route assumes one beside the road.';
    const app = await launchApp();
    changeSteps(app, step => ({...step, pathKind: 'inferred_sidewalk'}));
    await showRouteTo(LIBRARY);

    expect(screen.getByText(note)).toBeVisible();
    await expectSpoken(app, note);
  });

  test('a request holds only coordinates and the selected entrance id', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);

    await pressControl(/Change entrance$/);
    await pressControl(/^Side entrance, Has steps/);

    const {id, lat, lon} = getSamplePlace(LIBRARY).entrances.find(
      ({stepFree}) => stepFree === false,
    );
    expect(app.fetchRoute.mock.lastCall[0]).toEqual({
      start: SAMPLE_POSITIONS.gangnam,
      destination: {lat, lon},
      entranceId: id,
    });
  });

  test('an entrance that the server no longer knows is routed to by position', async () => {
    const app = await launchApp();
    app.fetchRoute.mockRejectedValueOnce(
      new BackendError('invalid_request', ''),
    );
    await showRouteTo(LIBRARY);

    const [[firstRequest], [secondRequest]] = app.fetchRoute.mock.calls;
    expect(secondRequest).toEqual({...firstRequest, entranceId: null});
    expect(getStartButton()).toBeEnabled();
  });
});

describe('refusals', () => {
  test.each([
    ['offline', 'Route unavailable offline'],
    ['no_route', 'No walking route found'],
    ['outside_service_area', 'No guidance here yet'],
    ['rate_limited', 'Route unavailable right now'],
  ])('%s is shown and spoken as "%s"', async (code, title) => {
    const app = await launchApp();
    app.fetchRoute.mockRejectedValue(new BackendError(code, ''));
    await showRouteTo(LIBRARY);

    expect(screen.getByText(title)).toBeVisible();
    expect(getStartButton()).toBeDisabled();
    await expectSpoken(app, title);
  });

  test('a destination outside the service areas is refused without a request', async () => {
    const app = await launchApp();
    await showRouteTo('Gangnam-gu Office');

    await expectSpoken(app, 'Your destination is outside the service areas.');
    expect(app.fetchRoute).not.toHaveBeenCalled();
  });

  test('the same start and destination are refused without a request', async () => {
    const app = await launchApp();
    const place = getSamplePlace('Willow Bakery');

    await navigateToRouteSetup({start: place, destination: place});

    await expectSpoken(app, 'Your start and destination are in the same spot.');
    expect(app.fetchRoute).not.toHaveBeenCalled();
  });

  test('a retry that fails at once repeats the refusal', async () => {
    const app = await launchApp();
    app.fetchRoute.mockRejectedValue(new BackendError('offline', ''));
    await showRouteTo(LIBRARY);
    await advanceTime(SPEECH_DURATION_MS);
    app.log.clear();

    await pressControl('Try again');

    await expectSpoken(app, 'Route unavailable offline');
  });

  test('with large text, the remedy replaces Start', async () => {
    await launchApp({textScale: 1.5, backendMode: 'offline'});
    await showRouteTo(LIBRARY);

    expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
  });

  test('the route loads by itself when the network returns', async () => {
    const app = await launchApp({backendMode: 'offline'});
    await showRouteTo(LIBRARY);
    expect(getStartButton()).toBeDisabled();

    await app.setConditions({backendMode: 'normal'});

    expect(getStartButton()).toBeEnabled();
  });

  test('a walker who is already there hears where the destination lies', async () => {
    const app = await launchApp({
      position: offsetCoordinates(getSamplePlace('Zelkova Coffee'), 270, 6),
    });
    await showRouteTo('Zelkova Coffee');

    await expectSpoken(
      app,
      "You are already there. Your destination is only a few steps away. 3 o'clock, 5 meters.",
    );
  });
});

describe('step preview', () => {
  async function startReading() {
    const app = await launchApp();
    await showRouteTo(LIBRARY);
    await pressControl(/^Preview/);
    await advanceTime(SPEECH_DURATION_MS);
    app.log.clear();
    await pressControl('Listen');
    return app;
  }

  test('reads every step in order', async () => {
    const app = await startReading();
    await advanceTime(2 * SPEECH_DURATION_MS);

    expect(app.log.getTexts('speech').map(text => text.split('.')[0])).toEqual(
      app.getRoute().steps.map(step => `Step ${step.index + 1}`),
    );
    expect(screen.getByLabelText('Listen')).toBeVisible();
  });

  test('stops reading when it is closed', async () => {
    const app = await startReading();

    await pressControl('Back');
    await advanceTime(SPEECH_DURATION_MS);

    expect(app.log.getTexts('speech')).not.toContainEqual(
      expect.stringContaining('Step 2'),
    );
  });
});
