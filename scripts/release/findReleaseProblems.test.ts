import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {findReleaseProblems} from './findReleaseProblems';

const SIGNING_ENVIRONMENT = {
  GILNOON_KEYSTORE_FILE: 'upload.keystore',
  GILNOON_KEYSTORE_PASSWORD: 'store password',
  GILNOON_KEY_ALIAS: 'upload',
  GILNOON_KEY_PASSWORD: 'key password',
};

let mapDirectory;

function writeManifest(manifest) {
  writeFileSync(
    path.join(mapDirectory, 'manifest.json'),
    JSON.stringify(manifest),
  );
}

function findProblems(overrides = {}) {
  return findReleaseProblems({
    isAndroid: true,
    apiUrl: 'https://api.example.com',
    mapDirectory,
    environment: SIGNING_ENVIRONMENT,
    ...overrides,
  });
}

beforeEach(() => {
  mapDirectory = mkdtempSync(path.join(tmpdir(), 'gilnoon-release-'));
  mkdirSync(path.join(mapDirectory, 'tiles/15/1'), {recursive: true});
  writeFileSync(path.join(mapDirectory, 'tiles/15/1/1.pbf'), 'tile');
  writeManifest({isSample: false});
});

afterEach(() => rmSync(mapDirectory, {recursive: true}));

test('accepts an HTTPS address, real tiles and an upload key', () => {
  expect(findProblems()).toEqual([]);
});

test('refuses an empty address', () => {
  expect(findProblems({apiUrl: ''})).toEqual([
    expect.stringContaining('API_URL is empty'),
  ]);
});

test.each(['http://localhost:3000', 'api.example.com', 'https://'])(
  'refuses the address %s',
  apiUrl => {
    expect(findProblems({apiUrl})).toEqual([
      expect.stringContaining(`API_URL=${apiUrl} is not an HTTPS address`),
    ]);
  },
);

test.each(['manifest.json', 'tiles', 'tiles/15/1/1.pbf'])(
  'refuses a map without %s',
  name => {
    rmSync(path.join(mapDirectory, name), {recursive: true});
    expect(findProblems()).toEqual([expect.stringContaining('no map tiles')]);
  },
);

test('refuses the sample map', () => {
  writeManifest({isSample: true});
  expect(findProblems()).toEqual([expect.stringContaining('the sample map')]);
});

test('names the missing signing variable', () => {
  const environment = {...SIGNING_ENVIRONMENT, GILNOON_KEY_PASSWORD: ''};
  expect(findProblems({environment})).toEqual([
    'The signing key is not configured. Set GILNOON_KEY_PASSWORD.',
  ]);
});

test('refuses the debug key', () => {
  const environment = {
    ...SIGNING_ENVIRONMENT,
    GILNOON_KEY_ALIAS: 'AndroidDebugKey',
  };
  expect(findProblems({environment})).toEqual([
    expect.stringContaining('is the debug key'),
  ]);
});

test('needs no Android key for iOS', () => {
  expect(findProblems({isAndroid: false, environment: {}})).toEqual([]);
});

test('refuses another entry file', () => {
  const environment = {ENTRY_FILE: 'dev/phone/index.js'};
  expect(findProblems({isAndroid: false, environment})).toEqual([
    expect.stringContaining('replaces index.js'),
  ]);
});
