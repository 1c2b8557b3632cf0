import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import {createSqlJsDatabase} from '../../dev/standIns/simulatedStorage';
import {createRepositories} from './createRepositories';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';

/** Written by schema version 1. It stands for the phones in use and is never regenerated. */
const VERSION_1_PATH = path.join(
  __dirname,
  '../../test/fixtures/database-v1.sqlite',
);
const ADD_COLUMN = 'ALTER TABLE saved_place ADD COLUMN note TEXT';
const clock = {now: () => Date.parse('2027-01-09T10:00:00.000Z')};

function openVersion1Database() {
  return createSqlJsDatabase(
    initSqlJs().then(
      ({Database}) => new Database(readFileSync(VERSION_1_PATH)),
    ),
  );
}

test('a version 1 database opens with its saved places and their entrances', async () => {
  const {savedPlaces} = createRepositories({
    database: openVersion1Database(),
    clock,
  });
  expect(await savedPlaces.findAll()).toMatchObject([
    {
      id: 'c94d2e18-30b6-4f7a-8e51-6a0b9d7c3f25',
      customName: "Mom's café",
      createdAt: '2027-01-09T09:00:00.000Z',
      place: {name: '느티나무 커피', category: 'cafe'},
    },
    {
      customName: '공부하는 곳 📚',
      place: {
        name: '강남도서관',
        openingHours: '09:00-18:00',
        entrances: [{stepFree: true}, {stepFree: false}, {stepFree: null}],
      },
    },
  ]);
});

test('a version 1 database opens with its facility cache', async () => {
  const {facilityCache} = createRepositories({
    database: openVersion1Database(),
    clock,
  });
  expect(await facilityCache.findFresh(['wydm6d6:cafe'])).toMatchObject([
    {places: [{name: '모퉁이 찻집'}]},
  ]);
});

test('a new migration runs once and keeps the rows', async () => {
  const database = openVersion1Database();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  expect(await database.query({sql: 'SELECT note FROM saved_place'})).toEqual([
    {note: null},
    {note: null},
  ]);
});

test('a migration that fails halfway changes nothing', async () => {
  const database = openVersion1Database();
  await expect(
    migrateDatabase(database, [
      ...MIGRATIONS,
      ['DELETE FROM saved_place', 'NOT SQL'],
    ]),
  ).rejects.toThrow('syntax error');
  const {savedPlaces} = createRepositories({database, clock});
  expect(await savedPlaces.findAll()).toHaveLength(2);
});

test('a database from a later release is refused', async () => {
  const database = openVersion1Database();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  await expect(migrateDatabase(database)).rejects.toThrow(
    `newer than the supported version ${MIGRATIONS.length}`,
  );
});

test('a migration that failed is tried again by the next statement', async () => {
  const database = openVersion1Database();
  jest.spyOn(database, 'query').mockRejectedValueOnce(new Error('locked'));
  const {savedPlaces} = createRepositories({database, clock});
  await expect(savedPlaces.findAll()).rejects.toThrow('locked');
  expect(await savedPlaces.findAll()).toHaveLength(2);
});
