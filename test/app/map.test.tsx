import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, renderApp} from '../renderApp';
import {navigateToRouteSetup} from '../routeSetupActions';

const HIDDEN = {includeHiddenElements: true};

async function turnTo(app, headingDeg) {
  await app.setConditions({headingDeg});
  await advanceTime(3000);
}

function getRotationDeg(element) {
  return parseFloat(getAnimatedStyle(element).transform[0].rotate.value);
}

test('the map is hidden from the screen reader', async () => {
  await renderApp();

  expect(screen.getByTestId('map', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('with the map off, neither Around nor Route setup mounts it', async () => {
  await renderApp({settings: {mapVisible: false}});
  await navigateToRouteSetup({destination: getSamplePlace('Gangnam Library')});

  expect(screen.getByText('130 m')).toBeVisible();
  expect(screen.queryByTestId('map', HIDDEN)).toBeNull();
});

test('the map turns against the heading by the shorter way, and its pins stay upright', async () => {
  const app = await renderApp({headingDeg: 20});

  await turnTo(app, 290);

  expect(getRotationDeg(screen.getByTestId('map-canvas', HIDDEN))).toBeCloseTo(
    70,
    0,
  );
  expect(
    getRotationDeg(screen.getAllByTestId('map-pin', HIDDEN)[0]),
  ).toBeCloseTo(-70, 0);
});

test('turning on the spot does not render the base map', async () => {
  const app = await renderApp();
  const {props} = screen.UNSAFE_getByType(app.services.map.BaseMap);

  await turnTo(app, 90);

  expect(screen.UNSAFE_getByType(app.services.map.BaseMap).props).toBe(props);
});

test('without a heading the arrow is a dot', async () => {
  await renderApp({headingDeg: null});

  expect(screen.getByTestId('map-position-dot', HIDDEN)).toBeOnTheScreen();
});
