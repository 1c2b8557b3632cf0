import {once} from 'node:events';

import {withClient} from '../../server/src/database/withClient';
import {createSampleDatabase} from './sampleDatabase';
import {spawnServer} from './spawnServer';
import {createTemporaryDatabase} from './temporaryDatabase';
import {waitUntil} from './waitUntil';

let database;
afterEach(() => database?.drop().then(() => (database = undefined)));

test('a malformed DATABASE_URL gets one line', async () => {
  await expect(spawnServer({DATABASE_URL: 'localhost'})).rejects.toThrow(
    /^Error: DATABASE_URL must have the form .*\n$/,
  );
});

test('a database that does not exist gets one line', async () => {
  const droppedDatabase = await createTemporaryDatabase();
  await droppedDatabase.drop();
  await expect(
    spawnServer({DATABASE_URL: droppedDatabase.url}),
  ).rejects.toThrow(
    /^Error: Cannot connect to PostgreSQL at DATABASE_URL: .*\n$/,
  );
});

test('an empty database gets one line with the import command', async () => {
  database = await createTemporaryDatabase();
  await expect(spawnServer({DATABASE_URL: database.url})).rejects.toThrow(
    /^Error: .* has no map data. Run: npm run import .*\n$/,
  );
});

test('the production server refuses the sample map', async () => {
  database = await createSampleDatabase();
  await expect(spawnServer({DATABASE_URL: database.url})).rejects.toThrow(
    'sample map',
  );
});

test('SIGTERM lets a request in progress finish, then exits with status 0', async () => {
  database = await createSampleDatabase({isSample: false});
  const {url, child} = await spawnServer({DATABASE_URL: database.url});
  const exit = once(child, 'exit');

  const response = await withClient(database.url, async client => {
    await client.query('BEGIN; LOCK TABLE place');
    const pendingResponse = fetch(
      `${url}/places/nearby?lat=37.498&lon=127.028`,
    );
    await waitUntil(
      async () =>
        (
          await client.query(
            "SELECT FROM pg_locks WHERE relation = 'place'::regclass AND NOT granted",
          )
        ).rowCount > 0,
    );
    child.kill('SIGTERM');
    await waitUntil(() =>
      fetch(`${url}/health`).then(
        () => false,
        () => true,
      ),
    );
    await client.query('COMMIT');
    return pendingResponse;
  });

  expect(response.status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
