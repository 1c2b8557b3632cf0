import {act, fireEvent, screen} from '@testing-library/react-native';

import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const LIBRARY = getSamplePlace('Gangnam Library');
const STATION = getSamplePlace('Gangnam Station');
const CAFE_ROW = /^Zelkova Coffee,/;

async function typeQuery(text: string, pauseMs = 500): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTime(pauseMs);
  await advanceTime(0);
}

async function renderSearch(options = {}) {
  const app = await renderApp(options);
  await pressControl('Search');
  return app;
}

async function renderPlace(place) {
  const app = await renderSearch({
    backend: {searchPlaces: async () => [place]},
  });
  await typeQuery(place.name);
  await pressControl(new RegExp(`^${place.name},`));
  return app;
}

async function renderSaved(rowLabels = [CAFE_ROW]) {
  const app = await renderApp();
  for (const rowLabel of rowLabels) {
    await pressControl(rowLabel);
    await pressControl('Save');
    await pressControl('Back');
  }
  await pressControl('Saved');
  return app;
}

async function deleteByAccessibilityAction(rowLabel: RegExp): Promise<void> {
  fireEvent(await screen.findByLabelText(rowLabel), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await advanceTime(0);
}

async function submitName(name: string): Promise<void> {
  await pressControl(CAFE_ROW);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save name');
}

function failWrites({services}): void {
  jest
    .spyOn(services.database, 'executeTransaction')
    .mockRejectedValue(new Error('database or disk is full'));
}

async function expectShownAndSpoken({log}, message: string): Promise<void> {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await advanceTime(15_000);
  expect(log.getTexts('speech').at(-1)).toBe(message);
}

describe('Search', () => {
  test('Hangul composition makes one request and never writes to the field', async () => {
    const searchPlaces = jest.fn(async () => [STATION]);
    await renderSearch({backend: {searchPlaces}});

    for (const text of ['ㄱ', '가', '강', '강ㄴ', '강나', '강남', '강남ㅇ']) {
      await typeQuery(text, 100);
    }
    await screen.findByText(STATION.name);

    expect(searchPlaces.mock.calls.map(([{text}]) => text)).toEqual(['강남ㅇ']);
    const {value, defaultValue, maxLength} =
      screen.getByLabelText('Search for a place').props;
    expect({value, defaultValue, maxLength}).toEqual({});
  });

  test('a new query aborts the previous one, whose late reply is ignored', async () => {
    const calls = [];
    await renderSearch({
      backend: {
        searchPlaces: (_, signal) =>
          new Promise(resolve => calls.push({resolve, signal})),
      },
    });
    await typeQuery('gangnam');
    await typeQuery('gangnam library');

    await act(async () => calls[1].resolve([LIBRARY]));
    await act(async () => calls[0].resolve([STATION]));

    expect(await screen.findByText(LIBRARY.name)).toBeOnTheScreen();
    expect(screen.queryByText(STATION.name)).toBeNull();
    expect(calls[0].signal.aborted).toBe(true);
  });

  test('a failure keeps the last results', async () => {
    const app = await renderSearch();
    await typeQuery('library');
    await app.setConditions({backendMode: 'offline'});

    await typeQuery('station');

    await expectShownAndSpoken(app, 'Search unavailable');
    expect(screen.getByText(LIBRARY.name)).toBeOnTheScreen();
  });

  test('pasted text is cut to what the server accepts', async () => {
    const searchPlaces = jest.fn(async () => []);
    await renderSearch({backend: {searchPlaces}});

    await typeQuery(` a\0\n${'b'.repeat(97)}🦮`);

    expect(searchPlaces.mock.calls[0][0].text).toBe(`a ${'b'.repeat(97)}`);
  });

  test('without a location, a result has its address and no distance', async () => {
    await renderSearch({locationAccess: 'denied'});

    await typeQuery(LIBRARY.name);

    expect(
      await screen.findByLabelText(`${LIBRARY.name}, ${LIBRARY.address}`),
    ).toBeOnTheScreen();
  });
});

describe('Place detail', () => {
  test('Listen speaks the median, the building, the floor and the hours', async () => {
    const app = await renderPlace({
      ...getSamplePlace('Saesol-ro Entrance'),
      isInRoadMedian: true,
      buildingName: 'Hanbit Tower',
      floor: 2,
      openingHours: 'Mo-Fr 09:00-18:00; Su off',
    });

    await pressControl('Listen');
    await advanceTime(40_000);

    expect(app.log.getTexts('speech').slice(-4)).toEqual([
      'This stop is in the middle of the road, between the lanes.',
      'Building and floor: Hanbit Tower, Floor 2',
      'Opening hours: Monday to Friday 9:00 to 18:00, Sunday closed',
      'Entrance unknown',
    ]);
  });

  test("a station's exit can be the start of a route", async () => {
    await renderPlace(STATION);

    await pressControl('Start at Exit 10');

    expect(
      await screen.findByLabelText(/^From.*Gangnam Station Exit 10/),
    ).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('a saved place opens offline, with its entrances, after a restart', async () => {
    const app = await renderPlace(LIBRARY);
    await pressControl('Save');
    await app.restart({backendMode: 'offline'});

    await pressControl('Saved');
    await pressControl(/^Gangnam Library,/);
    await pressControl('Details');

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });

  test('undo does not time out, and restores each deletion with its name', async () => {
    await renderSaved([CAFE_ROW, /^Corner Teahouse,/]);
    await submitName('Usual');
    await deleteByAccessibilityAction(/^Usual,/);
    await deleteByAccessibilityAction(/^Corner Teahouse,/);
    await act(() => jest.advanceTimersByTimeAsync(10 * 60 * 1000));

    await pressControl('Undo deleting Corner Teahouse');
    await pressControl('Undo deleting Usual');

    expect(await screen.findByText('Usual')).toBeOnTheScreen();
    expect(screen.getByText('Corner Teahouse')).toBeOnTheScreen();
  });

  test('a name of 61 characters is refused with the reason', async () => {
    const app = await renderSaved();
    await submitName('가'.repeat(61));
    await expectShownAndSpoken(app, 'Use 1 to 60 characters');
  });

  test('closing the sheet asks before it discards a typed name', async () => {
    const app = await renderSaved();
    await pressControl(CAFE_ROW);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Usual');

    await pressControl('Close');

    await expectShownAndSpoken(app, 'Save the new name?');
  });
});

describe('a failed write', () => {
  test('of a new place says so and still offers Save', async () => {
    const app = await renderPlace(LIBRARY);
    failWrites(app);

    await pressControl('Save');

    await expectShownAndSpoken(
      app,
      'Could not save. Check the phone’s free space and try again.',
    );
    expect(screen.getByLabelText('Save')).toBeOnTheScreen();
  });

  test('of a name says so and keeps the sheet open', async () => {
    const app = await renderSaved();
    failWrites(app);

    await submitName('Usual');

    await expectShownAndSpoken(app, 'Could not rename. The old name is kept.');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('of a deletion says so and keeps the row', async () => {
    const app = await renderSaved();
    failWrites(app);

    await deleteByAccessibilityAction(CAFE_ROW);

    await expectShownAndSpoken(
      app,
      'Could not delete. The place is still saved.',
    );
    expect(screen.getByLabelText(CAFE_ROW)).toBeOnTheScreen();
  });
});
