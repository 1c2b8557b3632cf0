import {CROSSWALK, ROAD, createCityCrosswalk} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('audible signals', () => {
  const grid = `
        1       CP
    A===========M===========B
        2       DQ`;

  test.each([
    ['a device at each end', ['P', 'Q'], true],
    ['a device at one end only', ['P'], null],
  ])('a crosswalk with %s', async (_, deviceNames, expected) => {
    const map = await importMap({
      grid,
      ways: {AB: ROAD},
      openData: points => ({
        crosswalks: [createCityCrosswalk(points.C, points.D)],
        audibleSignals: deviceNames.map(name => points[name]),
      }),
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {hasAudibleSignal: expected},
    ]);
  });

  test('devices that are as near to the adjoining crosswalks are not attached', async () => {
    const map = await importMap({
      grid: `
            1       CPE---F
        A===========M===========B
            2       DQG---H`,
      ways: {AB: ROAD},
      openData: ({C, D, E, F, G, H, P, Q}) => ({
        crosswalks: [
          createCityCrosswalk(C, D),
          createCityCrosswalk(E, F),
          createCityCrosswalk(G, H),
        ],
        audibleSignals: [P, Q],
      }),
    });

    expect(map.getCrossings('1', '2')).toMatchObject([
      {hasAudibleSignal: null},
    ]);
  });
});

test('the import report describes an area and names those without a graph', async () => {
  const map = await importMap({
    grid: 'A===================M===================B',
    ways: {AMB: ROAD},
    nodes: {M: CROSSWALK},
    withPlaces: true,
  });

  expect(map.logLines).toContain(
    '  Gangnam: sidewalks 0.0 km mapped, 0.4 km inferred; crossings 0 audible signal, 0 signal, 1 marked, 0 unmarked, 0 side street; 100.0% connected; 0 of 0 places with an entrance',
  );
  expect(map.logLines.at(-1)).toMatch(/No graph, so no routes: .*Sinchon/);
});
