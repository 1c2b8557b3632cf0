import fc from 'fast-check';

import {BackendError} from '@/api/BackendApi';
import {createRepositories} from '@/storage/createRepositories';
import {getDistanceM, offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../dev/sampleMap';
import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {createFakeDatabase} from '../../test/fakes/createFakeDatabase';
import {getCell, getCellCoverage, getCellWithNeighbors} from './geohashCell';
import {MIN_MOVE_M} from './listOrigin';
import {loadFacilities} from './loadFacilities';

const HOUR_MS = 60 * 60 * 1000;
const START_MS = Date.parse('2027-01-10T00:00:00.000Z');
const [CELL, NEIGHBOR_CELL] = getCellWithNeighbors(
  getCell(SAMPLE_POSITIONS.gangnam),
);
const CAFE = getSamplePlace('Zelkova Coffee');
const TEAHOUSE = getSamplePlace('Corner Teahouse');
const OFFLINE = new BackendError('offline', 'No network.');

let nowMs;
let database;
let cache;
const clock = {now: () => nowMs};

beforeEach(() => {
  nowMs = START_MS;
  database = createFakeDatabase();
  cache = createRepositories({database, clock}).facilityCache;
});

async function loadOnline(places, cell = CELL) {
  const api = {fetchNearbyPlaces: async () => places};
  const facilities = await loadFacilities(
    {api, cache, clock},
    {cell, category: 'cafe'},
  );
  // The cache is written in the background.
  await cache.deleteExpired().catch(() => {});
  return facilities;
}

function loadOffline(cell = CELL, category = 'cafe') {
  const api = {fetchNearbyPlaces: () => Promise.reject(OFFLINE)};
  return loadFacilities({api, cache, clock}, {cell, category});
}

test('the request for a cell covers 300 m around anyone in it', () => {
  fc.assert(
    fc.property(
      fc.double({min: 33, max: 39, noNaN: true}),
      fc.double({min: 124, max: 132, noNaN: true}),
      fc.integer({min: 0, max: 359}),
      (lat, lon, bearingDeg) => {
        const {position, radiusM} = getCellCoverage(getCell({lat, lon}));
        const place = offsetCoordinates(
          {lat, lon},
          bearingDeg,
          300 + MIN_MOVE_M,
        );
        expect(getDistanceM(position, place)).toBeLessThanOrEqual(radiusM);
      },
    ),
    {seed: 1},
  );
});

test("the server's reply wins over the cache", async () => {
  await loadOnline([CAFE]);
  expect(await loadOnline([TEAHOUSE])).toEqual({
    places: [TEAHOUSE],
    cachedAtMs: null,
  });
});

test('an entry serves until just under 24 hours', async () => {
  await loadOnline([CAFE]);
  nowMs += 24 * HOUR_MS - 1;
  expect(await loadOffline()).toEqual({places: [CAFE], cachedAtMs: START_MS});
});

test.each([24, -24])(
  'an entry is deleted once the clock has moved %i hours',
  async hours => {
    await loadOnline([CAFE]);
    nowMs += hours * HOUR_MS;
    await expect(loadOffline()).rejects.toBe(OFFLINE);
    expect(await database.query({sql: 'SELECT * FROM facility_cache'})).toEqual(
      [],
    );
  },
);

test('an entry does not serve another category', async () => {
  await loadOnline([CAFE]);
  await expect(loadOffline(CELL, 'toilet')).rejects.toBe(OFFLINE);
});

test('an entry does not serve a distant cell', async () => {
  await loadOnline([CAFE]);
  await expect(loadOffline(getCell(SAMPLE_POSITIONS.sinchon))).rejects.toBe(
    OFFLINE,
  );
});

test('neighboring cells are merged, with the newest copy of each place', async () => {
  const renamedCafe = {...CAFE, name: 'Renamed'};
  await loadOnline([CAFE, TEAHOUSE], NEIGHBOR_CELL);
  nowMs += HOUR_MS;
  await loadOnline([renamedCafe]);
  expect(await loadOffline()).toEqual({
    places: [renamedCafe, TEAHOUSE],
    cachedAtMs: START_MS,
  });
});

test('a damaged entry does not hide its neighbors', async () => {
  await loadOnline([CAFE]);
  await database.executeTransaction([
    {sql: `UPDATE facility_cache SET places_json = '[{'`},
  ]);
  await loadOnline([TEAHOUSE], NEIGHBOR_CELL);
  expect((await loadOffline()).places).toEqual([TEAHOUSE]);
});

test('a failed cache write does not fail the list', async () => {
  jest
    .spyOn(database, 'executeTransaction')
    .mockRejectedValue(new Error('full'));
  expect((await loadOnline([CAFE])).places).toEqual([CAFE]);
});
