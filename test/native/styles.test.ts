import {execFileSync} from 'node:child_process';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';

import {REPOSITORY_ROOT, readText} from '../../scripts/repository';
import {findMatches, listFiles} from './projectFiles';

function compileTailwind(os) {
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: REPOSITORY_ROOT,
      env: {...process.env, NATIVEWIND_OS: os},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Tailwind also generates classes for identifiers and comments, such as `filter`. */
function listWordsInStrings() {
  return listFiles('src')
    .filter(filePath => filePath.endsWith('.tsx'))
    .flatMap(filePath => findMatches(readText(filePath), /['"`](.*?)['"`]/g))
    .flatMap(text => text.split(' '));
}

function isComplete(rule) {
  return (
    rule !== undefined &&
    (rule.warnings ?? []).every(({property}) => property?.startsWith('-'))
  );
}

test('every class that styles the preview also styles the phone', () => {
  const {rules} = cssToReactNativeRuntime(compileTailwind('android'));
  const words = listWordsInStrings();
  const classNames = findMatches(
    compileTailwind('web'),
    /^\.((?:\\.|[\w-])+)/gm,
  )
    .map(selector => selector.replaceAll('\\', ''))
    .filter(name => words.includes(name) && !name.startsWith('web:'));

  expect(classNames).toContain('flex-1');
  expect(classNames.filter(name => !isComplete(rules[name]))).toEqual([]);
});
