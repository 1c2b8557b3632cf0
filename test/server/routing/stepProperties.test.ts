import fc from 'fast-check';

import {stepSchema} from '@gilnoon/domain';

import {
  CROSSING_WAY,
  CROSSWALK,
  FOOTWAY,
  ROAD,
  SIDEWALK,
  STAIRS,
  STREET,
  getDistanceToRouteM,
  getHazards,
  getPolylineLengthM,
} from './fixtures';
import {type ImportedMap, setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

describe('routes between random points of a neighborhood', () => {
  const pointNames = [...'0123456789CDEGHIJKLPQ'];
  const pair = fc.uniqueArray(fc.constantFrom(...pointNames), {
    minLength: 2,
    maxLength: 2,
  });
  let map: ImportedMap;

  function expectForEveryPair(check: (from: string, to: string) => void): void {
    fc.assert(
      fc.property(pair, ([from, to]) => check(from, to)),
      {seed: 20_260_904, numRuns: 150},
    );
  }

  beforeAll(async () => {
    map = await importMap({
      grid: `
          0       C-----------D-------1
                  |     2     |
                  |           |    3
        P---------E-----------u-------v---Q  4
      A=====M=====S===========T=======N=======B
                  |     5             w
           6      G-----------H-------I     7
                  |           |
                  J    8      K
                              x
                          9   L`,
      ways: {
        AMSTNB: ROAD,
        CD1: STREET,
        CESGJ: STREET,
        DuT: STREET,
        PEuvQ: SIDEWALK,
        vNw: CROSSING_WAY,
        GHI: STREET,
        wI: FOOTWAY,
        HK: FOOTWAY,
        Kx: STAIRS,
        xL: FOOTWAY,
      },
      nodes: {M: CROSSWALK},
    });
  });

  test('steps satisfy the schema and end with the arrival', () => {
    expectForEveryPair((from, to) => {
      const {steps} = map.getRoute(from, to);

      expect(stepSchema.strict().array().parse(steps)).toEqual(steps);
      expect(steps.findIndex(step => step.maneuver === 'arrive')).toBe(
        steps.length - 1,
      );
    });
  });

  test('steps lie on the polyline in order', () => {
    expectForEveryPair((from, to) => {
      const route = map.getRoute(from, to);
      const offsetsM = route.steps.map(step => step.offsetM);

      expect(
        Math.max(...route.steps.map(step => getDistanceToRouteM(route, step))),
      ).toBeLessThan(0.11);
      expect(offsetsM).toEqual([
        0,
        ...offsetsM.slice(1).sort((first, second) => first - second),
      ]);
    });
  });

  test('the distances of the steps add up to the length of the polyline', () => {
    expectForEveryPair((from, to) => {
      const route = map.getRoute(from, to);

      expect(
        route.steps.reduce((sumM, step) => sumM + step.distanceM, 0),
      ).toBeCloseTo(route.distanceM, 6);
      expect(getPolylineLengthM(route)).toBeCloseTo(route.distanceM, 0);
    });
  });

  test('offsets and distances have at most two decimals', () => {
    expectForEveryPair((from, to) => {
      const {steps} = map.getRoute(from, to);

      expect(
        steps.flatMap(step => [step.offsetM, step.distanceM]).join(' '),
      ).not.toMatch(/\.\d{3}/);
    });
  });

  test('a route has one crosswalk step exactly when it changes sides', () => {
    expectForEveryPair((from, to) => {
      const isNorth = (name: string): boolean =>
        map.points[name].lat > map.points.A.lat;
      const crosswalks = getHazards(map.getRoute(from, to)).filter(
        hazard => hazard === 'crosswalk',
      );

      expect(crosswalks).toHaveLength(isNorth(from) === isNorth(to) ? 0 : 1);
    });
  });

  test('a route has one stairs step exactly when it passes the stairs', () => {
    expectForEveryPair((from, to) => {
      const isBeyondStairs = (name: string): boolean =>
        map.points[name].lat < map.points.x.lat;
      const stairs = getHazards(map.getRoute(from, to)).filter(
        hazard => hazard === 'stairs',
      );

      expect(stairs).toHaveLength(
        isBeyondStairs(from) === isBeyondStairs(to) ? 0 : 1,
      );
    });
  });

  test('no text commands a crossing', () => {
    expectForEveryPair((from, to) => {
      const texts = (['ko', 'en'] as const).flatMap(language =>
        map
          .getRoute(from, to, language)
          .steps.filter(step => step.crossing)
          .map(step => step.text),
      );

      expect(texts.join(' ')).not.toMatch(/세요|\b(Cross|Turn|Bear|Follow)\b/);
    });
  });
});
