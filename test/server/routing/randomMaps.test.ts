import fc from 'fast-check';

import {type Coordinates, stepSchema} from '@gilnoon/domain';

import type {RouteGeometry} from '../../../server/src/routing/Router';
import {
  doSegmentsIntersect,
  getPlanarDistanceM,
  toPoint,
} from '../../../server/src/routing/plane';
import {
  CROSSING_WAY,
  CROSSWALK,
  FOOTWAY,
  ROAD,
  SIDEWALK,
  STAIRS,
  STREET,
  createCityCrosswalk,
} from './fixtures';
import {setUpMapImport} from './setUpMapImport';

const importMap = setUpMapImport();

const GRID = `
    a     b       c     d
       e     f  g    h
  A=======M=======N========B
     i     j    k     l
   m    n     o     p`;
const POINT_NAMES = [...'abcdefghijklmnop'];
const WAY_TAGS = [
  STREET,
  FOOTWAY,
  SIDEWALK,
  CROSSING_WAY,
  STAIRS,
  {highway: 'primary_link', oneway: 'yes'},
  {highway: 'pedestrian', area: 'yes'},
  {barrier: 'fence'},
  {building: 'yes'},
  {railway: 'rail'},
];

// Node lists repeat nodes, so ways can be degenerate, closed or self-intersecting.
const nodeNames = fc.array(fc.constantFrom(...POINT_NAMES, 'M', 'N'), {
  minLength: 2,
  maxLength: 5,
});
const randomMap = fc.record({
  ways: fc.dictionary(
    nodeNames.map(names => names.join('')),
    fc.constantFrom(...WAY_TAGS),
    {minKeys: 4, maxKeys: 9, noNullPrototype: true},
  ),
  cityCrosswalk: nodeNames,
});

/** Returns the extent of each segment of the route that intersects the straight line between `from` and `to`. */
function findIntersectionsM(
  {polyline}: RouteGeometry,
  from: Coordinates,
  to: Coordinates,
): {startM: number; endM: number}[] {
  const points = polyline.map(toPoint);
  let endM = 0;
  return points.slice(1).flatMap((point, index) => {
    const startM = endM;
    endM += getPlanarDistanceM(points[index], point);
    return doSegmentsIntersect(points[index], point, toPoint(from), toPoint(to))
      ? [{startM, endM}]
      : [];
  });
}

test('any map imports, and a route passes its road only in a crossing', async () => {
  const property = fc.asyncProperty(
    randomMap,
    async ({ways, cityCrosswalk}) => {
      const map = await importMap({
        grid: GRID,
        ways: {...ways, AMNB: ROAD},
        nodes: {M: CROSSWALK},
        openData: points => ({
          crosswalks: [
            createCityCrosswalk(...cityCrosswalk.map(name => points[name])),
          ],
        }),
      });
      const routes = POINT_NAMES.flatMap(from =>
        POINT_NAMES.flatMap(to => map.findRoute(from, to) ?? []),
      );
      for (const route of routes) {
        stepSchema.array().parse(route.steps);
        const crosswalks = route.steps.filter(
          step => step.hazard === 'crosswalk',
        );
        const unannounced = findIntersectionsM(
          route,
          map.points.A,
          map.points.B,
        ).filter(
          ({startM, endM}) =>
            !crosswalks.some(
              step =>
                step.offsetM <= endM &&
                step.offsetM + step.crossing!.lengthM >= startM,
            ),
        );

        expect(unannounced).toEqual([]);
      }
    },
  );

  await fc.assert(property, {seed: 20_260_904, numRuns: 12});
});
