import Flatbush from 'flatbush';
import isPointInPolygon from 'point-in-polygon-hao';

import type {Point} from './plane';

/** Returns a function that tells whether a position lies in one of `polygons`, each a list of rings. */
export function createRoadwayLookup(
  polygons: Point[][][],
): (position: Point) => boolean {
  // Flatbush does not accept an empty list.
  if (polygons.length === 0) {
    return () => false;
  }
  const tree = new Flatbush(polygons.length);
  for (const [outerRing] of polygons) {
    const xs = outerRing.map(point => point.x);
    const ys = outerRing.map(point => point.y);
    tree.add(
      Math.min(...xs),
      Math.min(...ys),
      Math.max(...xs),
      Math.max(...ys),
    );
  }
  tree.finish();
  const coordinates = polygons.map(rings =>
    rings.map(ring => ring.map(point => [point.x, point.y])),
  );
  return ({x, y}) =>
    tree
      .search(x, y, x, y)
      .some(index => isPointInPolygon([x, y], coordinates[index]) !== false);
}
