import {
  createMap,
  createPlaceDatabase,
  formatPosition,
  getPosition,
} from './placeMap';

// Each scene stands 2 km east of the previous one, out of reach of the others.
const SCENE = {
  merge: 0,
  bus: 2000,
  toilet: 4000,
  excluded: 6000,
  shapes: 8000,
  floors: 10_000,
  street: 12_000,
  stations: 14_000,
  office: 16_000,
};
const map = createMap();

// The origin is on a tile border, so this node and its outline are in different tiles.
const libraryId = map.addSquare(SCENE.merge, 5, {
  building: 'yes',
  name: '솔숲 도서관',
});
map.addNode(SCENE.merge, -5, {
  amenity: 'library',
  name: '솔숲도서관',
  opening_hours: 'Mo-Fr 09:00-18:00',
});
map.addNode(SCENE.merge + 100, 0, {shop: 'convenience', name: '7-Eleven'});
map.addNode(SCENE.merge + 105, 0, {
  shop: 'convenience',
  name: '세븐일레븐 솔숲점',
});
map.addNode(SCENE.merge + 125, 0, {
  shop: 'convenience',
  name: '세븐일레븐',
  branch: '공원점',
});

map.addNode(SCENE.bus, 6, {highway: 'bus_stop', name: '솔숲사거리'});
map.addNode(SCENE.bus, -6, {highway: 'bus_stop', name: '솔숲사거리'});
const busStops = `정류소번호,정류소명,Y좌표,X좌표,정류소 타입
01001,솔숲사거리,${formatPosition(SCENE.bus + 5, 4)},중앙차로
01002,솔숲대교(가상),${formatPosition(SCENE.bus + 100, 0)},가상정류장`;

map.addNode(SCENE.toilet, 0, {amenity: 'toilets'});
map.addNode(SCENE.toilet, 200, {amenity: 'toilets'});
const toilets = `건물명,y 좌표,x 좌표,개방시간,도로명주소
㈜한빛상가 개방화장실(지하1층),${formatPosition(SCENE.toilet + 15, 0)},정시(09-18시),서울특별시 강남구 테헤란로7길 21`;

map.addNode(SCENE.excluded, 0, {amenity: 'toilets', access: 'private'});
map.addNode(SCENE.excluded, 40, {amenity: 'toilets', access: 'customers'});
map.addNode(SCENE.excluded, 80, {
  amenity: 'cafe',
  name: '옛 카페',
  disused: 'yes',
});
map.addNode(SCENE.excluded, 120, {
  amenity: 'police',
  name: '솔숲파출소 (폐쇄)',
});
map.addNode(SCENE.excluded, 160, {
  railway: 'station',
  station: 'disused',
  name: '솔밭',
});
map.addNode(SCENE.excluded, 200, {building: 'yes', name: '(구)솔숲동주민센터'});

const ringId = map.addSquare(SCENE.shapes, 0, undefined);
const hallId = map.addRelation('way', [ringId], {
  type: 'multipolygon',
  amenity: 'townhall',
  name: '솔숲구청',
});
map.addRelation('way', [999_999], {
  type: 'multipolygon',
  amenity: 'townhall',
  name: '잘린구청',
});
map.addSquare(SCENE.shapes + 100, 0, {
  landuse: 'residential',
  name: '솔숲아파트',
});
map.addSquare(SCENE.shapes + 101, 0, {building: 'apartments', name: '101'});

map.addSquare(SCENE.floors, 0, {
  building: 'yes',
  name: '한빛타워',
  'addr:district': '강남구',
  'addr:street': '역삼로',
  'addr:housenumber': '7',
});
map.addNode(SCENE.floors, 0, {amenity: 'cafe', name: '달빛커피', level: '1'});

map.addWay(
  [map.addNode(SCENE.street - 100, 10), map.addNode(SCENE.street + 100, 10)],
  {highway: 'residential', name: '역삼로7길'},
);
map.addWay(
  [map.addNode(SCENE.street - 100, 0), map.addNode(SCENE.street + 100, 0)],
  {highway: 'primary', tunnel: 'yes', name: '솔숲지하차도'},
);
map.addNode(SCENE.street, 5, {amenity: 'cafe', name: '지하다방', level: '-1'});
map.addNode(SCENE.street, 30, {amenity: 'post_office', name: '솔숲우체국'});

map.addNode(SCENE.stations, 0, {
  railway: 'station',
  station: 'subway',
  name: '신촌',
});
map.addNode(SCENE.stations + 150, 0, {
  railway: 'station',
  station: 'subway',
  name: '신촌역',
});
map.addNode(SCENE.stations, 700, {
  railway: 'station',
  station: 'train',
  name: '신촌',
});

map.addNode(SCENE.office, 0, {amenity: 'police', name: '솔숲지구대'});
map.addNode(SCENE.office, 10, {
  amenity: 'police',
  name: '강남경찰서 솔숲지구대',
});

let database;
beforeAll(async () => {
  database = await createPlaceDatabase();
  await database.importMap(map, {busStops, toilets});
});
afterAll(() => database.drop());

function findNearby(eastM, category, {language = 'ko', radiusM = 300} = {}) {
  return database.repository.findNearby({
    position: getPosition(eastM, 0),
    category,
    radiusM,
    language,
  });
}

function getNames(places) {
  return places.map(place => place.name);
}

describe('one row per real place', () => {
  test('a node merges with its building outline', async () => {
    expect(await findNearby(SCENE.merge, 'public')).toMatchObject([
      {id: `w${libraryId}`, openingHours: 'Mo-Fr 09:00-18:00'},
    ]);
  });

  test('two spellings of a branch merge, and another branch stays', async () => {
    expect(getNames(await findNearby(SCENE.merge, 'convenience'))).toEqual([
      '세븐일레븐 솔숲점',
      '세븐일레븐 공원점',
    ]);
  });

  test('an office merges with its record under the full official name', async () => {
    expect(await findNearby(SCENE.office, 'public')).toHaveLength(1);
  });

  test('the lines of a station merge, and a station of the same name stays', async () => {
    expect(
      getNames(await findNearby(SCENE.stations, 'subway', {radiusM: 1000})),
    ).toEqual(['신촌역', '신촌역(기차역)']);
  });

  test('a listed bus stop merges with the nearer of two stops across a road', async () => {
    expect(await findNearby(SCENE.bus + 5, 'bus_stop')).toMatchObject([
      {name: '솔숲사거리', isInRoadMedian: true},
      {name: '솔숲사거리', isInRoadMedian: false},
    ]);
  });

  test('a listed toilet adds its facts to the mapped one', async () => {
    const [toilet] = await findNearby(SCENE.toilet, 'toilet');
    expect(toilet).toMatchObject({
      id: expect.stringMatching(/^n/),
      name: '한빛상가 화장실',
      floor: -1,
      isUnderground: true,
      openingHours: '09:00-18:00',
      address: '강남구 테헤란로7길 21',
    });
  });
});

test('an unnamed toilet is "Toilet"', async () => {
  expect(
    getNames(await findNearby(SCENE.toilet, 'toilet', {language: 'en'})),
  ).toEqual(['Hanbit Shopping Center Toilet', 'Toilet']);
});

test('private and disused places stay out', async () => {
  expect(await findNearby(SCENE.excluded, null)).toEqual([]);
});

test('a multipolygon is a place', async () => {
  expect(await findNearby(SCENE.shapes, null)).toMatchObject([
    {id: `r${hallId}`, name: '솔숲구청'},
  ]);
});

test('an apartment block is named after its complex', async () => {
  const places = await database.repository.search({
    text: '솔숲아파트 101',
    position: null,
    language: 'ko',
  });
  expect(places[0].name).toBe('솔숲아파트 101동');
});

test('a tenant has the name and address of its building, and a floor in Korean numbering', async () => {
  expect(
    await findNearby(SCENE.floors, 'cafe', {language: 'en'}),
  ).toMatchObject([
    {
      buildingName: 'Hanbit Tower',
      address: '7 Yeoksam-ro, Gangnam-gu',
      floor: 2,
      isUnderground: false,
    },
  ]);
});

test('nearby leaves out a place beyond the radius', async () => {
  expect(await findNearby(SCENE.floors - 301, null)).toEqual([]);
  expect(await findNearby(SCENE.floors - 299, null)).toHaveLength(1);
});

describe('reverse geocoding', () => {
  test('gives the closest point of the nearest surface street', async () => {
    const {street} = await database.repository.reverseGeocode(
      getPosition(SCENE.street, 0),
      'en',
    );
    const expected = getPosition(SCENE.street, 10);
    expect(street).toEqual({
      name: 'Yeoksam-ro 7-gil',
      lat: expect.closeTo(expected.lat, 5),
      lon: expect.closeTo(expected.lon, 5),
    });
  });

  test('gives the nearest landmark at street level', async () => {
    const {landmark} = await database.repository.reverseGeocode(
      getPosition(SCENE.street, 0),
      'ko',
    );
    expect(landmark.name).toBe('솔숲우체국');
  });

  test('gives nothing far from any data', async () => {
    expect(
      await database.repository.reverseGeocode({lat: 90, lon: 0}, 'ko'),
    ).toEqual({street: null, landmark: null});
  });
});

test('ids survive a re-import that lists the elements in another order', async () => {
  const findAll = () =>
    Promise.all(Object.values(SCENE).map(eastM => findNearby(eastM, null)));
  const placesBefore = await findAll();
  await database.importMap(
    {elements: [...map.elements].reverse()},
    {busStops, toilets},
  );
  expect(await findAll()).toEqual(placesBefore);
});
