import {
  CROSSING_WAY,
  CROSSWALK,
  ROAD,
  SIDEWALK,
  createCityCrosswalk,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('lines that meet a major road at an angle', () => {
  // C to E meets the road at 45 degrees, and C to F at 27 degrees.
  const grid = `
        1     C       G
    A===========K=M===========B
        2         E   F`;

  test('a city line at 45 degrees is a crosswalk', async () => {
    const map = await importMap({
      grid,
      ways: {AB: ROAD},
      openData: ({C, E}) => ({crosswalks: [createCityCrosswalk(C, E)]}),
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'marked'}]);
  });

  test('a city line at 27 degrees gives no crossing, surveyed or guessed', async () => {
    const map = await importMap({
      grid,
      ways: {AB: ROAD},
      openData: ({C, F}) => ({crosswalks: [createCityCrosswalk(C, F)]}),
    });

    expect(map.crossingCount).toBe(0);
  });

  test('an OSM crossing way at 27 degrees is a crosswalk', async () => {
    const map = await importMap({grid, ways: {AMB: ROAD, CMF: CROSSING_WAY}});

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'marked'}]);
  });

  test('a sidewalk that touches the center line beside a crosswalk does not replace it', async () => {
    const map = await importMap({
      grid,
      ways: {AKMB: ROAD, CMG: SIDEWALK},
      nodes: {K: CROSSWALK},
    });

    expect(map.getCrossings('1', '2')).toMatchObject([{kind: 'marked'}]);
  });
});
