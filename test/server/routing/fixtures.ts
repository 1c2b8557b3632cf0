import {type Coordinates, getDistanceM} from '@gilnoon/domain';

import type {CrosswalkRow} from '../../../server/src/import/openData/crosswalks';
import type {RouteGeometry} from '../../../server/src/routing/Router';
import {
  getPlanarDistanceM,
  projectOntoSegment,
  toPoint,
} from '../../../server/src/routing/plane';

/** Four lanes, so its inferred sidewalks lie 8 m from the center line. */
export const ROAD = {highway: 'primary', lanes: '4', name: '테헤란로'};
export const STREET = {highway: 'residential'};
export const FOOTWAY = {highway: 'footway'};
export const SIDEWALK = {highway: 'footway', footway: 'sidewalk'};
export const CROSSING_WAY = {highway: 'footway', footway: 'crossing'};
export const STAIRS = {highway: 'steps'};
export const CROSSWALK = {highway: 'crossing', crossing: 'marked'};

export function createCityCrosswalk(...vertices: Coordinates[]): CrosswalkRow {
  return {
    vertices,
    hasSignal: null,
    hasAudibleSignal: null,
    hasTactilePaving: null,
  };
}

export function getDistanceToRouteM(
  {polyline}: RouteGeometry,
  position: Coordinates,
): number {
  const point = toPoint(position);
  const points = polyline.map(toPoint);
  return Math.min(
    ...points
      .slice(1)
      .map((to, index) =>
        getPlanarDistanceM(point, projectOntoSegment(point, points[index], to)),
      ),
  );
}

export function passesThrough(
  route: RouteGeometry,
  position: Coordinates,
): boolean {
  return getDistanceToRouteM(route, position) < 1;
}

export function getPolylineLengthM({polyline}: RouteGeometry): number {
  return polyline
    .slice(1)
    .reduce(
      (lengthM, to, index) => lengthM + getDistanceM(polyline[index], to),
      0,
    );
}

export function getManeuvers({steps}: RouteGeometry): string[] {
  return steps.map(step => step.maneuver);
}

export function getHazards({steps}: RouteGeometry): string[] {
  return steps.map(step => step.hazard).filter(hazard => hazard !== 'none');
}
