import fc from 'fast-check';

import {API_LIMITS, getDistanceM} from '@gilnoon/domain';

import {createMap, createPlaceDatabase, getPosition} from './placeMap';

const map = createMap();
const station = {railway: 'station', station: 'subway'};
map.addNode(0, 300, {...station, name: '강남', 'name:en': 'Gangnam'});
map.addNode(60, 300, {railway: 'subway_entrance', ref: '2'});
map.addNode(0, 200, {railway: 'subway_entrance', ref: '12'});
map.addNode(4000, 4000, {...station, name: '건대입구'});
map.addNode(-5000, 6000, {...station, name: '서울역'});
map.addNode(-4000, 7000, {...station, name: '솔밭', alt_name: '강남'});
map.addNode(10, 0, {highway: 'bus_stop', name: '강남역', ref: '22-009'});
map.addNode(10, 20, {highway: 'bus_stop', name: '강남역2번출구'});
map.addNode(1500, 0, {
  amenity: 'bus_station',
  name: '솔숲터미널',
  short_name: '강남',
  wikidata: 'Q2',
});
map.addNode(4000, 4100, {shop: 'convenience', name: 'CU'});
map.addNode(0, -300, {shop: 'convenience', name: '씨유'});
map.addNode(20, 0, {amenity: 'restaurant', name: '강남역 라면집'});
map.addNode(30, 0, {amenity: 'school', name: '서울역삼초등학교'});
map.addNode(80, 0, {shop: 'convenience', name: '세븐일레븐역삼점'});
map.addNode(200, 0, {shop: 'convenience', name: '7-Eleven'});
map.addNode(400, 0, {shop: 'convenience', name: '세븐일레븐', wikidata: 'Q1'});
map.addNode(0, -90, {shop: 'hairdresser', name: '솔잎헤어 서초점'});
map.addNode(0, -900, {shop: 'hairdresser', name: '솔잎헤어'});
map.addNode(0, -150, {amenity: 'toilets', name: '솔밭공원 화장실'});
map.addNode(0, -250, {amenity: 'toilets'});
map.addNode(4100, 4000, {amenity: 'toilets', name: '광장 화장실'});
map.addNode(0, -20, {shop: 'hardware', name: '화장실나라'});
map.addSquare(-200, 0, {
  building: 'yes',
  name: '한빛타워',
  'addr:street': '테헤란로',
  'addr:housenumber': '15',
});
map.addNode(-190, 0, {
  amenity: 'pharmacy',
  name: '온누리약국',
  'addr:street': '테헤란로',
  'addr:housenumber': '15, 1층',
});
map.addSquare(-100, 0, {
  building: 'yes',
  'addr:street': '테헤란로',
  'addr:housenumber': '152',
});
map.addNode(200_000, -250_000, {tourism: 'gallery', name: '달맞이미술관'});
map.addNode(0, 40, {amenity: 'restaurant', name: '달맞이미술관옆국수'});
map.addNode(3000, 0, {amenity: 'hospital', name: '신촌푸른솔병원'});
map.addNode(900, 0, {amenity: 'townhall', name: '역삼1동 주민센터'});
map.addNode(2000, 0, {
  tourism: 'attraction',
  name: '별빛월드타워',
  wikidata: 'Q3',
});
map.addNode(2000, 100, {highway: 'bus_stop', name: '호텔별빛타워'});
map.addNode(5000, 4000, {amenity: 'hospital', name: '건국대학교병원'});
map.addNode(9000, 0, {shop: 'convenience', name: 'CU 편의점'});
map.addNode(0, -500, {
  amenity: 'toilets',
  name: '솔잎 화장실',
  wheelchair: 'yes',
});
map.addNode(4000, 4050, {highway: 'elevator', name: '건대입구역 엘리베이터'});
map.addNode(2400, 300, {
  ...station,
  name: '강남구청',
  'name:en': 'Gangnam-gu Office',
});
map.addNode(160, 300, {amenity: 'toilets', name: '동쪽 화장실'});
map.addNode(-80, 300, {amenity: 'toilets', name: '서쪽 화장실'});
map.addNode(0, 350, {amenity: 'police', name: '솔숲지구대'});
map.addNode(3000, 1000, {amenity: 'police', name: '서울강남경찰서'});
map.addNode(0, 60, {amenity: 'cafe', name: '100% 로스터스'});
map.addNode(0, 100, {amenity: 'bar', name: "Joe's_Bar"});
for (let index = 0; index < 150; index++) {
  map.addNode(-400 - index * 40, -400, {
    amenity: 'restaurant',
    name: `가게${index}`,
  });
}

let database;
beforeAll(async () => {
  database = await createPlaceDatabase();
  await database.importMap(map);
});
afterAll(() => database.drop());

function search(text, position = getPosition(0, 0), language = 'ko') {
  return database.repository.search({text, position, language});
}

async function searchNames(text, ...options) {
  return (await search(text, ...options)).map(place => place.name);
}

test.each([
  '강남역',
  '강남 역',
  '강남',
  '강나',
  '서울 강남역',
  '강남ㅇ',
  '강남ㅇㆍ',
  'ㄱㄴㅇ',
  'gangnam station',
  'ＧＡＮＧＮＡＭ',
  '강남역'.normalize('NFD'),
  '강남역 2호선',
  '신분당선 강남역',
  '강남역 가는 길',
  'gangnam station line 2',
  '걍남역',
  '강퍄역',
  'gangnm station',
])(
  '%s finds the station before a nearer bus stop and restaurant',
  async text => {
    expect((await search(text))[0]).toMatchObject({
      name: '강남역',
      category: 'subway',
    });
  },
);

test.each([
  ['an exit without spaces', '강남역2번출구', '강남역 2번 출구'],
  ['an exit with spaces', '강남역 2번 출구', '강남역 2번 출구'],
  ['an exit in English', 'gangnam station exit 2', '강남역 2번 출구'],
  ['the short name of a station', '건대역', '건대입구역'],
  ['a station whose name already ends in 역', '서울역', '서울역'],
  ['the nearest branch of an unlisted chain', '솔잎헤어', '솔잎헤어 서초점'],
  ['a building by its address', '테헤란로 15', '한빛타워'],
  [
    'a building by its full address',
    '서울특별시 강남구 테헤란로15 (역삼동)',
    '한빛타워',
  ],
  [
    'a building by its English address',
    '15 Teheran-ro, Gangnam-gu',
    '한빛타워',
  ],
  [
    'a building by its English street, then number',
    'teheran ro 15',
    '한빛타워',
  ],
  ['a sight without the middle of its name', '별빛타워', '별빛월드타워'],
  ['the short name of a university hospital', '건대병원', '건국대학교병원'],
  ['the nearest branch by its chain and kind', 'cu 편의점', '씨유'],
  ['the nearest accessible toilet', '장애인 화장실', '솔잎 화장실'],
  ['the nearest station with an elevator', '엘리베이터', '건대입구역'],
  ['a kind of place near an exit', '강남역 2번 출구 화장실', '동쪽 화장실'],
  ['a district office without the city', '강남 경찰서', '서울강남경찰서'],
  ['an unnamed building by its address', '테헤란로 152', '테헤란로 152'],
  [
    'a distant exact name before a nearby partial one',
    '달맞이미술관',
    '달맞이미술관',
  ],
  ['the middle of a compound name', '푸른솔', '신촌푸른솔병원'],
  ['words in another order', '병원 신촌', '신촌푸른솔병원'],
  ['a syllable whose final consonant starts the next', '온눌', '온누리약국'],
  ['a romanized name', 'onnuri', '온누리약국'],
  [
    'the other title of a community center',
    '역삼1동 행정복지센터',
    '역삼1동 주민센터',
  ],
  ['the short name of a school', '역삼초', '서울역삼초등학교'],
  ['a kind of place', 'pharmacy', '온누리약국'],
  ['a kind of place near a station', '건대역 화장실', '광장 화장실'],
  ['a branch that is mapped without its branch name', '씨유 건대점', 'CU'],
  ['a bus stop by its number', '22009', '강남역'],
  ['a name with a percent sign', '100%', '100% 로스터스'],
  ['a name with a quote and an underscore', "joe's_", "Joe's_Bar"],
])('finds %s', async (_, text, expectedName) => {
  expect((await searchNames(text))[0]).toBe(expectedName);
});

test.each(['세븐일레븐', '7-eleven', 'seven eleven'])(
  '%s lists the branches nearest first',
  async text => {
    expect(await searchNames(text)).toEqual([
      '세븐일레븐역삼점',
      '7-Eleven',
      '세븐일레븐',
    ]);
  },
);

test.each([
  '화장실',
  'toilet',
  '근처 화장실',
  'toilet near me',
  'where is the nearest toilet',
])('%s lists the nearest toilets first', async text => {
  expect((await searchNames(text)).slice(0, 2)).toEqual([
    '솔밭공원 화장실',
    '화장실',
  ]);
});

test.each(['%%', '__', "' OR 1=1 --", '"', '\\', '', '!(&|:*'])(
  '%j is plain text that matches nothing',
  async text => {
    expect(await search(text)).toEqual([]);
  },
);

test("a station's exits outrank a distant station that has the same words", async () => {
  const names = await searchNames('gangnam station');
  expect(names.filter(name => / 출구$|구청역$/.test(name))).toEqual([
    '강남역 12번 출구',
    '강남역 2번 출구',
    '강남구청역',
  ]);
});

test('another building number is not a typo', async () => {
  expect(await search('테헤란로 159')).toEqual([]);
});

test('works without a position', async () => {
  expect((await searchNames('달맞이미술관', null))[0]).toBe('달맞이미술관');
});

test("a station's name outranks another station's second name", async () => {
  expect((await searchNames('강남역', null)).slice(0, 2)).toEqual([
    '강남역',
    '솔밭역',
  ]);
});

test('answers in English', async () => {
  expect((await searchNames('역삼1동 주민센터', null, 'en'))[0]).toBe(
    'Yeoksam 1-dong Community Service Center',
  );
});

test('a common word returns only its nearest matches', async () => {
  const places = await search('가게');
  expect(places).toHaveLength(API_LIMITS.maxSearchResults);
  expect(
    Math.max(...places.map(place => getDistanceM(getPosition(0, 0), place))),
  ).toBeLessThan(1600);
});

test('no text or position makes the query fail', async () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom('강남', '역 ', 'ㄳ', 'ㅘ', '로 1-2', 'ab', ' '),
  );
  const position = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment),
      position,
      async (fragments, origin) => {
        await expect(
          search(fragments.join(''), origin),
        ).resolves.toBeInstanceOf(Array);
      },
    ),
    {seed: 1, numRuns: 100},
  );
});
