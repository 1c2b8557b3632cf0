import {readAddress} from './address';
import {readFloor} from './floor';
import {readPlaceNames} from './placeNames';
import {formatStationName} from './stationNames';
import {toOpenDataToilet} from './toOpenDataToilet';

test.each([
  [{level: '0'}, 1],
  [{level: '-1'}, -1],
  [{level: '2;1'}, 2],
  [{level: '0.5'}, null],
  [{'addr:floor': '2', level: '2'}, 2],
  [{'addr:floor': 'B1'}, -1],
  [{'addr:unit': '한빛빌딩 지하2층 B201호'}, -2],
  [{'addr:unit': 'B01호'}, null],
  [{'addr:housenumber': '27, 지상3층'}, 3],
  [{'addr:housenumber': '13', 'addr:unit': '층'}, null],
])('the floor of %j is %j', (tags, expected) => {
  expect(readFloor(tags)).toBe(expected);
});

test.each([
  [
    {
      'addr:city': '서초구',
      'addr:street': '서초대로77길',
      'addr:housenumber': '27-1, 3층',
    },
    '서초구 서초대로77길 27-1',
  ],
  [{'addr:street': '율곡로', 'addr:housenumber': '지하62'}, '율곡로 지하62'],
  [{'addr:street': '서울 노원구 공릉로38길 58 1층'}, '노원구 공릉로38길 58'],
  [{'addr:street': '구의동', 'addr:housenumber': '217-27'}, '구의동 217-27'],
  [{'addr:street': '테헤란로7길'}, undefined],
])('the address of %j is %j', (tags, expected) => {
  expect(readAddress(tags)?.text.ko).toBe(expected);
});

test.each([
  [
    {name: '스타벅스', branch: '강남점'},
    '스타벅스 강남점',
    'Starbucks Gangnam',
  ],
  [{name: '마데라(Madera)'}, '마데라', 'Madera'],
  [
    {name: 'Moon Cafe', 'name:ko': '달카페', 'name:en': 'Moon Cafe'},
    '달카페',
    'Moon Cafe',
  ],
  [{name: '이마트24 역삼점'}, '이마트24 역삼점', 'emart24 Yeoksam'],
  [{name: '씨유 역삼점'}, '씨유 역삼점', 'CU Yeoksam'],
  [{name: 'GS25 편의점'}, 'GS25 편의점', 'GS25'],
  [{name: 'GS 타워'}, 'GS 타워', 'GS Tower'],
  [{name: '베라 미용실'}, '베라 미용실', 'Bera Hair Salon'],
])('the names of %j are %s and %s', (tags, ko, en) => {
  expect(readPlaceNames(tags).name).toEqual({ko, en});
});

test('a name of punctuation alone is no name', () => {
  expect(readPlaceNames({name: '.'})).toBeNull();
});

test('an English station name says Station once', () => {
  expect(formatStationName('솔숲', 'Pine Forest Station (DDP)').en).toBe(
    'Pine Forest Station',
  );
});

describe('an open-data toilet', () => {
  const row = {
    lat: 37.5,
    lon: 127,
    siteName: '',
    address: null,
    openingHours: null,
    siteType: null,
  };

  test.each([
    ['상시(연중 개방)', '24/7'],
    ['정시(09:00~18:00, 평일만)', '09:00~18:00, 평일만'],
    ['6~19', '6:00-19:00'],
    ['정시', null],
    ['9시간', null],
    ['공중화장실', null],
  ])('with the hours %s has the opening hours %j', (openingHours, expected) => {
    expect(toOpenDataToilet({...row, openingHours}).openingHours).toBe(
      expected,
    );
  });

  test.each([
    ['솔숲공원화장실', '솔숲공원 화장실', null, false],
    ['솔숲시장 3층', '솔숲시장 화장실', 3, false],
    ['한빛빌딩 B1 개방화장실', '한빛빌딩 화장실', -1, true],
    ['성지하이츠', '성지하이츠 화장실', null, false],
    ['매봉산지하수옆', '매봉산지하수옆 화장실', null, false],
    ['솔숲역 화장실(B1 외측)', '솔숲역 (외측) 화장실', -1, true],
    ['시청(1)역', '시청역(1호선) 화장실', null, false],
    ['공중화장실', '화장실', null, false],
  ])('at %s is %s on floor %j', (siteName, ko, floor, isUnderground) => {
    expect(toOpenDataToilet({...row, siteName})).toMatchObject({
      name: {ko},
      floor,
      isUnderground,
    });
  });
});
