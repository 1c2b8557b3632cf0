import {act, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {arrivedPlanAtom} from '@/atoms/guidance';
import {headingDegAtom} from '@/atoms/position';
import {offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {createTestRoute} from '../guidance/createTestPlan';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const START = SAMPLE_POSITIONS.gangnam;
/** Long enough for a confirmation and the announcement after it. */
const SPEECH_DURATION_MS = 8000;

function createCafe(name: string, bearingDeg: number, distanceM: number) {
  return {
    ...getSamplePlace('Zelkova Coffee'),
    ...offsetCoordinates(START, bearingDeg, distanceM),
    id: name,
    name,
  };
}

/** The map is off, and the list is empty by default, because both are costly to render. */
async function renderAround({backend, ...options} = {}) {
  return renderApp({
    settings: {mapVisible: false},
    backend: {fetchNearbyPlaces: async () => [], ...backend},
    ...options,
  });
}

async function renderWithCafes(cafes, options = {}) {
  const fetchNearbyPlaces = jest.fn(async () => cafes);
  const app = await renderAround({backend: {fetchNearbyPlaces}, ...options});
  await screen.findByText(cafes[0].name);
  return {...app, fetchNearbyPlaces};
}

/** The list positions its cells absolutely, so the order on the screen is not the order in the tree. */
function getCellTop(element): number {
  const {position, top} = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? top : getCellTop(element.parent);
}

function getRowLabels(): string[] {
  return screen
    .getAllByLabelText(/^Cafe .* meters/)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(row => row.props.accessibilityLabel);
}

async function getLastSpeech({log}): Promise<string> {
  await advanceTime(SPEECH_DURATION_MS);
  return log.getTexts('speech').at(-1);
}

describe('the list', () => {
  const cafes = [createCafe('Cafe S', 180, 48), createCafe('Cafe N', 0, 60)];

  test('a small move changes the distances, but not the order or the labels', async () => {
    const app = await renderWithCafes(cafes, {isScreenReaderOn: true});
    const labels = getRowLabels();

    await app.setConditions({position: offsetCoordinates(START, 0, 10)});

    expect(screen.getByText("12 o'clock, 50 m")).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(labels);
  });

  test('Refresh sorts from the current position', async () => {
    const app = await renderWithCafes(cafes);
    await app.setConditions({position: offsetCoordinates(START, 0, 10)});

    await pressControl('Refresh');

    expect(getRowLabels()).toEqual([
      "Cafe N, 12 o'clock, 50 meters",
      "Cafe S, 6 o'clock, 60 meters",
    ]);
  });

  test('a 200 m walk makes one request per geohash cell, not per fix', async () => {
    const app = await renderWithCafes(cafes);

    for (let distanceM = 20; distanceM <= 200; distanceM += 20) {
      await app.setConditions({
        position: offsetCoordinates(START, 0, distanceM),
      });
    }

    expect(app.fetchNearbyPlaces).toHaveBeenCalledTimes(2);
    expect(getRowLabels()[0]).toMatch(/^Cafe N/);
  });

  test('leaves out what is farther than 300 m', async () => {
    await renderWithCafes([...cafes, createCafe('Cafe E', 90, 310)]);
    expect(getRowLabels()).toHaveLength(2);
  });

  test('choosing a category speaks the nearest place with its building and floor', async () => {
    const app = await renderWithCafes([
      {...cafes[0], buildingName: 'Hanbit Tower', floor: -1},
      cafes[1],
    ]);

    await pressControl('Toilet');

    expect(await getLastSpeech(app)).toBe(
      "2 places. Nearest: Cafe S, 6 o'clock, 50 meters, Hanbit Tower, Basement 1.",
    );
  });

  test('choosing a category speaks what is nearest now, after a small move', async () => {
    const app = await renderWithCafes(cafes);
    await app.setConditions({position: offsetCoordinates(START, 0, 10)});

    await pressControl('Café');

    expect(await getLastSpeech(app)).toContain('Nearest: Cafe N,');
  });

  test('from 200% text, the map follows the rows', async () => {
    await renderWithCafes(cafes, {settings: {textScale: 2}});

    const elements = screen.root.findAll(
      ({props}) => props.testID === 'map' || props.children === 'Cafe N',
    );

    expect(elements.at(-1).props.testID).toBe('map');
  });

  test('without a heading, rows keep their distance and the walker is told to turn', async () => {
    const app = await renderWithCafes(cafes, {headingDeg: null});

    expect(await getLastSpeech(app)).toBe('Heading unavailable, turn slowly');
    expect(getRowLabels()[0]).toBe('Cafe S, 50 meters');
  });

  test('a compass update re-renders only the dials and hour labels that change, of 50 rows', async () => {
    // A list tall enough to mount every row.
    const listSize = {x: 0, y: 0, width: 400, height: 6000};
    const {
      measureParentSize,
    } = require('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
    const measureDefaultSize = measureParentSize.getMockImplementation();
    measureParentSize.mockImplementation(() => listSize);
    const renderText = jest.spyOn(require('@/components/AppText'), 'AppText');
    const renderHand = jest.spyOn(
      require('@/components/ClockHand'),
      'ClockHand',
    );
    const app = await renderWithCafes(
      Array.from({length: 50}, (_, index) =>
        createCafe(`Cafe ${index}`, index * 7.2, 100 + index),
      ),
    );
    await advanceTime(1000);
    measureParentSize.mockImplementation(measureDefaultSize);
    const labels = getRowLabels();
    renderText.mockClear();
    renderHand.mockClear();

    act(() => app.runtime.store.set(headingDegAtom, 15));

    const changedCount = getRowLabels().filter(
      label => !labels.includes(label),
    ).length;
    expect([labels.length, changedCount]).toEqual([50, 12]);
    expect(renderHand).toHaveBeenCalledTimes(changedCount);
    expect(renderText.mock.calls.map(([{children}]) => children)).toEqual(
      Array(changedCount).fill(expect.stringContaining("o'clock")),
    );
  });
});

describe('without the server', () => {
  test('a slow call gives way to saved data after 6 s', async () => {
    const app = await renderWithCafes([createCafe('Cafe E', 90, 30)]);
    await app.restart({backendMode: 'slow'});

    await advanceTime(4500);
    expect(screen.queryByText('Cafe E')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(/^Saved data/)).toBeOnTheScreen();
  });

  test('the list returns by itself with the network', async () => {
    const app = await renderAround({backendMode: 'offline'});
    await screen.findByText('Facilities unavailable');

    await app.setConditions({backendMode: 'normal'});

    expect(await screen.findByText(/^Nothing within/)).toBeOnTheScreen();
  });

  test('a retry that fails says so again', async () => {
    const app = await renderAround({backendMode: 'refusing'});

    await pressControl('Try again');
    await advanceTime(SPEECH_DURATION_MS);

    expect(app.log.getTexts('speech')).toEqual([
      'Facilities unavailable.',
      'Try again',
      'Facilities unavailable.',
    ]);
  });
});

describe('Where am I', () => {
  test('speaks the street and the landmark with hour and distance', async () => {
    const app = await renderAround({
      backend: {
        reverseGeocode: async () => ({
          street: {...offsetCoordinates(START, 270, 15), name: 'Hanbit-daero'},
          landmark: createCafe('Cafe E', 90, 30),
        }),
      },
    });

    await pressControl('Where am I');

    expect(await getLastSpeech(app)).toBe(
      "Near Hanbit-daero, 9 o'clock, 15 meters. Cafe E, 3 o'clock, 30 meters.",
    );
  });

  test('offline, speaks the nearest cached place', async () => {
    const app = await renderWithCafes([createCafe('Cafe E', 90, 30)]);
    await app.setConditions({backendMode: 'offline'});

    await pressControl('Where am I');

    expect(await getLastSpeech(app)).toBe(
      "Saved data. Cafe E, 3 o'clock, 30 meters.",
    );
  });

  test('a late answer is spoken although the fix has jumped meanwhile', async () => {
    let resolveReply;
    const app = await renderAround({
      backend: {
        reverseGeocode: () => new Promise(resolve => (resolveReply = resolve)),
      },
    });
    await pressControl('Where am I');
    await app.setConditions({position: offsetCoordinates(START, 180, 60)});
    expect(screen.getByText('Looking it up')).toBeOnTheScreen();

    resolveReply({street: null, landmark: createCafe('Cafe N', 0, 30)});

    expect(await getLastSpeech(app)).toBe("Cafe N, 12 o'clock, 90 meters.");
  });

  test('the answer is removed once the walker has left the spot', async () => {
    const app = await renderAround();
    await pressControl('Where am I');
    await screen.findByText(/^Near /);

    await app.setConditions({position: offsetCoordinates(START, 0, 60)});

    expect(screen.queryByText(/^Near /)).toBeNull();
  });
});

test('a repeated arrival gives the clock hour from the current heading', async () => {
  const place = createCafe('Cafe E', 90, 30);
  const entrance = {
    ...offsetCoordinates(START, 90, 10),
    label: 'Main entrance',
    stepFree: false,
  };
  const route = createTestRoute([[90, 10]]);
  const app = await renderAround();
  act(() => app.runtime.store.set(arrivedPlanAtom, {route, place, entrance}));
  await app.setConditions({headingDeg: 180});

  await pressControl('Repeat the arrival message');

  expect(await getLastSpeech(app)).toBe(
    "You have arrived. Main entrance, 9 o'clock, 10 meters, Has steps.",
  );
});
