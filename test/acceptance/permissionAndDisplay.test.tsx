import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl, renderApp} from '../renderApp';

const YELLOW = '#FFE500';

test('1. Permission denied', async () => {
  const app = await renderApp({
    locationAccess: 'undetermined',
    permissionAnswer: 'denied',
  });

  await pressControl('Continue');

  expect(screen.getByText('Location is off')).toBeVisible();
  await pressControl('Open system settings');
  expect(app.log.getTexts('system')).toContain(
    'System settings opened: denied',
  );
  await pressControl('Search');
  expect(screen.getByRole('header', {name: 'Search'})).toBeVisible();
});

test('10. Display settings', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl('Yellow on black');
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await pressControl('Text size, increase');
  }

  await app.restart();

  // At 250%, a title is 30 + 18 × 1.5 points and a heading 22 + 18 × 1.5.
  const expectYellowHeader = (name: string, fontSize: number) =>
    expect(screen.getByRole('header', {name})).toHaveStyle({
      color: YELLOW,
      fontSize,
    });
  expectYellowHeader('Around', 57);
  for (const tab of ['Settings', 'Saved', 'Search']) {
    await pressControl(tab);
    expectYellowHeader(tab, 57);
  }
  fireEvent.changeText(
    screen.getByLabelText('Search for a place'),
    'Gangnam Library',
  );
  await advanceTime(1000);
  await pressControl(/^Gangnam Library,/);
  expectYellowHeader('Gangnam Library', 57);
  await pressControl('Go here');
  expectYellowHeader('Route', 49);
  await pressControl('Start');
  expectYellowHeader('Walk', 57);
  expect(screen.getByLabelText('Repeat')).toHaveStyle({
    backgroundColor: YELLOW,
  });
});
