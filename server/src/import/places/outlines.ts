import isPointInPolygon from 'point-in-polygon-hao';

import {
  type CompassSide,
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
} from '@gilnoon/domain';

import {projectOntoSegment, toCoordinates, toPoint} from '../../routing/plane';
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
          toCoordinates(
            projectOntoSegment(toPoint(position), toPoint(start), toPoint(end)),
          ),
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

function getBoundsArea([minLon, minLat, maxLon, maxLat]: Bounds): number {
  return (maxLon - minLon) * (maxLat - minLat);
}
