import {screen} from '@testing-library/react-native';

import type {BackendApi} from '@/api/BackendApi';
import type {Place, Step} from '@gilnoon/domain';

import {createSampleBackend} from '../../dev/standIns/backend/createSampleBackend';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {
  type RenderAppOptions,
  type RenderedApp,
  advanceTime,
  renderApp,
} from '../renderApp';
import {navigateToRouteSetup} from '../routeSetupActions';

export const LIBRARY = 'Gangnam Library';
export const SPEECH_DURATION_MS = 10_000;

const sampleBackend = createSampleBackend('en');

type RouteApp = RenderedApp & {fetchRoute: jest.Mock};

async function fetchNearbyPlaces(
  query: Parameters<BackendApi['fetchNearbyPlaces']>[0],
): Promise<Place[]> {
  return query.category === 'subway'
    ? sampleBackend.fetchNearbyPlaces(query)
    : [];
}

/** Launches the app with a recorded `fetchRoute`, and without the map and Around's rows, which have their own tests. */
export async function launchApp({
  textScale = 1,
  ...options
}: RenderAppOptions & {textScale?: number} = {}): Promise<RouteApp> {
  const fetchRoute = jest.fn(sampleBackend.fetchRoute);
  const app = await renderApp({
    ...options,
    settings: {mapVisible: false, textScale},
    backend: {fetchRoute, fetchNearbyPlaces},
  });
  return {...app, fetchRoute};
}

export function showRouteTo(destinationName: string): Promise<void> {
  return navigateToRouteSetup({destination: getSamplePlace(destinationName)});
}

export function getStartButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', {name: 'Start'});
}

/** Applies `changeStep` to each step of every later route. */
export function changeSteps(
  app: RouteApp,
  changeStep: (step: Step) => Step,
): void {
  app.fetchRoute.mockImplementation(async request => {
    const route = await sampleBackend.fetchRoute(request);
    return {...route, steps: route.steps.map(changeStep)};
  });
}

export async function expectSpoken(
  app: RenderedApp,
  text: string,
): Promise<void> {
  await advanceTime(SPEECH_DURATION_MS);
  expect(app.log.getTexts('speech')).toContainEqual(
    expect.stringContaining(text),
  );
}
