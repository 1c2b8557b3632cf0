import {findBundleProblems} from './findBundleProblems';

const BUNDLE = {
  platform: 'ios',
  bytecodeBytes: 5_999_999,
  modulePaths: ['index.js', 'src/App.tsx', 'node_modules/uuid/test/v4.js'],
};

test('accepts app modules and libraries under the size limit', () => {
  expect(findBundleProblems(BUNDLE)).toEqual([]);
});

test.each([
  'dev/phone/index.js',
  'test/fakes/clock.ts',
  'server/src/main.ts',
  'src/guidance/engine.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('refuses the module %s', modulePath => {
  const modulePaths = [...BUNDLE.modulePaths, modulePath];
  expect(findBundleProblems({...BUNDLE, modulePaths})).toEqual([
    `The ios bundle contains ${modulePath}.`,
  ]);
});

test('refuses 6 MB of bytecode', () => {
  expect(findBundleProblems({...BUNDLE, bytecodeBytes: 6_000_000})).toEqual([
    expect.stringContaining('has 6000000 bytes'),
  ]);
});

test('refuses module paths that are not relative to the repository', () => {
  expect(
    findBundleProblems({...BUNDLE, modulePaths: ['/app/index.js']}),
  ).toEqual([expect.stringContaining('does not list index.js')]);
});
