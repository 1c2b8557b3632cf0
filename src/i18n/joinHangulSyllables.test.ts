import {joinHangulSyllables} from './joinHangulSyllables';

test.each([
  ['강남역 화장실', '강+남+역 화+장+실'],
  ['11시 방향', '11+시 방+향'],
  ['역삼1동', '역+삼+1+동'],
  ["3 o'clock, 40 m", "3 o'clock, 40 m"],
])('joins %s as %s', (text, expectedText) => {
  expect(joinHangulSyllables(text).replaceAll('\u2060', '+')).toBe(
    expectedText,
  );
});
