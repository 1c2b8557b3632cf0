import isPointInPolygon from 'point-in-polygon-hao';

import {
  type CompassSide,
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
  toRadians,
} from '@gilnoon/domain';

import {type Bounds, toCompassSide} from './geometry';
import type {OsmFeature, Rings} from './osmFeatures';

/** A building or a site such as a campus. */
export interface Outline extends OsmFeature {
  rings: Rings;
  bounds: Bounds;
}

export interface Wall {
  distanceM: number;
  /** The direction that the wall faces. */
  side: CompassSide;
}

const WALL_PROBE_DISTANCE_M = 0.5;

export function isOutline(feature: OsmFeature): feature is Outline {
  return feature.rings !== null;
}

export function containsPosition(
  {rings}: Outline,
  {lat, lon}: Coordinates,
): boolean {
  // The library returns 0 for a point on the boundary, which counts as inside.
  return isPointInPolygon([lon, lat], rings) !== false;
}

export function selectSmallest(outlines: Outline[]): Outline | undefined {
  return outlines.sort(
    (first, second) =>
      getBoundsArea(first.bounds) - getBoundsArea(second.bounds),
  )[0];
}

export function findNearestWall(outline: Outline, position: Coordinates): Wall {
  const walls = outline.rings.flatMap(ring =>
    ring.slice(1).map(([lon, lat], index) => {
      const start = {lon: ring[index][0], lat: ring[index][1]};
      const end = {lon, lat};
      return {
        start,
        end,
        distanceM: getDistanceM(
          position,
          projectOnSegment(position, start, end),
        ),
      };
    }),
  );
  const {start, end, distanceM} = walls.reduce((nearest, wall) =>
    wall.distanceM < nearest.distanceM ? wall : nearest,
  );
  const midpoint = {
    lat: (start.lat + end.lat) / 2,
    lon: (start.lon + end.lon) / 2,
  };
  const normalDeg = getBearingDeg(start, end) + 90;
  const isNormalInward = containsPosition(
    outline,
    offsetCoordinates(midpoint, normalDeg, WALL_PROBE_DISTANCE_M),
  );
  return {
    distanceM,
    side: toCompassSide(isNormalInward ? normalDeg + 180 : normalDeg),
  };
}

function projectOnSegment(
  position: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const lonWeight = Math.cos(toRadians(position.lat)) ** 2;
  const latDelta = end.lat - start.lat;
  const lonDelta = end.lon - start.lon;
  const dotProduct =
    (position.lat - start.lat) * latDelta +
    (position.lon - start.lon) * lonDelta * lonWeight;
  const fraction = Math.min(
    1,
    Math.max(0, dotProduct / (latDelta ** 2 + lonDelta ** 2 * lonWeight) || 0),
  );
  return {
    lat: start.lat + fraction * latDelta,
    lon: start.lon + fraction * lonDelta,
  };
}

function getBoundsArea([minLon, minLat, maxLon, maxLat]: Bounds): number {
  return (maxLon - minLon) * (maxLat - minLat);
}
