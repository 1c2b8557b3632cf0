import en from './en';
import ko from './ko';

function flattenCatalog(value: unknown, path = ''): [string, string][] {
  if (typeof value === 'string') {
    return [[path, value]];
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    flattenCatalog(child, `${path}.${key}`),
  );
}

const englishEntries = flattenCatalog(en);
const koreanEntries = flattenCatalog(ko);

test('the Korean and English catalogs have the same keys', () => {
  // Korean has only the `_other` plural form.
  const getKeys = (entries: [string, string][]) =>
    entries
      .map(([key]) => key)
      .filter(key => !key.endsWith('_one'))
      .sort();

  expect(getKeys(koreanEntries)).toEqual(getKeys(englishEntries));
});

test('no English text contains Hangul', () => {
  expect(englishEntries.filter(([, text]) => /[가-힣]/.test(text))).toEqual([]);
});

test('no Korean text commands a crossing', () => {
  expect(koreanEntries.filter(([, text]) => text.includes('건너세요'))).toEqual(
    [],
  );
});
