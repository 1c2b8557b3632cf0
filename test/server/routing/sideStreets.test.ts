import {
  CROSSING_WAY,
  FOOTWAY,
  ROAD,
  SIDEWALK,
  STREET,
  createCityCrosswalk,
  getHazards,
  getManeuvers,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('minor streets', () => {
  const grid = `
                C
                |
        1     E N F     2
    A===========M===========B`;
  const ways = {AMB: ROAD, CNM: {...STREET, name: '테헤란로7길'}};

  test('the mouth of a minor street is a side street without a hazard', async () => {
    const map = await importMap({grid, ways});

    expect(map.getCrossings('1', '2')).toMatchObject([
      {kind: 'side_street', roadName: 'Teheran-ro 7-gil'},
    ]);
    expect(getHazards(map.getRoute('1', '2'))).toEqual([]);
  });

  test('the way around the end of a major road crosses its traffic', async () => {
    const map = await importMap({
      grid: `
                      C
            1         |
        A=============B
            2         |
                      D`,
      ways: {AB: {...ROAD, lanes: '2'}, CBD: STREET},
    });

    expect(map.getCrossings('1', 'D')).toContainEqual(
      expect.objectContaining({kind: 'side_street'}),
    );
  });

  test('a crossing way over a lane that is not mapped is still a crosswalk', async () => {
    const map = await importMap({
      grid: '1-----A-B-----2',
      ways: {'1A': FOOTWAY, AB: CROSSING_WAY, B2: FOOTWAY},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {kind: 'marked', roadName: null},
    ]);
  });

  test('an alley that bears the name of the major road is not named', async () => {
    const map = await importMap({
      grid,
      ways: {...ways, CNM: {...STREET, name: ROAD.name}},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{roadName: null}]);
  });

  test.each([
    ['shared_street', STREET],
    ['footway', FOOTWAY],
  ])(
    'a step along such a %s does not name the major road',
    async (pathKind, tags) => {
      const map = await importMap({
        grid,
        ways: {...ways, CNM: {...tags, name: ROAD.name}},
      });

      expect(map.getRoute('1', 'C').steps).toContainEqual(
        expect.objectContaining({pathKind, streetName: null}),
      );
    },
  );

  test('turning into the street is not a crossing', async () => {
    const map = await importMap({grid, ways});

    expect(map.getCrossings('1', 'C')).toEqual([]);
    expect(getManeuvers(map.getRoute('1', 'C'))).toEqual([
      'straight',
      'left',
      'arrive',
    ]);
  });

  test('a city crosswalk over the mouth makes it a crosswalk', async () => {
    const map = await importMap({
      grid,
      ways,
      openData: ({E, F}) => ({crosswalks: [createCityCrosswalk(E, F)]}),
    });

    expect(getHazards(map.getRoute('1', '2'))).toEqual(['crosswalk']);
  });

  test('a sidewalk with only a layer tag crosses the side street', async () => {
    const map = await importMap({
      grid,
      ways: {CM: STREET, '12': {...SIDEWALK, layer: '1'}},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'side_street'}]);
  });

  test('a footway on another layer crosses a street with which it shares a node', async () => {
    const map = await importMap({
      grid,
      ways: {CNM: STREET, '1N2': {...FOOTWAY, layer: '-1'}},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'side_street'}]);
  });

  test('a footbridge over a street is no crossing', async () => {
    const map = await importMap({
      grid,
      ways: {CM: STREET, '12': {...FOOTWAY, bridge: 'yes', layer: '1'}},
    });

    expect(map.getCrossings('1', '2')).toEqual([]);
  });

  test('the mouth of a private street is still announced', async () => {
    const map = await importMap({
      grid,
      ways: {...ways, CNM: {...STREET, access: 'private'}, '1N2': SIDEWALK},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'side_street'}]);
  });
});
