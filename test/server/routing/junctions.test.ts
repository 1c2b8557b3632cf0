import {FOOTWAY, STAIRS, STREET, getHazards, getManeuvers} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('junctions of shared streets', () => {
  const grid = `
                C E   G
                |
                |
        1-------MPN---Q-------2
                |
                |
                DF`;
  const MAIN_STREET = {...STREET, name: '역삼로1길'};
  const CROSS_STREET = {...STREET, name: '역삼로3길'};

  test('a crossroads is a named side street that begins at its near curb', async () => {
    const map = await importMap({
      grid,
      ways: {'1M2': MAIN_STREET, CMD: CROSS_STREET},
    });

    expect(map.getRoute('1', '2', 'ko').steps[1]).toMatchObject({
      offsetM: expect.closeTo(37, 0),
      maneuver: 'straight',
      hazard: 'none',
      pathKind: 'shared_street',
      streetName: MAIN_STREET.name,
      crossing: {kind: 'side_street', roadName: CROSS_STREET.name, lengthM: 6},
    });
  });

  test('a street that joins from one side is not crossed', async () => {
    const map = await importMap({grid, ways: {'1M2': STREET, CM: STREET}});

    expect(map.getCrossings('1', '2')).toEqual([]);
  });

  test('a turn at a crossroads is not a crossing', async () => {
    const map = await importMap({grid, ways: {'1M2': STREET, CMD: STREET}});

    expect(map.getCrossings('1', 'C')).toEqual([]);
  });

  test('a crossroads staggered by 5 m is one side street', async () => {
    const map = await importMap({
      grid,
      ways: {'1MP2': STREET, CM: STREET, PF: STREET},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {kind: 'side_street', lengthM: expect.closeTo(11, 0)},
    ]);
  });

  test('streets that join from opposite sides 30 m apart are not crossed', async () => {
    const map = await importMap({
      grid,
      ways: {'1MQ2': STREET, MD: STREET, GQ: STREET},
    });

    expect(map.getCrossings('1', '2')).toEqual([]);
  });

  test('parking aisles on both sides are not crossed', async () => {
    const map = await importMap({
      grid,
      ways: {
        '1M2': STREET,
        CMD: {highway: 'service', service: 'parking_aisle'},
      },
    });

    expect(map.getCrossings('1', '2')).toEqual([]);
  });

  test.each([
    ['1', '2'],
    ['2', '1'],
  ])(
    'a street between a footway and another street is crossed from %s to %s',
    async (from, to) => {
      const map = await importMap({
        grid,
        ways: {'1M': FOOTWAY, M2: STREET, CMD: STREET},
      });

      expect(map.getCrossings(from, to)).toMatchObject([{kind: 'side_street'}]);
    },
  );

  test('a footway that crosses a street has one side street', async () => {
    const map = await importMap({grid, ways: {'1M2': FOOTWAY, CMD: STREET}});

    expect(map.getCrossings('1', '2')).toHaveLength(1);
  });

  test('a side street at the foot of stairs begins after the last stair', async () => {
    const map = await importMap({
      grid,
      ways: {'1M': STREET, MN: STAIRS, N2: FOOTWAY, CMD: STREET},
    });
    const route = map.getRoute('2', '1');

    expect(getHazards(route)).toEqual(['stairs']);
    expect(route.steps[2]).toMatchObject({
      offsetM: expect.closeTo(70, 0),
      crossing: {kind: 'side_street'},
    });
  });

  test('a turn within a junction keeps its own step after the side street', async () => {
    const map = await importMap({
      grid: `
                C
                |
                |
        1-------M-------E
               /|
              / |
        D       2`,
      ways: {'1ME': STREET, CM2: STREET, MD: STREET},
    });
    const route = map.getRoute('1', '2');

    expect(getManeuvers(route)).toEqual([
      'straight',
      'straight',
      'right',
      'arrive',
    ]);
    expect(route.steps.map(step => step.crossing?.kind)).toEqual([
      undefined,
      'side_street',
      undefined,
      undefined,
    ]);
  });
});
