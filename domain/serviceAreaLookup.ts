import isPointInPolygon from 'point-in-polygon-hao';

import type {Coordinates} from './coordinates';
import {getDistanceM} from './geodesy';
import type {ServiceArea} from './serviceArea';
import {SERVICE_AREAS} from './serviceAreaList';

/** Returns the polygon of `area` as GeoJSON coordinates: one closed ring of [lon, lat]. */
export function getPolygonRings({polygon}: ServiceArea): number[][][] {
  return [[...polygon, polygon[0]].map(({lat, lon}) => [lon, lat])];
}

const ACTIVE_AREAS = SERVICE_AREAS.filter(area => area.active).map(area => ({
  area,
  rings: getPolygonRings(area),
}));

/** Returns the active area that contains `position`; where areas overlap, the one with the nearest center. */
export function findServiceArea(position: Coordinates): ServiceArea | null {
  const point = [position.lon, position.lat];
  const containingAreas = ACTIVE_AREAS.filter(
    // The library returns 0 for a point on the boundary, which counts as inside.
    ({rings}) => isPointInPolygon(point, rings) !== false,
  ).map(({area}) => area);
  containingAreas.sort(
    (first, second) =>
      getDistanceM(position, first.center) -
      getDistanceM(position, second.center),
  );
  return containingAreas[0] ?? null;
}
