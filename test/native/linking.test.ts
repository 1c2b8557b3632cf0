import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {readText, resolvePath} from '../../scripts/repository';
import {
  PACKAGE_JSON,
  findMatches,
  listFiles,
  runNodeScript,
} from './projectFiles';

const {dependencies, project} = JSON.parse(
  runNodeScript('react-native/cli.js', ['config']),
);
const libraries = Object.values(dependencies);

describe('autolinking', () => {
  test('finds both projects', () => {
    expect(project).toMatchObject({
      android: {applicationId: 'kr.gilnoon.app', mainActivity: '.MainActivity'},
      ios: {xcodeProject: {name: expect.stringMatching(/^Gilnoon\./)}},
    });
  });

  test('links every dependency that has native code, and no dev dependency', () => {
    const nativeDependencies = Object.keys(PACKAGE_JSON.dependencies).filter(
      name =>
        name !== 'react-native' &&
        readdirSync(resolvePath('node_modules', name)).some(fileName =>
          fileName.endsWith('.podspec'),
        ),
    );
    expect(Object.keys(dependencies).sort()).toEqual(nativeDependencies.sort());
  });

  test.each(libraries)('links $name on both platforms', ({platforms}) => {
    expect(platforms).toMatchObject({
      android: {packageInstance: expect.stringMatching(/^new \w+/)},
      ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
    });
  });

  test('links no library that uses jcenter(), which Gradle 9 lacks', () => {
    const gradleFiles = libraries
      .map(({platforms}) => `${platforms.android.sourceDir}/build.gradle`)
      .filter(existsSync);
    expect(
      gradleFiles.filter(file => readText(file).includes('jcenter()')),
    ).toEqual([]);
  });

  test('the manifest requests or removes every permission of a linked library', () => {
    function readPermissions(filePath) {
      return findMatches(readText(filePath), /android\.permission\.(\w+)/g);
    }
    const libraryPermissions = libraries
      .flatMap(({platforms}) => listFiles(`${platforms.android.sourceDir}/src`))
      .filter(filePath => /main.AndroidManifest\w*\.xml$/.test(filePath))
      .flatMap(readPermissions);
    expect(readPermissions('android/app/src/main/AndroidManifest.xml')).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });
});

describe('codegen', () => {
  const specNames = libraries
    .map(({root}) => JSON.parse(readText(root, 'package.json')).codegenConfig)
    .filter(Boolean)
    .map(config => config.name);

  let outputDirectory;
  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'gilnoon-codegen-'));
  });
  afterEach(() => rmSync(outputDirectory, {recursive: true}));

  test.each(['android', 'ios'])('generates every spec for %s', platform => {
    runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    expect(listFiles(outputDirectory).map(file => path.basename(file))).toEqual(
      expect.arrayContaining(specNames.map(name => `${name}.h`)),
    );
  });
});
