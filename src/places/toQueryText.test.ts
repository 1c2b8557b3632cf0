import {toQueryText} from './toQueryText';

test('replaces control characters and runs of whitespace with one space', () => {
  expect(toQueryText(' a\0\n b ')).toBe('a b');
});

test('cuts at 100 code units without splitting a surrogate pair', () => {
  expect(toQueryText(`${'a'.repeat(99)}🦮`)).toBe('a'.repeat(99));
});
