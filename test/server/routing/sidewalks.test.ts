import {
  FOOTWAY,
  ROAD,
  SIDEWALK,
  STAIRS,
  STREET,
  getDistanceToRouteM,
  getHazards,
  passesThrough,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('inferred sidewalks', () => {
  const grid = `
        1         5         2
    A=============M=============B
        3                   4`;

  test('a route keeps to the side of the road and names it', async () => {
    const map = await importMap({grid, ways: {AMB: ROAD}});
    const route = map.getRoute('1', '2');

    expect(getDistanceToRouteM(route, map.points.M)).toBeCloseTo(8, 0);
    expect(route.steps[0]).toMatchObject({
      pathKind: 'inferred_sidewalk',
      streetName: 'Teheran-ro',
      roadSide: 'right',
    });
    expect(map.getRoute('2', '1').steps[0].roadSide).toBe('left');
  });

  test('no sidewalk leads around the end of a road', async () => {
    const map = await importMap({grid, ways: {AMB: ROAD}});

    expect(map.findRoute('1', '3')).toBeNull();
  });

  test.each([
    {highway: 'motorway'},
    {highway: 'trunk_link'},
    {motorroad: 'yes'},
    {foot: 'no'},
    {sidewalk: 'no'},
  ])('none is inferred beside %j', async tags => {
    const map = await importMap({grid, ways: {AMB: {...ROAD, ...tags}}});

    expect(map.findRoute('1', '2')).toBeNull();
  });

  test('sidewalk=left leaves the right side without one', async () => {
    const map = await importMap({
      grid,
      ways: {AMB: {...ROAD, sidewalk: 'left'}},
    });

    expect(map.findRoute('1', '2')).not.toBeNull();
    expect(map.findRoute('3', '4')).toBeNull();
  });

  test.each([{railway: 'rail'}, {waterway: 'stream'}])(
    'none is inferred across %j',
    async tags => {
      const map = await importMap({
        grid: `
                C
          1     |     2
        A=======|=======B
                D`,
        ways: {AB: ROAD, CD: tags},
      });

      expect(map.findRoute('1', '2')).toBeNull();
    },
  );

  test('a building pulls the sidewalk toward a road of unknown width', async () => {
    const map = await importMap({
      grid: `
        1     C-----------D     2
              F-----G-----E
      A=============M=============B`,
      ways: {AMB: {highway: 'primary'}, CDEGFC: {building: 'yes'}},
    });

    expect(
      getDistanceToRouteM(map.getRoute('1', '2'), map.points.M),
    ).toBeLessThan(9.5);
  });

  test('the sidewalk passes behind the stairs of a subway exit', async () => {
    const map = await importMap({
      grid: `
          1       C--D       2
        A======================B`,
      ways: {AB: {...ROAD, lanes: '5'}, CD: STAIRS},
    });
    const route = map.getRoute('1', '2');

    expect(getDistanceToRouteM(route, map.points.C)).toBeGreaterThan(1.5);
    expect(getHazards(route)).toEqual([]);
  });
});

describe('mapped paths', () => {
  test('a mapped sidewalk is preferred to the inferred one and takes the name of its road', async () => {
    const map = await importMap({
      grid: `
        C---1-------E-------2---D
        A=======================B`,
      ways: {AB: ROAD, CED: SIDEWALK},
    });
    const route = map.getRoute('1', '2', 'ko');

    expect(passesThrough(route, map.points.E)).toBe(true);
    expect(route.steps[0]).toMatchObject({
      pathKind: 'sidewalk',
      streetName: '테헤란로',
      roadSide: 'right',
    });
  });

  test('a sidewalk drawn within the tagged lanes yields to the line outside them', async () => {
    const map = await importMap({
      grid: `
        1                                     2
      C--------------------E--------------------D
      A====================M====================B`,
      ways: {AMB: {...ROAD, lanes: '8'}, CED: SIDEWALK},
    });

    expect(
      getDistanceToRouteM(map.getRoute('1', '2'), map.points.M),
    ).toBeGreaterThan(12);
  });

  const detourGrid = `
    1-A-----G-----B-2
      |           |
      |           |
      C-----------D`;
  const detourWays = {'1A': FOOTWAY, B2: FOOTWAY, ACDB: FOOTWAY};

  test.each([
    {foot: 'no'},
    {access: 'private'},
    {highway: 'cycleway'},
    STAIRS,
    {tunnel: 'yes'},
    {highway: 'service', service: 'parking_aisle', tunnel: 'yes'},
  ])('a way with %j is avoided', async tags => {
    const map = await importMap({
      grid: detourGrid,
      ways: {...detourWays, AGB: {...FOOTWAY, ...tags}},
    });

    expect(passesThrough(map.getRoute('1', '2'), map.points.C)).toBe(true);
  });

  test.each([
    [{barrier: 'gate'}, true],
    [{barrier: 'gate', access: 'private'}, false],
  ])('a node with %j is passable: %s', async (tags, isPassable) => {
    const map = await importMap({
      grid: detourGrid,
      ways: {...detourWays, AGB: FOOTWAY},
      nodes: {G: tags},
    });

    expect(passesThrough(map.getRoute('1', '2'), map.points.G)).toBe(
      isPassable,
    );
  });

  test('a fence without a gate blocks a footway', async () => {
    const map = await importMap({
      grid: `
                E
        1-A-----|-----B-2
          |     F     |
          C-----------D`,
      ways: {...detourWays, AB: FOOTWAY, EF: {barrier: 'fence'}},
    });

    expect(passesThrough(map.getRoute('1', '2'), map.points.C)).toBe(true);
  });

  test('a footway is preferred to a shared street of the same length', async () => {
    const map = await importMap({
      grid: `
            C
        1-A   B-2
            D`,
      ways: {'1A': FOOTWAY, B2: FOOTWAY, ACB: STREET, ADB: FOOTWAY},
    });

    expect(passesThrough(map.getRoute('1', '2'), map.points.D)).toBe(true);
  });

  test('of two equal routes, the one with fewer turns wins', async () => {
    const map = await importMap({
      grid: `
        1-----A-----B
        |     |     |
        C-----D-----E
        |     |     |
        F-----G-----2`,
      ways: {
        '1AB': STREET,
        CDE: STREET,
        FG2: STREET,
        '1CF': STREET,
        ADG: STREET,
        BE2: STREET,
      },
    });

    expect(map.getRoute('1', '2').steps).toHaveLength(3);
  });
});
