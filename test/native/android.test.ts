import {existsSync} from 'node:fs';
import path from 'node:path';

import {readText, resolvePath} from '../../scripts/repository';
import {
  APP_NAME,
  FONT_FAMILIES,
  MAP_DIRECTORY_NAME,
  findMatches,
  listFiles,
  parseXmlFile,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const [manifest] = parseXmlFile(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const appGradle = readText('android/app/build.gradle');

/** The resources that a file defines, as `type/name`. */
function getResourceNames(filePath) {
  const document = parseXmlFile(filePath);
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(document.resources[0]).flatMap(([tag, elements]) =>
    elements.map(element => `${tag}/${element.name}`),
  );
}

const resourceFiles = listFiles(`${MAIN_DIRECTORY}/res`);
const resourceNames = resourceFiles.flatMap(getResourceNames);

function getPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(element => element['tools:node'] === mergeRule)
    .map(element => element['android:name'].replace('android.permission.', ''))
    .sort();
}

test('requests only the permissions that the app uses', () => {
  expect(getPermissions(undefined)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("removes notifee's alarm and boot permissions", () => {
  expect(getPermissions('remove')).toEqual(
    expect.arrayContaining(['RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM']),
  );
});

test("gives notifee's foreground service the location type", () => {
  expect(application.service).toEqual([
    expect.objectContaining({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    }),
  ]);
});

test('can query speech engines', () => {
  expect(manifest.queries[0].intent[0].action).toEqual([
    {'android:name': 'android.intent.action.TTS_SERVICE'},
  ]);
});

test('opts out of cloud backup', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('defines every resource that the manifest or another resource names', () => {
  const references = [MANIFEST_PATH, ...resourceFiles]
    .flatMap(file => findMatches(readText(file), /[">]@(\w+\/\w+)/g))
    // The abc_ resources come from AppCompat.
    .filter(reference => !reference.includes('/abc_'));
  expect(references).toContain('mipmap/ic_launcher');
  expect(references.filter(name => !resourceNames.includes(name))).toEqual([]);
});

test('defines the notification icon', () => {
  const [iconName] = findMatches(
    readText('src/services/native/displayNotification.ts'),
    /smallIcon: '(\w+)'/g,
  );
  expect(resourceNames).toContain(`drawable/${iconName}`);
});

test.each([
  ['values', 'Gilnoon'],
  ['values-ko', '길눈'],
])('names the app in %s', (directory, name) => {
  const {resources} = parseXmlFile(
    `${MAIN_DIRECTORY}/res/${directory}/strings.xml`,
  );
  expect(resources[0].string).toEqual([{name: 'app_name', '#text': name}]);
});

test('starts the component that index.js registers', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/kr/gilnoon/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${APP_NAME}"`);
});

test.each([
  MAP_DIRECTORY_NAME,
  ...FONT_FAMILIES.map(family => `fonts/${family}.otf`),
])('bundles the asset %s', assetPath => {
  const [assetsDirectory] = findMatches(appGradle, /assets\.srcDir "(.+)"/g);
  expect(
    existsSync(resolvePath('android/app', assetsDirectory, assetPath)),
  ).toBe(true);
});

test('signs each build type with its own key', () => {
  expect(
    findMatches(appGradle, /(\w+ \{\s+signingConfig \S+)/g).map(block =>
      block.replace(/\s+/g, ' '),
    ),
  ).toEqual([
    'debug { signingConfig signingConfigs.debug',
    'release { signingConfig signingConfigs.release',
  ]);
});
