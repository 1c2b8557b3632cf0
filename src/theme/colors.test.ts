import {wcagContrast} from 'culori';

import {THEME_NAMES} from '@gilnoon/domain';

import {type ColorToken, THEME_COLORS} from './colors';

type TokenPair = [foreground: ColorToken, background: ColorToken];

function pairWithGrounds(tokens: ColorToken[]): TokenPair[] {
  return tokens.flatMap((token): TokenPair[] => [
    [token, 'background'],
    [token, 'surface'],
  ]);
}

const TEXT_PAIRS: TokenPair[] = [
  ...pairWithGrounds([
    'text',
    'textMuted',
    'accent',
    'hazardText',
    'danger',
    'success',
  ]),
  ['onAccent', 'accent'],
  ['onHazard', 'hazard'],
  ['onDanger', 'danger'],
];

describe.each(THEME_NAMES)('the %s theme', themeName => {
  const colors = THEME_COLORS[themeName];

  function findPairsBelow(pairs: TokenPair[], minRatio: number) {
    return pairs.filter(
      ([foreground, background]) =>
        wcagContrast(colors[foreground], colors[background]) < minRatio,
    );
  }

  test('has at least 7:1 for text', () => {
    expect(findPairsBelow(TEXT_PAIRS, 7)).toEqual([]);
  });

  test('has at least 3:1 for control outlines', () => {
    expect(findPairsBelow(pairWithGrounds(['border']), 3)).toEqual([]);
  });
});
