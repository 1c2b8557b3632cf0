import {pointToTile} from '@mapbox/tilebelt';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {MAP_TILES, offsetCoordinates, SERVICE_AREAS} from '@gilnoon/domain';

import {UserError} from '../UserError';
import {writeTiles} from './writeTiles';

const FIRST_AREA = SERVICE_AREAS[0];
const LAST_AREA = SERVICE_AREAS.at(-1);

let outputDirectory;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'gilnoon-tiles-'));
});

afterEach(() => rm(outputDirectory, {recursive: true}));

function createRoad(position) {
  return [
    {type: 'node', id: 1, ...offsetCoordinates(position, 270, 100)},
    {type: 'node', id: 2, ...offsetCoordinates(position, 90, 100)},
    {type: 'way', id: 1, refs: [1, 2], tags: {highway: 'primary'}},
  ];
}

function writeRoad(position, isSample = false) {
  return writeTiles({osm: [createRoad(position)], outputDirectory, isSample});
}

function getTilePath({lat, lon}, zoom) {
  const [x, y] = pointToTile(lon, lat, zoom);
  return path.join('tiles', `${zoom}`, `${x}`, `${y}.pbf`);
}

async function listFiles() {
  return (await readdir(outputDirectory, {recursive: true})).sort();
}

test.each(SERVICE_AREAS.map(area => [area.id, area]))(
  '%s gets tiles at both ends of the zoom range',
  async (_, {center}) => {
    await writeRoad(center);

    expect(await listFiles()).toEqual(
      expect.arrayContaining([
        getTilePath(center, MAP_TILES.minZoom),
        getTilePath(center, MAP_TILES.maxZoom),
      ]),
    );
  },
);

test('a tile is uncompressed and names the road layer', async () => {
  await writeRoad(FIRST_AREA.center);

  const tile = await readFile(
    path.join(
      outputDirectory,
      getTilePath(FIRST_AREA.center, MAP_TILES.maxZoom),
    ),
  );
  expect(tile.includes(MAP_TILES.roadLayer)).toBe(true);
});

test.each([true, false])('the manifest records isSample %s', async isSample => {
  await writeRoad(FIRST_AREA.center, isSample);

  const manifest = await readFile(
    path.join(outputDirectory, 'manifest.json'),
    'utf8',
  );
  expect(JSON.parse(manifest)).toEqual({isSample});
});

test('a second run removes the tiles of the first', async () => {
  await writeRoad(FIRST_AREA.center);
  await writeRoad(LAST_AREA.center);

  expect(await listFiles()).not.toContain(
    getTilePath(FIRST_AREA.center, MAP_TILES.maxZoom),
  );
});

test('other files in the output directory are kept', async () => {
  await writeFile(path.join(outputDirectory, 'LICENSE.txt'), '');
  await writeRoad(FIRST_AREA.center);

  expect((await readdir(outputDirectory)).sort()).toEqual([
    'LICENSE.txt',
    'manifest.json',
    'tiles',
  ]);
});

test('a source that fails midway leaves the old tiles', async () => {
  await writeRoad(FIRST_AREA.center);
  const expectedFiles = await listFiles();
  function* readTruncatedSource() {
    yield createRoad(LAST_AREA.center);
    throw new Error('truncated');
  }

  await expect(
    writeTiles({osm: readTruncatedSource(), outputDirectory, isSample: false}),
  ).rejects.toThrow('truncated');
  expect(await listFiles()).toEqual(expectedFiles);
});

test('data outside every service area is refused and leaves the old tiles', async () => {
  await writeRoad(FIRST_AREA.center);
  const expectedFiles = await listFiles();

  await expect(writeRoad({lat: 35.115, lon: 129.042})).rejects.toThrow(
    UserError,
  );
  expect(await listFiles()).toEqual(expectedFiles);
});
