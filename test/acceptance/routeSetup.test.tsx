import {screen} from '@testing-library/react-native';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, pressControl, renderApp} from '../renderApp';
import {openPlace, openRouteSetup} from '../routeSetupActions';

test('3. Outside service area', async () => {
  const app = await renderApp({position: SAMPLE_POSITIONS.busan});

  await openRouteSetup('Busan Sea Library');
  await advanceTime(10_000);

  expect(app.log.getTexts('speech')).toContain(
    'No guidance here yet. Your start and destination are outside the service areas. Nearby places still work.',
  );
  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});

test('4. Route summary', async () => {
  await renderApp({position: SAMPLE_POSITIONS.sinchon});

  await openRouteSetup('Sinchon Welfare Center');

  expect(screen.getByText('400 m')).toBeVisible();
  expect(screen.getByText('7 min')).toBeVisible();
  expect(screen.getByLabelText('2 crosswalks')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
});

test('5. Custom start', async () => {
  const app = await renderApp();
  await openPlace('Willow Bakery');
  await pressControl('Save');
  await pressControl('Back');
  await openRouteSetup('Gangnam Library');
  expect(screen.getByText('130 m')).toBeVisible();

  await pressControl(/Change start$/);
  await pressControl(/^Willow Bakery,/);

  const {lat, lon} = getSamplePlace('Willow Bakery');
  expect(app.getRoute().start).toMatchObject({lat, lon});
  expect(
    screen.getByLabelText('From, Willow Bakery, Change start'),
  ).toBeVisible();
  expect(screen.getByText('380 m')).toBeVisible();
});
