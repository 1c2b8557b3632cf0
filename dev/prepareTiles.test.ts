import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {prepareTiles} from './prepareTiles';

let outputDirectory;
let manifestPath;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'gilnoon-tiles-'));
  manifestPath = path.join(outputDirectory, 'manifest.json');
});

afterEach(() => rmSync(outputDirectory, {recursive: true}));

test('writes tiles that are marked as the sample', async () => {
  await prepareTiles(outputDirectory, {isSample: true}, () => {});
  expect(JSON.parse(readFileSync(manifestPath, 'utf8'))).toEqual({
    isSample: true,
  });
});

test('keeps real tiles', async () => {
  writeFileSync(manifestPath, JSON.stringify({isSample: false}));
  await prepareTiles(outputDirectory, {isSample: true}, () => {});
  expect(readdirSync(outputDirectory)).toEqual(['manifest.json']);
});

test('draws no invented streets under an imported map', async () => {
  const log = jest.fn();
  await prepareTiles(outputDirectory, {isSample: false}, log);
  expect(readdirSync(outputDirectory)).toEqual([]);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('npm run tiles'));
});
