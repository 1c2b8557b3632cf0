import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {readOsmFile} from './readOsmFile';

// The three blocks of a PBF file with two invented nodes and one way.
const [HEADER_BLOCK, NODE_BLOCK, WAY_BLOCK] = [
  'AAAADQoJT1NNSGVhZGVyGDgQLBo0eJxT4vMvzg1OzkjNTdQNM9AzU+JySc0rTvXLT0ktbmLkzS/OzSzN1TfUMzTVMwAAMKgNWA==',
  'AAAACwoHT1NNRGF0YRhAEDMaPHic4xLkYuBiT8xNzcssqeRiSU5MSxWSE5LhYmJicuI48O3sU6YFcxi92Br2bt/NyRDEwsjEwAAATx4Niw==',
  'AAAACwoHT1NNRGF0YRgwECYaLHic4xLhYuBiz8hMzyhPrORiT8vPLwEyhPikeDiYhRgZpRiZnJiYmACijgcP',
].map(block => Buffer.from(block, 'base64'));
const VALID_FILE = Buffer.concat([HEADER_BLOCK, NODE_BLOCK, WAY_BLOCK]);

const directory = mkdtempSync(path.join(tmpdir(), 'gilnoon-osm-'));
const filePath = path.join(directory, 'map.osm.pbf');
afterAll(() => rmSync(directory, {recursive: true}));

async function readElements(content) {
  writeFileSync(filePath, content);
  const elements = [];
  for await (const batch of readOsmFile(filePath)) {
    elements.push(...batch);
  }
  return elements;
}

test('a valid file yields its elements', async () => {
  expect(await readElements(VALID_FILE)).toEqual([
    {type: 'node', id: 1, lat: 37.498, lon: 127.028, tags: {amenity: 'cafe'}},
    {type: 'node', id: 2, lat: 37.499, lon: 127.028},
    {type: 'way', id: 3, refs: [1, 2], tags: {highway: 'footway'}},
  ]);
});

test('a missing file is named', async () => {
  await expect(readOsmFile('missing.osm.pbf').next()).rejects.toThrow(
    'Cannot read missing.osm.pbf: the file does not exist.',
  );
});

test.each([
  ['an empty file', '', 'is not an OpenStreetMap PBF file'],
  [
    'an XML file',
    '<?xml version="1.0"?><osm/>',
    'is not an OpenStreetMap PBF file',
  ],
  [
    'a file cut inside a block',
    VALID_FILE.subarray(0, -5),
    'is truncated or corrupt',
  ],
  [
    'a file cut after its nodes',
    Buffer.concat([HEADER_BLOCK, NODE_BLOCK]),
    'contains no ways',
  ],
  [
    'a file with a corrupt block',
    Buffer.from(VALID_FILE).fill(0, VALID_FILE.length - 20),
    'is truncated or corrupt',
  ],
])('%s is refused by name', async (_description, content, expectedCause) => {
  await expect(readElements(content)).rejects.toThrow(
    `${filePath} ${expectedCause}`,
  );
});
