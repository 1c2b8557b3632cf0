// Builds both release bundles as Gradle and Xcode do: Metro without minification, then Hermes.
import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {reportProblems} from '../reportProblems';
import {REPOSITORY_ROOT, readText, resolvePath} from '../repository';
import {type Bundle, findBundleProblems} from './findBundleProblems';

const OUTPUT_DIRECTORY = resolvePath('build/bundle');

const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Exits if the program fails; its own output says why. */
function runProgram(programPath: string, args: string[]): void {
  const {error, status} = spawnSync(programPath, args, {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function readModulePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readText(sourceMapPath));
  return sources.map(source =>
    path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/'),
  );
}

function buildBundle(platform: string): Bundle {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runProgram(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.js.map`,
  ]);
  runProgram(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
      {paths: [require.resolve('react-native')]},
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${basePath}.hbc`,
      `${basePath}.js`,
    ],
  );
  return {
    platform,
    bytecodeBytes: statSync(`${basePath}.hbc`).size,
    modulePaths: readModulePaths(`${basePath}.js.map`),
  };
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  console.log(
    `build/bundle/${platform}.hbc: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB, ${bundle.modulePaths.length} modules`,
  );
  reportProblems(findBundleProblems(bundle));
}
