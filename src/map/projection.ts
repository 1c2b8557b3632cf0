import {
  type Coordinates,
  EARTH_RADIUS_M,
  getBearingDeg,
  getDistanceM,
  MAP_TILES,
  offsetCoordinates,
  toDegrees,
  toRadians,
} from '@gilnoon/domain';

import type {MapCamera} from './MapRenderer';

/** MapLibre draws the world 512 points wide at zoom 0. */
const WORLD_SIZE_AT_ZOOM_0 = 512;

/** About 0.5 m per point in Korea. A closer view would show one building and no street. */
export const MAX_ZOOM = 17;

/** An offset from the center of the map: `x` to the right and `y` down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

export function getZoom(lat: number, metersPerPoint: number): number {
  const zoom = Math.log2(getMetersPerPoint(lat, 0) / metersPerPoint);
  return Math.min(MAX_ZOOM, Math.max(MAP_TILES.minZoom, zoom));
}

function getOffsetM(
  origin: Coordinates,
  position: Coordinates,
  upBearingDeg: number,
): Point {
  const distanceM = getDistanceM(origin, position);
  const angle = toRadians(getBearingDeg(origin, position) - upBearingDeg);
  return {x: distanceM * Math.sin(angle), y: -distanceM * Math.cos(angle)};
}

/** Returns where `position` lies on the north-up map. Over a walking distance this agrees with Web Mercator. */
export function projectPosition(
  {center, zoom}: MapCamera,
  position: Coordinates,
): Point {
  const {x, y} = getOffsetM(center, position, 0);
  const metersPerPoint = getMetersPerPoint(center.lat, zoom);
  return {x: x / metersPerPoint, y: y / metersPerPoint};
}

/** Returns the camera that shows all `positions` within `size` once `upBearingDeg` is turned up. */
export function fitCamera(
  positions: Coordinates[],
  upBearingDeg: number,
  size: Size,
): MapCamera {
  const [origin] = positions;
  const offsetsM = positions.map(position =>
    getOffsetM(origin, position, upBearingDeg),
  );
  const xs = offsetsM.map(({x}) => x);
  const ys = offsetsM.map(({y}) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const middle = {x: (left + right) / 2, y: (top + bottom) / 2};
  const center = offsetCoordinates(
    origin,
    upBearingDeg + toDegrees(Math.atan2(middle.x, -middle.y)),
    Math.hypot(middle.x, middle.y),
  );
  const metersPerPoint = Math.max(
    (right - left) / size.width,
    (bottom - top) / size.height,
  );
  return {center, zoom: getZoom(center.lat, metersPerPoint)};
}

/** Keeps each item that lies at least `minGap` from `reservedPoints` and from every earlier kept item, so order `items` by importance. */
export function dropOverlapping<Item extends {point: Point}>(
  items: Item[],
  minGap: number,
  reservedPoints: Point[] = [],
): Item[] {
  const occupiedPoints = [...reservedPoints];
  const keptItems: Item[] = [];
  for (const item of items) {
    const isClear = occupiedPoints.every(
      ({x, y}) => Math.hypot(x - item.point.x, y - item.point.y) >= minGap,
    );
    if (isClear) {
      occupiedPoints.push(item.point);
      keptItems.push(item);
    }
  }
  return keptItems;
}
