import {sortByDistance} from '@/places/measurePlace';
import {
  type Coordinates,
  type Entrance,
  findServiceArea,
  getDistanceM,
  type Place,
} from '@gilnoon/domain';

// Each cost is the detour, in meters, that a walker would accept to avoid the drawback.
/** A side door is more often locked, and harder to find. */
const SIDE_DOOR_COST_M = 100;
const STEPS_COST_M = 60;
const UNKNOWN_STEPS_COST_M = 30;
/** No route can reach such an entrance, so it is chosen only if there is no other. */
const OUTSIDE_SERVICE_AREA_COST_M = 1_000_000;

/** A walker this close to an entrance of the start place is taken to be standing at it. */
const STANDING_RADIUS_M = 50;

function getCostM(entrance: Entrance, otherEnd: Coordinates): number {
  return (
    getDistanceM(otherEnd, entrance) +
    (entrance.kind === 'door' ? SIDE_DOOR_COST_M : 0) +
    (entrance.stepFree === false ? STEPS_COST_M : 0) +
    (entrance.stepFree === null ? UNKNOWN_STEPS_COST_M : 0) +
    (findServiceArea(entrance) ? 0 : OUTSIDE_SERVICE_AREA_COST_M)
  );
}

/** Returns the easiest entrance for a walk to or from `otherEnd`, and `null` if `place` has none. */
export function chooseBestEntrance(
  {entrances}: Place,
  otherEnd: Coordinates,
): Entrance | null {
  const [best] = entrances
    .map(entrance => ({entrance, costM: getCostM(entrance, otherEnd)}))
    .sort((first, second) => first.costM - second.costM);
  return best?.entrance ?? null;
}

/** Returns the entrance at which the walker stands, or else the best one for a walk to `destination`. */
export function chooseStartEntrance(
  start: Place,
  destination: Coordinates,
  walkerPosition: Coordinates | null,
): Entrance | null {
  if (walkerPosition) {
    const [nearest] = sortByDistance(start.entrances, walkerPosition);
    if (nearest && getDistanceM(nearest, walkerPosition) <= STANDING_RADIUS_M) {
      return nearest;
    }
  }
  return chooseBestEntrance(start, destination);
}
