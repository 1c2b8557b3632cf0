import Flatbush from 'flatbush';

import {
  COMPASS_SIDES,
  type CompassSide,
  type Coordinates,
  EARTH_RADIUS_M,
  getDistanceM,
  normalizeDegrees,
  toDegrees,
  toRadians,
} from '@gilnoon/domain';

export type Bounds = [
  minLon: number,
  minLat: number,
  maxLon: number,
  maxLat: number,
];

export interface Located extends Coordinates {
  bounds?: Bounds | null;
}

/** Returns the items whose bounds are within about `radiusM` of `target`'s bounds, in their original order. */
export type SpatialSearch<Item> = (target: Located, radiusM: number) => Item[];

export function createSpatialSearch<Item extends Located>(
  items: Item[],
): SpatialSearch<Item> {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length);
  for (const item of items) {
    index.add(...expandBounds(item, 0));
  }
  index.finish();
  return (target, radiusM) =>
    index
      .search(...expandBounds(target, radiusM))
      .sort((first, second) => first - second)
      .map(itemIndex => items[itemIndex]);
}

export function expandBounds(
  {lat, lon, bounds}: Located,
  marginM: number,
): Bounds {
  const [minLon, minLat, maxLon, maxLat] = bounds ?? [lon, lat, lon, lat];
  const latMargin = toDegrees(marginM / EARTH_RADIUS_M);
  const lonMargin = latMargin / Math.cos(toRadians(lat));
  return [
    minLon - lonMargin,
    minLat - latMargin,
    maxLon + lonMargin,
    maxLat + latMargin,
  ];
}

export function isInBounds(
  {lat, lon}: Coordinates,
  [minLon, minLat, maxLon, maxLat]: Bounds,
): boolean {
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}

/** Returns the `items` within `maxDistanceM` of `origin`, nearest first. */
export function selectNearest<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  maxDistanceM: number,
): Item[] {
  return items
    .map(item => ({item, distanceM: getDistanceM(origin, item)}))
    .filter(({distanceM}) => distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({item}) => item);
}

export function toCompassSide(bearingDeg: number): CompassSide {
  return COMPASS_SIDES[
    Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_SIDES.length
  ];
}
