import {getDistanceM} from '@gilnoon/domain';

import {
  CROSSWALK,
  FOOTWAY,
  ROAD,
  STREET,
  getDistanceToRouteM,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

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

  test('a destination on the center line ends the route on the sidewalk', async () => {
    const map = await importMap({
      grid: `
          1
        A=======M=======2====B`,
      ways: {AMB: ROAD},
      nodes: {M: CROSSWALK},
    });
    const route = map.getRoute('1', '2');

    expect(getDistanceM(route.polyline.at(-1)!, map.points['2'])).toBeCloseTo(
      8,
      0,
    );
    expect(route.steps.at(-1)?.text).toContain('in the roadway');
  });

  test('a destination in the middle of a wide road has no route, but a start there begins on the sidewalk', async () => {
    const map = await importMap({
      grid: `
          1

        A=======M=======2====B`,
      ways: {AMB: {...ROAD, lanes: '8'}},
      nodes: {M: CROSSWALK},
    });

    expect(map.findRoute('1', '2')).toBeNull();
    expect(
      getDistanceToRouteM(map.getRoute('2', '1'), map.points['2']),
    ).toBeCloseTo(14, 0);
  });

  test('a shop in a station building above the tracks is reached', async () => {
    const map = await importMap({
      grid: `
        1-------------------B
              E---------F
      C=======|=========|=======D
              |    2    |
              H---------G`,
      ways: {
        '1B': FOOTWAY,
        CD: {railway: 'rail'},
        EFGHE: {building: 'train_station'},
      },
    });

    expect(map.findRoute('1', '2')).not.toBeNull();
  });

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
