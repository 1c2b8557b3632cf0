import {
  createMap,
  createPlaceDatabase,
  formatPosition,
  getPosition,
} from './placeMap';

const SCENE = {
  station: 0,
  doors: 2000,
  survey: 4000,
  noDoors: 6000,
  labels: 8000,
};
const map = createMap();

map.addNode(SCENE.station, 0, {
  railway: 'station',
  station: 'subway',
  name: '솔숲',
});
map.addNode(SCENE.station + 500, 0, {
  railway: 'station',
  station: 'subway',
  name: '솔밭',
});
const exit = {railway: 'subway_entrance'};
const exitId = map.addNode(SCENE.station, 100, {
  ...exit,
  ref: '10',
  wheelchair: 'no',
  description: '솔숲역 10번출구 (병원 통로)',
});
map.addNode(SCENE.station - 100, 0, {
  ...exit,
  ref: '9-1',
  description: '솔숲(숲속대)역 9-1번 출구',
});
const distantExitId = map.addNode(SCENE.station + 280, 0, {...exit, ref: '2'});
map.addRelation('node', [distantExitId], {
  public_transport: 'stop_area',
  name: '솔숲역 (2호선)',
});
map.addNode(SCENE.station, -100, {
  ...exit,
  description: '솔숲역 3번 출구 (공사중)',
});
map.addNode(SCENE.station + 500, 60, {
  ...exit,
  ref: '1',
  description: '솔밭역 (별빛몰 1번출구)',
});
map.addNode(SCENE.station + 500, -60, {
  ...exit,
  ref: '1',
  description: '솔밭역 1번출구 (별빛몰 7번출구)',
});
map.addNode(SCENE.station + 620, 60, {
  amenity: 'toilets',
  name: '솔밭역 화장실 (지하 2층)',
});
map.addNode(SCENE.station + 50, -50, {highway: 'elevator'});
map.addNode(SCENE.station, 70, {amenity: 'toilets', layer: '-1'});
map.addSquare(SCENE.station - 100, 50, {building: 'yes'});
map.addNode(SCENE.station - 100, 50, {amenity: 'toilets', level: '-1'});
map.addSquare(SCENE.station + 240, 0, {
  building: 'yes',
  location: 'underground',
  amenity: 'restaurant',
  name: '솔숲쇼핑센터',
});
map.addNode(SCENE.station + 240, 0, {amenity: 'toilets', layer: '-1'});
map.addNode(SCENE.station + 245, 0, {amenity: 'cafe', name: '길거리커피'});
const elevatorPosition = getPosition(SCENE.station + 15, 100);
const elevators = `노드 WKT,지하철역명\nPOINT(${elevatorPosition.lon} ${elevatorPosition.lat}),`;
const toilets = `건물명,위도,경도\n솔숲역 지하상가,${formatPosition(SCENE.station - 60, -20)}`;

map.addSquare(SCENE.doors, 0, {building: 'yes'}, [
  {entrance: 'yes', wheelchair: 'limited'},
  {entrance: 'main', wheelchair: 'yes', automatic_door: 'motion'},
  {entrance: 'emergency'},
  {entrance: 'service'},
  {entrance: 'exit'},
  {entrance: 'yes', ref: '하역장 입구'},
  {entrance: 'yes', access: 'private'},
]);
map.addNode(SCENE.doors, 0, {amenity: 'cafe', name: '달빛커피'});

map.addSquare(SCENE.survey, 0, {building: 'yes'}, [{entrance: 'yes'}]);
map.addNode(SCENE.survey, 0, {amenity: 'cafe', name: '별빛커피'});
map.addNode(SCENE.survey, 200, {amenity: 'library', name: '솔숲도서관'});
const entrances = `lat,lon,label,side,description,step_free
${formatPosition(SCENE.survey + 1, -21)},정문,,점자블록 끝,yes
${formatPosition(SCENE.survey + 5, 200)},옆문,east,,no
${formatPosition(SCENE.station - 101, 0)},9-1번 출구,,에스컬레이터,no
${formatPosition(SCENE.survey, 900)},외딴 문,,,`;

map.addSquare(SCENE.noDoors, 0, {
  building: 'yes',
  amenity: 'cafe',
  name: '햇빛커피',
});

map.addSquare(
  SCENE.labels,
  0,
  {building: 'yes', amenity: 'library', name: '솔밭도서관'},
  [
    {entrance: 'yes', ref: '2'},
    {entrance: 'yes', ref: '후문'},
  ],
);

let database;
let logLines;
beforeAll(async () => {
  database = await createPlaceDatabase();
  logLines = await database.importMap(map, {elevators, toilets, entrances});
});
afterAll(() => database.drop());

async function findNearest(eastM, northM, category, radiusM = 300) {
  const [place] = await database.repository.findNearby({
    position: getPosition(eastM, northM),
    category,
    radiusM,
    language: 'ko',
  });
  return place;
}

function getLabels(place) {
  return place.entrances.map(entrance => entrance.label);
}

describe('a station', () => {
  test('lists its open exits in numerical order, then its elevators', async () => {
    expect(getLabels(await findNearest(SCENE.station, 0, 'subway'))).toEqual([
      '2번 출구',
      '9-1번 출구',
      '10번 출구',
      '10번 출구 쪽 엘리베이터',
    ]);
  });

  test('has the side, remark and step access of each entrance', async () => {
    expect(
      (await findNearest(SCENE.station, 0, 'subway')).entrances,
    ).toMatchObject([
      {kind: 'subway_exit', side: 'east', description: null, stepFree: null},
      {
        kind: 'subway_exit',
        side: 'west',
        description: '에스컬레이터',
        stepFree: false,
      },
      {
        kind: 'subway_exit',
        side: 'north',
        description: '병원 통로',
        stepFree: false,
      },
      {kind: 'elevator', side: 'north', description: null, stepFree: true},
    ]);
  });

  test('keeps the exit numbers of an adjoining mall apart from its own', async () => {
    expect(
      getLabels(await findNearest(SCENE.station + 500, 0, 'subway')),
    ).toEqual(['1번 출구', '별빛몰 1번 출구']);
  });

  test('is nearby by its nearest exit', async () => {
    expect(
      (await findNearest(SCENE.station + 280, 10, 'subway', 20)).name,
    ).toBe('솔숲역');
  });
});

describe('an underground toilet', () => {
  test('below the street is entered through the nearest exits', async () => {
    expect(getLabels(await findNearest(SCENE.station, 70, 'toilet'))).toEqual([
      '솔숲역 10번 출구',
      '솔숲역 10번 출구 쪽 엘리베이터',
    ]);
  });

  test('in an underground mall is entered through the nearest exits', async () => {
    const toilet = await findNearest(SCENE.station - 60, -20, 'toilet');
    expect(toilet).toMatchObject({
      name: '솔숲역 지하상가 화장실',
      isUnderground: true,
    });
    expect(getLabels(toilet)[0]).toBe('솔숲역 9-1번 출구');
  });

  test('inside the outline of an underground mall has its name and the nearest exits', async () => {
    const toilet = await findNearest(SCENE.station + 240, 0, 'toilet');
    expect(toilet.buildingName).toBe('솔숲쇼핑센터');
    expect(getLabels(toilet)).toEqual(['솔숲역 2번 출구']);
  });

  test('whose name says where it is has that floor and the nearest exits', async () => {
    const toilet = await findNearest(SCENE.station + 620, 60, 'toilet');
    expect(toilet).toMatchObject({floor: -2, isUnderground: true});
    expect(getLabels(toilet)).toContain('솔밭역 1번 출구');
  });

  test("in a building's basement does not get the exits beside it", async () => {
    expect(
      (await findNearest(SCENE.station - 100, 50, 'toilet')).entrances,
    ).toEqual([]);
  });
});

test("a tenant has its building's public doors, the main one first", async () => {
  const cafe = await findNearest(SCENE.doors, 0, 'cafe');
  expect(cafe.entrances).toMatchObject([
    {
      placeId: cafe.id,
      kind: 'main',
      label: '정문',
      side: 'south',
      description: '자동문',
      stepFree: true,
    },
    {
      placeId: cafe.id,
      kind: 'door',
      label: '출입구',
      side: 'south',
      description: null,
      stepFree: null,
    },
  ]);
});

test('a place above an underground mall is not in it', async () => {
  expect(await findNearest(SCENE.station + 245, 0, 'cafe')).toMatchObject({
    buildingName: null,
    entrances: [],
  });
});

test("a door's ref is its number or its name", async () => {
  expect(getLabels(await findNearest(SCENE.labels, 0, 'public'))).toEqual([
    '출입구 2',
    '후문',
  ]);
});

test('no entrance is invented', async () => {
  expect((await findNearest(SCENE.noDoors, 0, 'cafe')).entrances).toEqual([]);
});

describe('a surveyed door', () => {
  test('replaces the mapped door at its position', async () => {
    expect(
      (await findNearest(SCENE.survey, 0, 'cafe')).entrances,
    ).toMatchObject([
      {
        kind: 'main',
        label: '정문',
        side: 'south',
        description: '점자블록 끝',
        stepFree: true,
      },
    ]);
  });

  test('belongs to the nearest place when no building is mapped', async () => {
    expect(
      (await findNearest(SCENE.survey, 200, 'public')).entrances,
    ).toMatchObject([{label: '옆문', side: 'east', stepFree: false}]);
  });

  test('is reported when no place is near', () => {
    expect(logLines).toContainEqual(
      expect.stringMatching(/^Skipped 1 surveyed .*외딴 문/),
    );
  });
});

test('an entrance id resolves to its position', async () => {
  const {lat, lon} = getPosition(SCENE.station, 100);
  expect(await database.repository.findEntrancePosition(`n${exitId}`)).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

test.each(['n0', '\0'])(
  'the unknown entrance id %j resolves to null',
  async id => {
    expect(await database.repository.findEntrancePosition(id)).toBeNull();
  },
);

test('the entrances of the service areas exclude those outside', async () => {
  const positions = await database.repository.loadServiceAreaEntrances();
  const cafe = await findNearest(SCENE.doors, 0, 'cafe');
  expect(positions.has(`n${exitId}`)).toBe(true);
  expect(positions.has(cafe.entrances[0].id)).toBe(false);
});
