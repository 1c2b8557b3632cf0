import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';

import {readText, resolvePath} from '../../scripts/repository';
import {
  APP_NAME,
  FONT_FAMILIES,
  MAP_DIRECTORY_NAME,
  PACKAGE_JSON,
  findMatches,
  listFiles,
  parseXmlFile,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Gilnoon/Images.xcassets';

const info = plist.parse(readText('ios/Gilnoon/Info.plist'));
const projectText = readText('ios/Gilnoon.xcodeproj/project.pbxproj');
const {objects} = parseXcodeProject(projectText);

function getObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function getBuildPhaseFileNames(isa) {
  const [phase] = getObjects(isa);
  return phase.files.map(id => objects[objects[id].fileRef].name);
}

function readLocalizedStrings(language) {
  const lines = readText(`ios/Gilnoon/${language}.lproj/InfoPlist.strings`)
    .trim()
    .split('\n');
  return Object.fromEntries(
    lines.map(line => line.match(/^"([^"]+)" = "([^"]+)";$/).slice(1)),
  );
}

describe('Xcode project', () => {
  test('defines every object that it references', () => {
    const ids = findMatches(projectText, /\b([0-9A-F]{24})\b/g);
    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('references only files that exist', () => {
    const missingPaths = getObjects('PBXFileReference')
      .filter(file => file.sourceTree === '<group>')
      // `pod install` writes the xcconfig files.
      .filter(file => !file.path.endsWith('.xcconfig'))
      .map(file => resolvePath('ios', file.path))
      .filter(filePath => !existsSync(filePath));
    expect(missingPaths).toEqual([]);
  });

  test('copies the fonts, the map, the strings and the privacy manifest', () => {
    expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...info.UIAppFonts,
        MAP_DIRECTORY_NAME,
        `${info.UILaunchStoryboardName}.storyboard`,
        'Images.xcassets',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  test('compiles the scene delegate that Info.plist names', () => {
    const [{UISceneDelegateClassName}] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, className] = UISceneDelegateClassName.split('.');
    expect(getBuildPhaseFileNames('PBXSourcesBuildPhase')).toContain(
      `${className}.swift`,
    );
  });

  test('runs the release check', () => {
    const [target] = getObjects('PBXNativeTarget');
    expect(target.buildPhases.map(id => objects[id].shellScript)).toContain(
      '"$SRCROOT/check-release.sh"\n',
    );
  });

  test("has package.json's version in both configurations", () => {
    expect(findMatches(projectText, /MARKETING_VERSION = (.+);/g)).toEqual([
      PACKAGE_JSON.version,
      PACKAGE_JSON.version,
    ]);
  });

  test('starts the component that index.js registers', () => {
    expect(readText('ios/Gilnoon/SceneDelegate.swift')).toContain(
      `withModuleName: "${APP_NAME}"`,
    );
  });
});

describe('Info.plist', () => {
  test("registers the fonts that the app's text styles name", () => {
    expect(info.UIAppFonts).toEqual(
      FONT_FAMILIES.map(family => `${family}.otf`),
    );
  });

  test('declares the audio and location background modes', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('forbids cleartext requests to the internet', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('has the same texts as the English strings', () => {
    expect({
      ...info,
      ...info.NSLocationTemporaryUsageDescriptionDictionary,
    }).toMatchObject(readLocalizedStrings('en'));
  });

  test('has the name and every usage description in Korean', () => {
    const keys = [
      'CFBundleDisplayName',
      ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
    ];
    expect(readLocalizedStrings('ko')).toEqual(
      Object.fromEntries(
        keys.map(key => [key, expect.stringMatching(/[가-힣]/)]),
      ),
    );
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    plist.parse(readText('ios/Gilnoon/PrivacyInfo.xcprivacy')),
  ).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
});

describe('asset catalog', () => {
  test('has every image that it names', () => {
    const imagePaths = listFiles(ASSET_CATALOG)
      .filter(filePath => filePath.endsWith('Contents.json'))
      .flatMap(filePath =>
        (JSON.parse(readText(filePath)).images ?? []).map(image =>
          path.join(path.dirname(filePath), image.filename),
        ),
      );
    expect(imagePaths.map(existsSync)).toEqual([true, true]);
  });

  test("has the launch screen's image and color", () => {
    const [{resources}] = parseXmlFile(
      'ios/Gilnoon/LaunchScreen.storyboard',
    ).document;
    const [{image, namedColor}] = resources;
    expect(listFiles(ASSET_CATALOG).map(path.dirname)).toEqual(
      expect.arrayContaining([
        resolvePath(ASSET_CATALOG, `${image[0].name}.imageset`),
        resolvePath(ASSET_CATALOG, `${namedColor[0].name}.colorset`),
      ]),
    );
  });

  test('has a 1024 px icon without transparency, as the App Store requires', () => {
    const png = readFileSync(
      resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/icon.png'),
    );
    const rgbColorType = 2;
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({width: 1024, height: 1024, colorType: rgbColorType});
  });
});
