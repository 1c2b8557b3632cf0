import {
  type Coordinates,
  type Entrance,
  type Place,
  getDistanceM,
} from '@gilnoon/domain';

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return [...points].sort(
    (first, second) =>
      getDistanceM(origin, first) - getDistanceM(origin, second),
  );
}

/** Returns the exit or elevator of a subway station that is nearest to `origin`, and `null` for any other place. */
export function findNearestExit(
  place: Place,
  origin: Coordinates,
): Entrance | null {
  return place.category === 'subway'
    ? (sortByDistance(place.entrances, origin)[0] ?? null)
    : null;
}

/** The point to which distance and clock hour refer. A station's own point is underground, so its nearest exit stands for it. */
export function getMeasuredPoint(
  place: Place,
  origin: Coordinates,
): Coordinates {
  return findNearestExit(place, origin) ?? place;
}

export function getPlaceDistanceM(place: Place, origin: Coordinates): number {
  return getDistanceM(origin, getMeasuredPoint(place, origin));
}

/** Returns the places within `radiusM` of `origin`, nearest first. */
export function selectNearbyPlaces(
  places: readonly Place[],
  origin: Coordinates,
  radiusM: number,
): Place[] {
  return places
    .map(place => ({place, distanceM: getPlaceDistanceM(place, origin)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({place}) => place);
}
