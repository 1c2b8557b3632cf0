import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';

import {REPOSITORY_ROOT, readText, resolvePath} from '../../scripts/repository';

export const PACKAGE_JSON = JSON.parse(readText('package.json'));
export const APP_NAME = JSON.parse(readText('app.json')).name;

export function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** The font families that the app's text styles name. */
export const FONT_FAMILIES = findMatches(
  readText('src/theme/typography.ts'),
  /'(Pretendard-\w+)'/g,
);

/** The top-level asset directory from which the map loads its tiles. */
export const [MAP_DIRECTORY_NAME] = findMatches(
  readText('src/services/native/mapRenderer.tsx'),
  /'asset:\/\/(\w+)\//g,
);

export function listFiles(directory) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => resolvePath(entry.parentPath, entry.name));
}

/** Every element becomes an array. Throws if the file is not well-formed. */
export function parseXmlFile(filePath) {
  const text = readText(filePath);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(text);
}

/** Runs a package's script in the repository root and returns its output. */
export function runNodeScript(modulePath, args, environment = {}) {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...args],
    {
      cwd: REPOSITORY_ROOT,
      env: {...process.env, ...environment},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
