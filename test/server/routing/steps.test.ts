import {getDistanceM} from '@gilnoon/domain';

import {FOOTWAY, STAIRS, STREET, getHazards, getManeuvers} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('turns', () => {
  test('each angle has its maneuver', async () => {
    const map = await importMap({
      grid: `
        1-----A
                .
                  B--------C
                           |
                           2`,
      ways: {'1ABC2': FOOTWAY},
    });

    expect(getManeuvers(map.getRoute('1', '2'))).toEqual([
      'straight',
      'slight_right',
      'slight_left',
      'right',
      'arrive',
    ]);
    expect(getManeuvers(map.getRoute('2', '1'))).toEqual([
      'straight',
      'left',
      'slight_right',
      'slight_left',
      'arrive',
    ]);
  });

  test('a hairpin is a U-turn', async () => {
    const map = await importMap({
      grid: `
        1-----------------A
        2`,
      ways: {'1A2': FOOTWAY},
    });

    expect(getManeuvers(map.getRoute('1', '2'))).toEqual([
      'straight',
      'uturn',
      'arrive',
    ]);
  });

  test('a kink of 5 m is no turn', async () => {
    const map = await importMap({
      grid: `
        1
        |
        |
        AB
         |
         |
         2`,
      ways: {'1AB2': FOOTWAY},
    });

    expect(getManeuvers(map.getRoute('1', '2'))).toEqual([
      'straight',
      'arrive',
    ]);
  });

  test('joining a street shared with vehicles is a step even without a turn', async () => {
    const map = await importMap({
      grid: '1-------A-------2',
      ways: {'1A': FOOTWAY, A2: {...STREET, name: '역삼로3길'}},
    });

    expect(map.getRoute('1', '2', 'ko').steps[1].text).toBe(
      '계속 직진하세요. 차가 함께 다니는 역삼로3길입니다.',
    );
  });
});

describe('hazards', () => {
  const grid = '1-----A-M-B-----2';
  const ways = {'1A': FOOTWAY, B2: FOOTWAY};

  test('stairs begin at the first stair and are described in the direction of travel', async () => {
    const map = await importMap({
      grid,
      ways: {
        ...ways,
        AB: {...STAIRS, incline: 'up', step_count: '24', handrail: 'yes'},
      },
    });
    const upward = map.getRoute('1', '2').steps[1];

    expect(getDistanceM(upward, map.points.A)).toBeLessThan(0.1);
    expect(upward.stairs).toEqual({
      direction: 'up',
      stepCount: 24,
      hasHandrail: true,
      isEscalator: false,
    });
    expect(map.getRoute('2', '1', 'ko').steps[1].text).toBe(
      '앞에 내려가는 계단. 24단. 손잡이 있음. 보행로입니다.',
    );
  });

  test('stairs of unknown direction may go down', async () => {
    const map = await importMap({grid, ways: {...ways, AB: STAIRS}});

    expect(map.getRoute('1', '2').steps[1].text).toBe(
      'Stairs ahead. May go down. Follow the footpath.',
    );
  });

  test('a footway drawn over stairs does not hide them', async () => {
    const map = await importMap({grid, ways: {'12': FOOTWAY, AB: STAIRS}});

    expect(getHazards(map.getRoute('1', '2'))).toEqual(['stairs']);
  });

  test('a footway that shares only part of a flight does not hide it', async () => {
    const map = await importMap({
      grid: `
        1-----A-M-B
                |
                2`,
      ways: {'1AM2': FOOTWAY, AMB: STAIRS},
    });

    expect(getHazards(map.getRoute('1', '2'))).toEqual(['stairs']);
  });

  test('an incline is a ramp', async () => {
    const map = await importMap({
      grid,
      ways: {...ways, AB: {...FOOTWAY, incline: '8%'}},
    });

    expect(getHazards(map.getRoute('1', '2'))).toEqual(['ramp']);
  });

  test('an elevator node is an elevator', async () => {
    const map = await importMap({
      grid,
      ways: {'1M2': FOOTWAY},
      nodes: {M: {highway: 'elevator'}},
    });

    expect(getHazards(map.getRoute('1', '2'))).toEqual(['elevator']);
  });

  test('a city elevator explains a change of level', async () => {
    const map = await importMap({
      grid,
      ways: {...ways, AB: {...FOOTWAY, level: '-1'}},
      openData: ({A}) => ({elevators: [{...A, stationName: null}]}),
    });

    expect(map.getRoute('1', '2').steps[1].hazard).toBe('elevator');
  });

  test('an unavoidable underground passage says that there is no GPS', async () => {
    const map = await importMap({
      grid,
      ways: {...ways, AB: {...FOOTWAY, tunnel: 'yes'}},
    });

    expect(map.getRoute('1', '2').steps[1]).toMatchObject({
      pathKind: 'underground',
      text: expect.stringContaining('no GPS'),
    });
  });
});
