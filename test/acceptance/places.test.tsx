import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl, renderApp} from '../renderApp';

const HOUR_MS = 60 * 60 * 1000;

test('2. Toilet in clock direction', async () => {
  await renderApp({headingDeg: 0});

  await pressControl('Toilet');

  const row = await screen.findByLabelText("Toilet, 3 o'clock, 40 meters");
  expect(row).toHaveTextContent(/3 o'clock, 40 m$/);
});

test('9. Saved places lifecycle', async () => {
  await renderApp();
  await pressControl('Saved');
  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();

  await pressControl('Around');
  await pressControl(/^Zelkova Coffee,/);
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Saved');

  await pressControl(/^Zelkova Coffee,/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'My usual café');
  await pressControl('Save name');

  await pressControl(/^My usual café,/);
  await pressControl('Delete');
  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

test('11. Offline facilities', async () => {
  const app = await renderApp();
  await screen.findByText('Zelkova Coffee');
  await advanceTime(0);
  jest.setSystemTime(Date.now() + 23 * HOUR_MS);

  const {log} = await app.restart({backendMode: 'offline'});

  expect(await screen.findByText('Zelkova Coffee')).toBeOnTheScreen();
  expect(screen.getByText('Saved data, 23 h old')).toBeOnTheScreen();
  expect(log.getTexts('speech')).toEqual(['Saved data.']);
});
