import {randomUUID} from 'node:crypto';

import {createSavedPlace} from '../../test/createSavedPlace';
import {createFakeDatabase} from '../../test/fakes/createFakeDatabase';
import {createRepositories} from './createRepositories';

const library = createSavedPlace('Gangnam Library');
let database;
let repository;

beforeEach(async () => {
  database = createFakeDatabase();
  repository = createRepositories({database, clock: Date}).savedPlaces;
  await repository.insert(library);
});

test('returns a saved place whole', async () => {
  expect(await repository.findAll()).toEqual([library]);
});

test('saving a place again keeps the first record', async () => {
  await repository.insert({...library, id: randomUUID(), customName: 'Again'});
  expect(await repository.findAll()).toEqual([library]);
});

test('two places can have the same name', async () => {
  const cafe = createSavedPlace('Zelkova Coffee');
  await repository.insert({...cafe, customName: library.customName});
  expect(await repository.findAll()).toHaveLength(2);
});

test.each(['집', '007', "'); DROP TABLE saved_place; --", '🦮'.repeat(60)])(
  'stores the name %s as it is',
  async customName => {
    await repository.rename(library.id, customName);
    expect(await repository.findAll()).toEqual([{...library, customName}]);
  },
);

test.each(['', '   ', '가'.repeat(61)])(
  'refuses the name "%s" and keeps the old one',
  async customName => {
    await expect(repository.rename(library.id, customName)).rejects.toThrow();
    expect(await repository.findAll()).toEqual([library]);
  },
);

test('a row with damaged JSON keeps its name and position', async () => {
  await database.executeTransaction([
    {sql: `UPDATE saved_place SET place_json = '{"id":'`},
  ]);
  const {customName, lat, lon} = library;
  expect(await repository.findAll()).toMatchObject([
    {customName, place: {lat, lon, entrances: []}},
  ]);
});
