import {act, fireEvent, screen} from '@testing-library/react-native';

import {sortByDistance} from '@/places/measurePlace';
import {createRepositories} from '@/storage/createRepositories';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {createSavedPlace} from '../createSavedPlace';
import {createFakeDatabase} from '../fakes/createFakeDatabase';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const LIBRARY = getSamplePlace('Gangnam Library');
const STATION = getSamplePlace('Gangnam Station');
const CAFE = createSavedPlace('Zelkova Coffee');
const CAFE_ROW = /^Zelkova Coffee,/;
/** Long enough for the confirmations and the announcement after them. */
const SPEECH_DURATION_MS = 5000;

async function typeQuery(text: string, pauseMs = 500): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTime(pauseMs);
  await advanceTime(0);
}

/** Around stays mounted behind every tab, so it gets no map and no rows to render. */
async function renderTab(tabLabel: string, {backend, ...options} = {}) {
  const app = await renderApp({
    settings: {mapVisible: false},
    backend: {fetchNearbyPlaces: async () => [], ...backend},
    ...options,
  });
  await pressControl(tabLabel);
  return app;
}

function renderSearch(options = {}) {
  return renderTab('Search', options);
}

async function renderPlace(place) {
  const app = await renderSearch({
    backend: {searchPlaces: async () => [place]},
  });
  await typeQuery(place.name);
  await pressControl(new RegExp(`^${place.name},`));
  return app;
}

async function renderSaved(savedPlaces = [CAFE]) {
  const database = createFakeDatabase();
  const repository = createRepositories({database, clock: Date}).savedPlaces;
  await Promise.all(savedPlaces.map(repository.insert));
  return renderTab('Saved', {database});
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
  await advanceTime(SPEECH_DURATION_MS);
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

  test('a search typed before the first fix is repeated from that fix', async () => {
    const searchPlaces = jest.fn(async () => []);
    const app = await renderSearch({position: null, backend: {searchPlaces}});
    await typeQuery(' toilet ');

    await app.setConditions({position: SAMPLE_POSITIONS.gangnam});

    expect(searchPlaces.mock.calls.map(([query]) => query)).toEqual([
      {text: 'toilet', position: null},
      {text: 'toilet', position: SAMPLE_POSITIONS.gangnam},
    ]);
  });

  test('after a walk, the search is repeated when its tab is shown again', async () => {
    const searchPlaces = jest.fn(async () => []);
    const app = await renderSearch({backend: {searchPlaces}});
    await typeQuery('toilet');
    await pressControl('Around');
    await app.setConditions({position: SAMPLE_POSITIONS.sinchon});
    expect(searchPlaces).toHaveBeenCalledTimes(1);

    await pressControl('Search');

    expect(searchPlaces.mock.calls[1][0].position).toEqual(
      SAMPLE_POSITIONS.sinchon,
    );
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
  test("Listen reads a station's exits nearest first", async () => {
    const [nearest, ...others] = sortByDistance(
      STATION.entrances,
      SAMPLE_POSITIONS.gangnam,
    );
    const app = await renderPlace({
      ...STATION,
      entrances: [others.at(-1), nearest],
    });

    await pressControl('Listen');
    await advanceTime(3 * SPEECH_DURATION_MS);

    expect(app.log.getTexts('speech').slice(-2)).toEqual([
      expect.stringContaining(`${nearest.label},`),
      expect.stringContaining(`${others.at(-1).label},`),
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
    await renderSaved([
      {...CAFE, customName: 'Usual'},
      createSavedPlace('Corner Teahouse'),
    ]);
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
