import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';

import {readText} from '../../scripts/repository';
import {findMatches, listFiles, runNodeScript} from './projectFiles';

function compileTailwind(os) {
  return runNodeScript('tailwindcss/lib/cli', ['--input=global.css'], {
    NATIVEWIND_OS: os,
  });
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
