import {SAMPLE_ELEMENTS} from '../../../dev/sampleMap';
import {
  createSampleDatabase,
  hashTables,
} from '../../../test/server/sampleDatabase';
import {waitUntil} from '../../../test/server/waitUntil';
import {readDataset} from '../database/dataset';
import {withClient} from '../database/withClient';
import {importMapData} from './importMapData';
import {readOsmFile} from './osm/readOsmFile';

const ONE_CAFE = [
  {
    type: 'node',
    id: 1,
    lat: 37.498,
    lon: 127.028,
    tags: {amenity: 'cafe', name: '새 카페'},
  },
];

let database;
beforeAll(async () => {
  database = await createSampleDatabase();
});
afterAll(() => database?.drop());

function runImport(options) {
  return importMapData({
    databaseUrl: database.url,
    osm: [ONE_CAFE],
    isSample: false,
    ...options,
  });
}

async function countPlaces() {
  const {rowCount} = await withClient(database.url, client =>
    client.query('SELECT FROM place'),
  );
  return rowCount;
}

/** Blocks an import at its last write, when every stage has replaced its rows, runs `callback`, then kills the import. */
function killImportBeforeCommit(callback) {
  return withClient(database.url, async client => {
    await client.query('BEGIN; LOCK TABLE dataset IN SHARE MODE');
    const outcome = runImport({}).then(
      () => 'committed',
      () => 'failed',
    );
    const findBlockedBackends = () =>
      client.query(
        "SELECT pid FROM pg_locks WHERE relation = 'dataset'::regclass AND NOT granted",
      );
    await waitUntil(async () => (await findBlockedBackends()).rowCount > 0);
    const [{pid}] = (await findBlockedBackends()).rows;
    await callback();
    await client.query('SELECT pg_terminate_backend($1)', [pid]);
    return outcome;
  });
}

test('an unreadable OSM file leaves the previous data', async () => {
  const expectedHashes = await hashTables(database.url);
  await expect(
    runImport({osm: readOsmFile('missing.osm.pbf')}),
  ).rejects.toThrow('missing.osm.pbf');
  expect(await hashTables(database.url)).toEqual(expectedHashes);
});

test('readers see the previous data while an import runs and after it is killed', async () => {
  const expectedHashes = await hashTables(database.url);
  const outcome = await killImportBeforeCommit(async () => {
    expect(await hashTables(database.url)).toEqual(expectedHashes);
  });
  expect(outcome).toBe('failed');
  expect(await hashTables(database.url)).toEqual(expectedHashes);
});

test('a second import waits for the first and then replaces its data', async () => {
  const secondLog = [];
  let secondImport;
  async function* streamSampleWhileSecondImportStarts() {
    secondImport = runImport({log: line => secondLog.push(line)});
    await waitUntil(() =>
      secondLog.includes('Waiting for another import to finish'),
    );
    yield SAMPLE_ELEMENTS;
  }
  await runImport({osm: streamSampleWhileSecondImportStarts(), isSample: true});
  await secondImport;
  expect(await countPlaces()).toBe(1);
  expect(await withClient(database.url, readDataset)).toEqual({
    isSample: false,
  });
});
