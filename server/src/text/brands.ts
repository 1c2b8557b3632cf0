import {toSearchKey, toSearchWords} from './searchKey';

/** The spellings of each chain: Korean sign, English name, then other spellings and nicknames. */
type Brand = [korean: string, english: string, ...otherSpellings: string[]];

const BRANDS: Brand[] = [
  ['GS25', 'GS25', '지에스25', '지에스이십오', 'GS', '지에스'],
  ['CU', 'CU', '씨유'],
  ['세븐일레븐', '7-Eleven', 'Seven Eleven', '7일레븐', '7/11'],
  ['이마트24', 'emart24'],
  ['미니스톱', 'Ministop'],
  ['이마트에브리데이', 'Emart Everyday'],
  ['이마트', 'Emart'],
  ['홈플러스', 'Homeplus'],
  ['롯데마트', 'Lotte Mart'],
  ['코스트코', 'Costco'],
  ['다이소', 'Daiso'],
  ['올리브영', 'Olive Young', '올영'],
  ['스타벅스', 'Starbucks', '스타벅스커피', 'Starbucks Coffee', '스벅'],
  ['이디야커피', 'Ediya Coffee', '이디야', 'Ediya'],
  ['투썸플레이스', 'A Twosome Place', 'Twosome Place', '투썸', 'Twosome'],
  [
    '메가MGC커피',
    'Mega Coffee',
    '메가커피',
    '메가엠지씨커피',
    'Mega MGC Coffee',
  ],
  ['컴포즈커피', 'Compose Coffee', '컴포즈'],
  ['빽다방', "Paik's Coffee"],
  ['할리스', 'Hollys', '할리스커피', 'Hollys Coffee'],
  ['탐앤탐스', 'Tom N Toms', '탐탐'],
  ['커피빈', 'The Coffee Bean', 'Coffee Bean', 'The Coffee Bean & Tea Leaf'],
  ['엔제리너스', 'Angel-in-us', '엔젤리너스'],
  ['파스쿠찌', 'Pascucci', 'Caffe Pascucci'],
  ['폴바셋', 'Paul Bassett'],
  ['공차', 'Gong Cha'],
  ['파리바게뜨', 'Paris Baguette', '파리바게트', '파바'],
  ['뚜레쥬르', 'Tous les Jours', '뚜레주르'],
  ['배스킨라빈스', 'Baskin-Robbins', '베스킨라빈스', '배라', '베라'],
  ['던킨', "Dunkin'", '던킨도너츠', "Dunkin' Donuts"],
  ['맥도날드', "McDonald's", '맥도널드', '맥날'],
  ['롯데리아', 'Lotteria'],
  ['버거킹', 'Burger King'],
  ['맘스터치', "Mom's Touch"],
  ['KFC', 'KFC', '케이에프씨'],
  ['써브웨이', 'Subway Sandwich', '서브웨이'],
  ['KB국민은행', 'KB Kookmin Bank', '국민은행', 'Kookmin Bank'],
  ['신한은행', 'Shinhan Bank'],
  ['우리은행', 'Woori Bank'],
  ['하나은행', 'Hana Bank', 'KEB하나은행'],
  ['IBK기업은행', 'IBK Bank', '기업은행'],
  ['NH농협은행', 'NH Bank', '농협은행'],
  ['MG새마을금고', 'MG Community Credit', '새마을금고'],
  ['CGV', 'CGV', '씨지브이'],
];

const BRANDS_BY_KEY = new Map(
  BRANDS.flatMap(brand =>
    brand.map(spelling => [toSearchKey(spelling), brand]),
  ),
);
const SPELLING_PREFIX = new RegExp(
  `^(?:${[...BRANDS_BY_KEY.keys()].sort((first, second) => second.length - first.length).join('|')})`,
);
/** Search keys that are typed, but on no sign: a name that starts with one is another business. */
const SPOKEN_NICKNAMES = new Set([
  'gs',
  '지에스',
  '올영',
  '스벅',
  '탐탐',
  '파바',
  '배라',
  '베라',
  '맥날',
]);

export function isBrandKey(key: string): boolean {
  return BRANDS_BY_KEY.has(key);
}

/** Splits `name` into a known chain and the remaining words, which name the branch. */
export function matchBrand(
  name: string,
): {brand: Brand; branchWords: string[]} | null {
  const words = toSearchWords(name);
  const key = words.join('');
  const spelling = SPELLING_PREFIX.exec(key)?.[0] ?? '';
  const brand = BRANDS_BY_KEY.get(spelling);
  if (!brand || SPOKEN_NICKNAMES.has(spelling)) {
    return null;
  }
  const wordCount =
    words.findIndex(
      (_, index) => words.slice(0, index + 1).join('') === spelling,
    ) + 1;
  const branch = key.slice(spelling.length);
  if (branch === '편의점') {
    return {brand, branchWords: []};
  }
  if (wordCount > 0) {
    return {brand, branchWords: words.slice(wordCount)};
  }
  return /^[가-힣].*점$/.test(branch) ? {brand, branchWords: [branch]} : null;
}
