import {screen} from '@testing-library/react-native';

import {guidanceViewAtom} from '@/atoms/guidance';
import {getDistanceM, offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, pressControl} from '../renderApp';
import {
  navigateToRouteSetup,
  openPlace,
  selectSearchResult,
} from '../routeSetupActions';
import {
  LIBRARY,
  SPEECH_DURATION_MS,
  changeSteps,
  expectSpoken,
  getStartButton,
  launchApp,
  showRouteTo,
} from './routeSetupFixture';

function getPositionNorth(distanceM) {
  return offsetCoordinates(SAMPLE_POSITIONS.gangnam, 0, distanceM);
}

function getRunningPlan(app) {
  return app.runtime.store.get(guidanceViewAtom)?.plan;
}

describe('position', () => {
  test('no route is requested until a fix is within 30 m', async () => {
    const app = await launchApp({accuracyM: 31});
    await showRouteTo(LIBRARY);
    expect(app.fetchRoute).not.toHaveBeenCalled();

    await app.setConditions({accuracyM: 30});
    await advanceTime(0);

    expect(getStartButton()).toBeEnabled();
  });

  test('no route is requested from an old fix', async () => {
    const app = await launchApp();
    await app.setConditions({position: null});
    await advanceTime(10_000);
    await showRouteTo(LIBRARY);

    expect(screen.getByText('Finding your location')).toBeVisible();
    expect(app.fetchRoute).not.toHaveBeenCalled();
  });

  test('with a poor fix, a nearby subway exit can be the start', async () => {
    await launchApp({accuracyM: 80});
    await showRouteTo(LIBRARY);

    await pressControl('Choose a start');
    await pressControl(/^Gangnam Station Exit 10,/);

    expect(
      screen.getByLabelText(/^From, Gangnam Station Exit 10/),
    ).toBeVisible();
    expect(getStartButton()).toBeEnabled();
  });

  test('a poor fix keeps the summary and disables Start', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);

    await app.setConditions({accuracyM: 80});

    expect(screen.getByText('130 m')).toBeVisible();
    expect(getStartButton()).toBeDisabled();
  });

  test('walking 60 m refreshes the summary once, and silently', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);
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
    await showRouteTo(LIBRARY);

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
    await showRouteTo(LIBRARY);

    await pressControl('Start');

    expect(app.fetchRoute).toHaveBeenCalledTimes(1);
    expect(getRunningPlan(app).route).toMatchObject({
      start: {label: 'Current location'},
      destination: {label: LIBRARY},
    });
  });

  test('cuts the spoken summary short for the first instruction', async () => {
    const app = await launchApp();
    await showRouteTo('Sky Garden');
    await advanceTime(3000);
    expect(app.log.getTexts('speech').at(-1)).toMatch(/^Sky Garden: /);

    await pressControl('Start');
    await advanceTime(2000);

    expect(app.log.getTexts('speech').at(-1)).toMatch(/^Guidance started/);
  });

  test('begins the route where the walker has moved to', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);
    await app.setConditions({position: getPositionNorth(25)});

    await pressControl('Start');

    expect(
      getDistanceM(getRunningPlan(app).route.polyline[0], getPositionNorth(25)),
    ).toBeLessThan(1);
  });

  test('does not fall back to the outdated route when the refresh fails', async () => {
    const app = await launchApp();
    await showRouteTo(LIBRARY);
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
    await showRouteTo(LIBRARY);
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
    await showRouteTo(LIBRARY);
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
    await showRouteTo(LIBRARY);

    await pressControl('Start');

    expect(requestAccess).toHaveBeenCalledTimes(1);
    expect(getRunningPlan(app)).toBeDefined();
  });

  test('is preceded by a warning on screen and through the screen reader when speech is unavailable', async () => {
    const app = await launchApp({
      speechAvailability: 'no_engine',
      isScreenReaderOn: true,
    });
    await showRouteTo(LIBRARY);

    expect(screen.getByText(/no speech engine/)).toBeVisible();
    expect(app.log.getTexts('screen_reader')).toContainEqual(
      expect.stringContaining('no speech engine'),
    );
  });
});
