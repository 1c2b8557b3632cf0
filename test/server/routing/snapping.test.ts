import type {MapDrawing} from './drawMap';
import {
  CROSSWALK,
  FOOTWAY,
  ROAD,
  STAIRS,
  STREET,
  getDistanceToRouteM,
  getHazards,
} from './fixtures';
import {type ImportedMap, setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('snapping', () => {
  test('a position snaps to the middle of an edge, and the route ends at the destination', async () => {
    const map = await importMap({
      grid: `
              1         2
        A-------------------------B`,
      ways: {AB: STREET},
    });
    const route = map.getRoute('1', '2');

    expect(route.distanceM).toBeCloseTo(70, 0);
    expect([route.polyline[0], route.polyline.at(-1)]).toEqual([
      map.points['1'],
      map.points['2'],
    ]);
    expect(route.steps.map(step => step.pathKind)).toEqual([
      'approach',
      'shared_street',
      'approach',
      'approach',
    ]);
  });

  test.each([{railway: 'rail'}, {waterway: 'river'}, {highway: 'motorway'}])(
    'no link crosses %j',
    async tags => {
      const map = await importMap({
        grid: `
        1-------------------B

      C=========================D
                  2`,
        ways: {'1B': FOOTWAY, CD: tags},
      });

      expect(map.findRoute('1', '2')).toBeNull();
    },
  );

  describe('on a road of eight lanes', () => {
    const drawing = {
      grid: `
          1
                          3
        A=======M=======2=========B`,
      ways: {AMB: {...ROAD, lanes: '8'}},
      nodes: {M: CROSSWALK},
    };
    let map: ImportedMap;

    beforeAll(async () => {
      map = await importMap(drawing);
    });

    test('a destination on the center line ends the route on the sidewalk', () => {
      const route = map.getRoute('1', '2');

      expect(getDistanceToRouteM(route, map.points['2'])).toBeCloseTo(14, 0);
    });

    test('a start on the center line begins the route on the sidewalk', () => {
      const route = map.getRoute('2', '1');

      expect(getDistanceToRouteM(route, map.points['2'])).toBeCloseTo(14, 0);
    });

    test('no link leads to a destination in an outer lane', () => {
      const route = map.getRoute('1', '3');

      expect(getDistanceToRouteM(route, map.points['3'])).toBeCloseTo(4, 0);
    });

    test('the last step says that the destination is in the roadway', () => {
      expect(map.getRoute('1', '2').steps.at(-1)?.text).toContain(
        'in the roadway',
      );
    });
  });

  test('a destination between two carriageways ends the route on the sidewalk', async () => {
    const map = await importMap({
      grid: `
          1

        A=====================B
                      2
        C=====================D`,
      ways: {AB: {...ROAD, lanes: '6'}, CD: {...ROAD, lanes: '6'}},
    });

    expect(map.getRoute('1', '2').steps.at(-1)?.text).toContain(
      'in the roadway',
    );
  });

  test.each([
    ['1', '2', 'up'],
    ['2', '1', 'down'],
  ])(
    'a dead-end flight between the path and a position is announced from %s to %s',
    async (from, to, direction) => {
      const map = await importMap({
        grid: '1---------A##B 2',
        ways: {'1A': FOOTWAY, AB: {...STAIRS, incline: 'up'}},
      });

      expect(
        map.getRoute(from, to).steps.flatMap(step => step.stairs ?? []),
      ).toMatchObject([{direction}]);
    },
  );

  test('a destination at the first stair has no stairs step', async () => {
    const map = await importMap({
      grid: '1---------2##B',
      ways: {'12': FOOTWAY, '2B': STAIRS},
    });

    expect(getHazards(map.getRoute('1', '2'))).toEqual([]);
  });

  test.each<[string, Omit<MapDrawing, 'grid'>]>([
    ['a way', {ways: {EFGHE: {building: 'train_station'}}}],
    [
      'a multipolygon',
      {
        ways: {EFG: {}, GHE: {}},
        relations: {
          'EFG GHE': {type: 'multipolygon', building: 'train_station'},
        },
      },
    ],
  ])(
    'a shop above the tracks is reached in a station building mapped as %s',
    async (_, {ways, relations}) => {
      const map = await importMap({
        grid: `
        1-------------------B
              E---------F
      C=======|=========|=======D
              |    2    |
              H---------G`,
        ways: {...ways, '1B': FOOTWAY, CD: {railway: 'rail'}},
        relations,
      });

      expect(map.findRoute('1', '2')).not.toBeNull();
    },
  );

  test('there is no route far from any path', async () => {
    const map = await importMap({
      grid: `1---A${' '.repeat(32)}2`,
      ways: {'1A': FOOTWAY},
    });

    expect(map.findRoute('1', '2')).toBeNull();
  });

  test('an empty graph has no route, but a start at the destination arrives', async () => {
    const map = await importMap({grid: '1   2', ways: {}});

    expect(map.findRoute('1', '2')).toBeNull();
    expect(map.getRoute('1', '1')).toMatchObject({
      distanceM: 0,
      steps: [{maneuver: 'arrive'}],
    });
  });
});
