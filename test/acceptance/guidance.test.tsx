import {render, screen} from '@testing-library/react-native';

import {guidanceViewAtom} from '@/atoms/guidance';
import {offsetCoordinates} from '@gilnoon/domain';

import {App} from '../../App';
import {
  type RenderedApp,
  advanceTime,
  pressControl,
  renderApp,
} from '../renderApp';
import {openRouteSetup} from '../routeSetupActions';

/** The route has a crosswalk at 53 m and ends at the main entrance. */
async function startGuidance(): Promise<RenderedApp> {
  const app = await renderApp({settings: {offRouteM: 20}});
  await openRouteSetup('Gangnam Library');
  await pressControl('Start');
  await advanceTime(15_000);
  app.log.clear();
  return app;
}

function getRouteState(app: RenderedApp): string | undefined {
  return app.runtime.store.get(guidanceViewAtom)?.state;
}

function getCrosswalkCalls(app: RenderedApp): string[] {
  return app.log
    .getTexts('speech')
    .filter(text => text.startsWith('Crosswalk'));
}

test('6. Off-route', async () => {
  const app = await startGuidance();
  const fetchRoute = jest.spyOn(app.services.api, 'fetchRoute');

  await app.setConditions({
    position: offsetCoordinates(app.getRoute().start, 180, 30),
  });
  expect(app.log.getEvents()).toEqual([]);

  await advanceTime(1000);
  expect(app.log.getTexts('speech')).toEqual([
    'Off route. Finding a new route.',
  ]);
  expect(app.log.getTexts('vibration')).toEqual(['off_route']);
  expect(screen.getByText('Off route')).toBeVisible();

  await advanceTime(10_000);
  expect(fetchRoute).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(getRouteState(app)).toBe('active');
});

test('7. Hazard warning', async () => {
  const app = await startGuidance();
  const crosswalk = app
    .getRoute()
    .steps.find(({hazard}) => hazard === 'crosswalk');

  await app.walkRoute(crosswalk.offsetM - 32);
  expect(getCrosswalkCalls(app)).toHaveLength(0);

  await app.walkRoute(2);
  expect(getCrosswalkCalls(app)).toEqual([
    expect.stringContaining("Crosswalk at 12 o'clock, 30 meters."),
  ]);
  expect(screen.getByText('Crosswalk at')).toBeVisible();

  await app.walkRoute(18);
  expect(getCrosswalkCalls(app)).toHaveLength(1);

  await app.walkRoute(2);
  expect(getCrosswalkCalls(app)[1]).toContain(
    "Crosswalk at 12 o'clock, 10 meters.",
  );
});

test('8. Arrival', async () => {
  const app = await startGuidance();
  const {destination} = app.getRoute();

  await app.setConditions({position: offsetCoordinates(destination, 180, 9)});
  expect(getRouteState(app)).toBe('active');

  await app.setConditions({position: offsetCoordinates(destination, 180, 8)});
  expect(getRouteState(app)).toBe('arrived');
  expect(app.log.getTexts('speech').at(-1)).toMatch(
    /^You have arrived\. Main entrance is at 12 o'clock, about 10 meters\./,
  );

  await advanceTime(10_000);
  expect(screen.getByLabelText(/^Where am I/)).toBeVisible();
});

test('field scenario: the screen remounts, with the state unchanged and nothing repeated', async () => {
  const app = await startGuidance();
  const view = app.runtime.store.get(guidanceViewAtom);

  screen.unmount();
  render(<App services={app.services} />);
  await advanceTime(5000);

  expect(screen.getByLabelText('Pause')).toBeVisible();
  expect(app.runtime.store.get(guidanceViewAtom)).toEqual(view);
  expect(app.log.getTexts('speech')).toEqual([]);
});
