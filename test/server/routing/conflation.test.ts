import {offsetCoordinates} from '@gilnoon/domain';

import {CROSSING_WAY, ROAD, createCityCrosswalk} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

test('a crossing way that spans only a median of 13 m is one crosswalk from curb to curb', async () => {
  const carriageway = {...ROAD, lanes: '6', oneway: 'yes'};
  const map = await importMap({
    grid: `
    E=======A======C=======F
            |      |
            |      |
        1   M------N   2
            |      |
            |      |
    G=======B======D=======H`,
    ways: {
      AMB: carriageway,
      DNC: carriageway,
      EACF: ROAD,
      GBDH: ROAD,
      MN: CROSSING_WAY,
    },
  });

  expect(map.getCrossings('1', '2')).toMatchObject([
    {kind: 'marked', lengthM: expect.closeTo(57, -1)},
  ]);
});

test('a crossing way and a city line that meet different center lines at a fork are one crossing', async () => {
  const map = await importMap({
    grid: `
                C   E
        A=======M===========B
                D`,
    ways: {
      AMB: ROAD,
      ME: {highway: 'primary_link', oneway: 'yes'},
      CMD: CROSSING_WAY,
    },
    openData: ({C, D}) => ({
      crosswalks: [
        createCityCrosswalk(
          offsetCoordinates(C, 90, 2),
          offsetCoordinates(D, 90, 2),
        ),
      ],
    }),
  });

  expect(map.crossingCount).toBe(1);
});
