import {CROSSWALK, FOOTWAY, ROAD} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

const BRIDGE = {...ROAD, bridge: 'yes', layer: '1'};

test('a short bridge carries the sidewalk over a path without joining it', async () => {
  const map = await importMap({
    grid: `
                  C
                  |
          1       |       2
        A=====E===|===F=====B
                  D`,
    ways: {
      AE: ROAD,
      EF: BRIDGE,
      FB: ROAD,
      CD: FOOTWAY,
    },
  });

  expect(map.getRoute('1', '2').distanceM).toBeLessThan(90);
  expect(map.getCrossings('C', 'D')).toEqual([]);
  expect(map.getRoute('1', 'D').steps.map(step => step.pathKind)).not.toContain(
    'inferred_sidewalk',
  );
});

describe.each([{waterway: 'stream'}, {railway: 'rail'}])(
  'a short bridge over %j',
  obstacleTags => {
    const grid = `
                  C
                  |
          1       |       2
        A===M=E===|===F=====B
                  |
                  D`;
    const ways = {AME: ROAD, EF: BRIDGE, FB: ROAD, CD: obstacleTags};

    test('has no inferred sidewalk', async () => {
      const map = await importMap({grid, ways});

      expect(map.findRoute('1', '2')).toBeNull();
    });

    test('has a sidewalk when tagged with one', async () => {
      const map = await importMap({
        grid,
        ways: {...ways, EF: {...BRIDGE, sidewalk: 'both'}},
      });

      expect(map.getRoute('1', '2').distanceM).toBeLessThan(90);
    });

    test('has a sidewalk when a crosswalk lies at its end', async () => {
      const map = await importMap({grid, ways, nodes: {M: CROSSWALK}});

      expect(map.getRoute('1', '2').distanceM).toBeLessThan(90);
    });
  },
);
