import {screen} from '@testing-library/react-native';

import {BackendError} from '@/api/BackendApi';
import {guidanceViewAtom} from '@/atoms/guidance';
import {getDistanceM, offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {createSampleBackend} from '../../dev/standIns/backend/createSampleBackend';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, pressControl, renderApp} from '../renderApp';
import {
  navigateToRouteSetup,
  openPlace,
  selectSearchResult,
} from '../routeSetupActions';

const LIBRARY = 'Gangnam Library';
const SPEECH_DURATION_MS = 10_000;

const sampleBackend = createSampleBackend('en');

async function fetchNearbyPlaces(query) {
  return query.category === 'subway'
    ? sampleBackend.fetchNearbyPlaces(query)
    : [];
}

/** Launches the app with a recorded `fetchRoute`, and without the map and Around's rows, which have their own tests. */
async function launchApp({textScale = 1, ...options} = {}) {
  const fetchRoute = jest.fn(sampleBackend.fetchRoute);
  const app = await renderApp({
    ...options,
    settings: {mapVisible: false, textScale},
    backend: {fetchRoute, fetchNearbyPlaces},
  });
  return {...app, fetchRoute};
}

function openRouteSetup(destinationName) {
  return navigateToRouteSetup({destination: getSamplePlace(destinationName)});
}

function getPositionNorth(distanceM) {
  return offsetCoordinates(SAMPLE_POSITIONS.gangnam, 0, distanceM);
}

function getStartButton() {
  return screen.getByRole('button', {name: 'Start'});
}

function getRunningPlan(app) {
  return app.runtime.store.get(guidanceViewAtom)?.plan;
}

/** Applies `changeStep` to each step of every later route. */
function changeSteps(app, changeStep) {
  app.fetchRoute.mockImplementation(async request => {
    const route = await sampleBackend.fetchRoute(request);
    return {...route, steps: route.steps.map(changeStep)};
  });
}

async function expectSpoken(app, text) {
  await advanceTime(SPEECH_DURATION_MS);
  expect(app.log.getTexts('speech')).toContainEqual(
    expect.stringContaining(text),
  );
}

describe('summary', () => {
  test('is spoken with the best entrance', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);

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
    await openRouteSetup(destination);

    expect(screen.getByText(note)).toBeVisible();
    await expectSpoken(app, note);
  });

  test('an inferred sidewalk is shown and spoken', async () => {
    const note =
      'Some sidewalks are not on the map. The route assumes one beside the road.';
    const app = await launchApp();
    changeSteps(app, step => ({...step, pathKind: 'inferred_sidewalk'}));
    await openRouteSetup(LIBRARY);

    expect(screen.getByText(note)).toBeVisible();
    await expectSpoken(app, note);
  });

  test('a request holds only coordinates and the selected entrance id', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);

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
    await openRouteSetup(LIBRARY);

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
    await openRouteSetup(LIBRARY);

    expect(screen.getByText(title)).toBeVisible();
    expect(getStartButton()).toBeDisabled();
    await expectSpoken(app, title);
  });

  test('a destination outside the service areas is refused without a request', async () => {
    const app = await launchApp();
    await openRouteSetup('Gangnam-gu Office');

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
    await openRouteSetup(LIBRARY);
    await advanceTime(SPEECH_DURATION_MS);
    app.log.clear();

    await pressControl('Try again');

    await expectSpoken(app, 'Route unavailable offline');
  });

  test('with large text, the remedy replaces Start', async () => {
    await launchApp({textScale: 1.5, backendMode: 'offline'});
    await openRouteSetup(LIBRARY);

    expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
  });

  test('the route loads by itself when the network returns', async () => {
    const app = await launchApp({backendMode: 'offline'});
    await openRouteSetup(LIBRARY);
    expect(getStartButton()).toBeDisabled();

    await app.setConditions({backendMode: 'normal'});

    expect(getStartButton()).toBeEnabled();
  });

  test('a walker who is already there hears where the destination lies', async () => {
    const app = await launchApp({
      position: offsetCoordinates(getSamplePlace('Zelkova Coffee'), 270, 6),
    });
    await openRouteSetup('Zelkova Coffee');

    await expectSpoken(
      app,
      "You are already there. Your destination is only a few steps away. 3 o'clock, 5 meters.",
    );
  });
});

describe('position', () => {
  test('no route is requested until a fix is within 30 m', async () => {
    const app = await launchApp({accuracyM: 31});
    await openRouteSetup(LIBRARY);
    expect(app.fetchRoute).not.toHaveBeenCalled();

    await app.setConditions({accuracyM: 30});
    await advanceTime(0);

    expect(getStartButton()).toBeEnabled();
  });

  test('no route is requested from an old fix', async () => {
    const app = await launchApp();
    await app.setConditions({position: null});
    await advanceTime(10_000);
    await openRouteSetup(LIBRARY);

    expect(screen.getByText('Finding your location')).toBeVisible();
    expect(app.fetchRoute).not.toHaveBeenCalled();
  });

  test('with a poor fix, a nearby subway exit can be the start', async () => {
    await launchApp({accuracyM: 80});
    await openRouteSetup(LIBRARY);

    await pressControl('Choose a start');
    await pressControl(/^Gangnam Station Exit 10,/);

    expect(
      screen.getByLabelText(/^From, Gangnam Station Exit 10/),
    ).toBeVisible();
    expect(getStartButton()).toBeEnabled();
  });

  test('a poor fix keeps the summary and disables Start', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);

    await app.setConditions({accuracyM: 80});

    expect(screen.getByText('130 m')).toBeVisible();
    expect(getStartButton()).toBeDisabled();
  });

  test('walking 60 m refreshes the summary once, and silently', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
    await advanceTime(SPEECH_DURATION_MS);
    app.log.clear();

    for (let distanceM = 12; distanceM <= 72; distanceM += 12) {
      await app.setConditions({position: getPositionNorth(distanceM)});
    }

    expect(app.fetchRoute).toHaveBeenCalledTimes(2);
    expect(app.log.getTexts('speech')).toEqual([]);
  });

  test('without location access, a chosen start gives a preview but no guidance', async () => {
    await launchApp({locationAccess: 'denied'});
    await openRouteSetup(LIBRARY);

    await pressControl(/Change start$/);
    await selectSearchResult('Spring Pharmacy');

    expect(screen.getByLabelText(/^Preview \d+ steps$/)).toBeVisible();
    expect(getStartButton()).toBeDisabled();
  });
});

describe('custom start', () => {
  async function startAtSkyGarden() {
    await navigateToRouteSetup({
      start: getSamplePlace('Sky Garden'),
      destination: getSamplePlace(LIBRARY),
    });
  }

  test('Start here biases the destination search', async () => {
    const app = await launchApp();
    const searchPlaces = jest.spyOn(app.services.api, 'searchPlaces');
    await openPlace('Sky Garden');

    await pressControl('Start here');
    await pressControl('Find a place');
    await selectSearchResult(LIBRARY);

    const {lat, lon} = getSamplePlace('Sky Garden');
    expect(searchPlaces.mock.lastCall[0]).toEqual({
      text: LIBRARY,
      position: {lat, lon},
    });
  });

  test('far from the walker, it offers a route from here', async () => {
    const app = await launchApp();
    await startAtSkyGarden();
    expect(screen.getByText(/^You are 220.m from this start/)).toBeVisible();

    await pressControl('Route from here');

    expect(app.fetchRoute.mock.lastCall[0].start).toEqual(
      SAMPLE_POSITIONS.gangnam,
    );
  });

  test('can be changed back to the current location', async () => {
    await launchApp();
    await startAtSkyGarden();

    await pressControl(/Change start$/);
    await pressControl('Current location');

    expect(screen.getByLabelText(/^From, Current location/)).toBeVisible();
  });
});

describe('Start', () => {
  test('uses the shown route, with its labels, if the walker has not moved', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);

    await pressControl('Start');

    expect(app.fetchRoute).toHaveBeenCalledTimes(1);
    expect(getRunningPlan(app).route).toMatchObject({
      start: {label: 'Current location'},
      destination: {label: LIBRARY},
    });
  });

  test('cuts the spoken summary short for the first instruction', async () => {
    const app = await launchApp();
    await openRouteSetup('Sky Garden');
    await advanceTime(3000);
    expect(app.log.getTexts('speech').at(-1)).toMatch(/^Sky Garden: /);

    await pressControl('Start');
    await advanceTime(2000);

    expect(app.log.getTexts('speech').at(-1)).toMatch(/^Guidance started/);
  });

  test('begins the route where the walker has moved to', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
    await app.setConditions({position: getPositionNorth(25)});

    await pressControl('Start');

    expect(
      getDistanceM(getRunningPlan(app).route.polyline[0], getPositionNorth(25)),
    ).toBeLessThan(1);
  });

  test('does not fall back to the outdated route when the refresh fails', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
    await app.setConditions({
      position: getPositionNorth(25),
      backendMode: 'offline',
    });

    await pressControl('Start');

    expect(await screen.findByText('Route unavailable offline')).toBeVisible();
    expect(getRunningPlan(app)).toBeUndefined();
  });

  test('waits for another press if the refreshed route adds a crossing without a crosswalk', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
    await advanceTime(SPEECH_DURATION_MS);
    await app.setConditions({position: getPositionNorth(15)});
    changeSteps(app, step => ({
      ...step,
      crossing: step.crossing && {...step.crossing, kind: 'unmarked'},
    }));

    await pressControl('Start');

    await expectSpoken(app, 'No crosswalk at one road crossing.');
    expect(getStartButton()).toBeEnabled();
  });

  test('is canceled by leaving the screen during the refresh', async () => {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
    await app.setConditions({
      position: getPositionNorth(25),
      backendMode: 'slow',
    });

    await pressControl('Start');
    await pressControl(/Change start$/);
    await advanceTime(10_000);

    expect(getRunningPlan(app)).toBeUndefined();
  });

  test('goes ahead when notifications are refused', async () => {
    const app = await launchApp();
    const requestAccess = jest
      .spyOn(app.services.permissions, 'requestNotificationAccess')
      .mockResolvedValue(false);
    await openRouteSetup(LIBRARY);

    await pressControl('Start');

    expect(requestAccess).toHaveBeenCalledTimes(1);
    expect(getRunningPlan(app)).toBeDefined();
  });

  test('is preceded by a warning on screen and through the screen reader when speech is unavailable', async () => {
    const app = await launchApp({
      speechAvailability: 'no_engine',
      isScreenReaderOn: true,
    });
    await openRouteSetup(LIBRARY);

    expect(screen.getByText(/no speech engine/)).toBeVisible();
    expect(app.log.getTexts('screen_reader')).toContainEqual(
      expect.stringContaining('no speech engine'),
    );
  });
});

describe('step preview', () => {
  async function startReading() {
    const app = await launchApp();
    await openRouteSetup(LIBRARY);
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
