import {getDistanceM} from '@gilnoon/domain';

import {
  CROSSING_WAY,
  CROSSWALK,
  FOOTWAY,
  ROAD,
  SIDEWALK,
  STAIRS,
  STREET,
  createCityCrosswalk,
  getHazards,
  passesThrough,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

const ONE_WAY_ROAD = {...ROAD, lanes: '2', oneway: 'yes'};

describe('major roads', () => {
  const grid = `
        1       C
    A===========M===========B
        2       D`;

  test('a crossing node becomes a crosswalk whose step is at the curb', async () => {
    const map = await importMap({
      grid,
      ways: {AMB: ROAD},
      nodes: {
        M: {
          ...CROSSWALK,
          crossing: 'marked;traffic_signals',
          tactile_paving: 'yes',
        },
      },
    });
    const route = map.getRoute('1', '2');
    const step = route.steps.find(({hazard}) => hazard === 'crosswalk')!;

    expect(getDistanceM(step, map.points.M)).toBeCloseTo(8, 0);
    expect(step.text).toMatch(
      /^Crosswalk on your right\. Teheran-ro, 15 meters across\. Traffic signal\. Tactile paving\./,
    );
    expect(step.crossing).toMatchObject({
      kind: 'marked',
      hasSignal: true,
      hasAudibleSignal: null,
    });
    expect(route.durationS).toBe(Math.round(route.distanceM) + 45);
  });

  test.each([
    ['a street', STREET, {}],
    ['a footway', FOOTWAY, {}],
    [
      'an unmarked crossing',
      {...CROSSING_WAY, crossing: 'unmarked'},
      {M: {...CROSSWALK, crossing: 'unmarked'}},
    ],
  ])('%s does not cross four lanes', async (_, tags, nodes) => {
    const map = await importMap({grid, ways: {AMB: ROAD, CMD: tags}, nodes});

    expect(map.findRoute('1', '2')).toBeNull();
  });

  test('a footway across two lanes is announced as unmarked', async () => {
    const map = await importMap({
      grid,
      ways: {AMB: {...ROAD, lanes: '2'}, CMD: FOOTWAY},
    });

    expect(map.getCrossings('C', 'D')).toMatchObject([{kind: 'unmarked'}]);
    expect(getHazards(map.getRoute('C', 'D'))).toEqual(['crosswalk']);
  });

  test('a residential street of four lanes counts as a major road', async () => {
    const map = await importMap({grid, ways: {AMB: {...STREET, lanes: '4'}}});

    expect(map.findRoute('1', '2')).toBeNull();
  });

  test('one crosswalk from three sources is one crossing with merged attributes', async () => {
    const map = await importMap({
      grid: `
            1       CE
        A===========M===========B
            2       DF`,
      ways: {AMB: ROAD, CM: CROSSING_WAY, MD: CROSSING_WAY},
      nodes: {M: {...CROSSWALK, tactile_paving: 'yes'}},
      openData: ({E, F}) => ({
        crosswalks: [{...createCityCrosswalk(E, F), hasSignal: true}],
      }),
    });

    expect(map.crossingCount).toBe(1);
    expect(map.getCrossings('1', '2')).toMatchObject([
      {hasSignal: true, hasTactilePaving: true},
    ]);
  });

  test('a city crosswalk given as a point crosses its road', async () => {
    const map = await importMap({
      grid,
      ways: {AB: ROAD},
      openData: ({M}) => ({
        crosswalks: [{...createCityCrosswalk(M), hasSignal: false}],
      }),
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {kind: 'marked', hasSignal: false, hasAudibleSignal: false},
    ]);
  });

  test('a city axis that ends on the center line is extended over the road', async () => {
    const map = await importMap({
      grid,
      ways: {AB: ROAD},
      openData: ({C, M}) => ({crosswalks: [createCityCrosswalk(C, M)]}),
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {lengthM: expect.closeTo(20, 0)},
    ]);
  });

  test('a crosswalk drawn short of the sidewalk is announced before the turn toward it', async () => {
    const map = await importMap({
      grid: `
        E---1---------F
                  C
    A=========================B
            2     D`,
      ways: {AB: ROAD, EF: SIDEWALK},
      openData: ({C, D}) => ({crosswalks: [createCityCrosswalk(C, D)]}),
    });

    expect(map.getRoute('1', '2').steps[1]).toMatchObject({
      hazard: 'crosswalk',
      maneuver: 'right',
    });
  });

  test('a guessed axis that is oblique to another road is dropped', async () => {
    const map = await importMap({
      grid: `
          C
             M
        A=======E=========B`,
      ways: {AEB: ROAD, CME: {highway: 'primary_link', oneway: 'yes'}},
      nodes: {M: CROSSWALK},
    });

    expect(map.crossingCount).toBe(0);
  });

  test('a dual carriageway has one crosswalk over both halves', async () => {
    const map = await importMap({
      grid: `
            1
        B===========M===========A
        C===========N===========D
            2`,
      ways: {AMB: ONE_WAY_ROAD, CND: ONE_WAY_ROAD},
      nodes: {M: CROSSWALK, N: CROSSWALK},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {lengthM: expect.closeTo(19, 0)},
    ]);
  });

  test('two crosswalks with an island between are one sequence', async () => {
    const map = await importMap({
      grid: `
                    E
        B===========M===========A
                    F-G
        C=============N=========D
                      H`,
      ways: {
        AMB: {...ONE_WAY_ROAD, lanes: '4'},
        CND: {...ONE_WAY_ROAD, lanes: '4'},
        EMF: CROSSING_WAY,
        FG: FOOTWAY,
        GNH: CROSSING_WAY,
      },
    });

    expect(map.getCrossings('E', 'H')).toMatchObject([
      {endsOnIsland: true},
      {endsOnIsland: false},
    ]);
  });

  test('the middle of a scramble crossing is no island', async () => {
    const map = await importMap({
      grid: `
                E       F
        B=======================A
                    X
        C=======================D
                G       H`,
      ways: {
        AB: ONE_WAY_ROAD,
        CD: ONE_WAY_ROAD,
        EXH: CROSSING_WAY,
        FXG: CROSSING_WAY,
      },
    });

    expect(map.getCrossings('E', 'G')).toMatchObject([{endsOnIsland: false}]);
  });

  test('a bus stop in the median is reached from the middle of the crosswalk', async () => {
    const map = await importMap({
      grid: `
            1
        B===========M===========A
                            2
        C===========N===========D`,
      ways: {
        AMB: {...ONE_WAY_ROAD, lanes: '4'},
        CND: {...ONE_WAY_ROAD, lanes: '4'},
      },
      nodes: {M: CROSSWALK, N: CROSSWALK},
      openData: points => ({
        busStops: [
          {
            ...points['2'],
            name: '강남역',
            stopNumber: null,
            isInRoadMedian: true,
            isVirtual: false,
          },
        ],
      }),
      withPlaces: true,
    });

    expect(map.getRoute('1', '2').polyline.at(-1)).toEqual(map.points['2']);
    expect(getHazards(map.getRoute('1', '2'))).toEqual(['crosswalk']);
  });

  test('a footbridge passes over the road and joins it only by its stairs', async () => {
    const map = await importMap({
      grid: `
        1   E---C
        A=======|===========B
        2   F---D`,
      ways: {
        AB: {...ROAD, lanes: '2'},
        EC: {...STAIRS, incline: 'up'},
        CD: {...FOOTWAY, bridge: 'yes', layer: '1'},
        FD: {...STAIRS, incline: 'up'},
      },
    });
    const {steps} = map.getRoute('1', '2');

    expect(
      steps.flatMap(step => step.crossing ?? step.stairs?.direction ?? []),
    ).toEqual(['up', 'down']);
  });
});

describe('choice of crossing', () => {
  const signal = {...CROSSWALK, crossing: 'traffic_signals'};

  test.each([
    [
      'an audible signal',
      'a signal',
      {...signal, 'traffic_signals:sound': 'yes'},
      signal,
    ],
    ['a signal', 'markings', signal, CROSSWALK],
    [
      'markings',
      'no markings',
      CROSSWALK,
      {...CROSSWALK, crossing: 'unmarked'},
    ],
  ])(
    '%s is preferred to %s, even when farther',
    async (_better, _worse, betterTags, worseTags) => {
      const map = await importMap({
        grid: `
                   1
        A===M==============N==B
                    2`,
        ways: {AMNB: {...ROAD, lanes: '2'}},
        nodes: {M: worseTags, N: betterTags},
      });

      expect(passesThrough(map.getRoute('1', '2'), map.points.N)).toBe(true);
    },
  );
});
