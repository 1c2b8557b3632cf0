import {romanize} from './romanize';
import {toEnglishName, toEnglishStreetName} from './toEnglishName';

test.each([
  ['선릉', 'seolleung'],
  ['왕십리', 'wangsimni'],
  ['종로', 'jongno'],
  ['독립문', 'dongnimmun'],
  ['설악', 'seorak'],
  ['묵호', 'mukho'],
])('romanizes %s as %s', (korean, expected) => {
  expect(romanize(korean)).toBe(expected);
});

test.each([
  ['역삼1동 주민센터', 'Yeoksam 1-dong Community Service Center'],
  ['강남역2번출구', 'Gangnam Station Exit 2'],
  ['한빛무역', 'Hanbinmuyeok'],
  ['GS25 솔숲', 'GS25 Solsup'],
  ['솔숲공원(후문)', 'Solsup Park (Back Gate)'],
  ['Blue Door', 'Blue Door'],
])('the English name of %s is %s', (korean, expected) => {
  expect(toEnglishName(korean)).toBe(expected);
});

test.each([
  ['강남대로', 'Gangnam-daero'],
  ['테헤란로7길', 'Teheran-ro 7-gil'],
  ['연세로2나길', 'Yeonse-ro 2na-gil'],
  ['새터산11길', 'Saeteosan 11-gil'],
])('the English name of the street %s is %s', (korean, expected) => {
  expect(toEnglishStreetName(korean)).toBe(expected);
});
