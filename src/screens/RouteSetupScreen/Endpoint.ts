import type {Coordinates, Entrance, Place} from '@gilnoon/domain';

/** A place as the start or the destination of a route. */
export interface Endpoint {
  place: Place;
  /** `null` when the place has no known entrance. */
  entrance: Entrance | null;
}

export interface Endpoints {
  /** `null` stands for the current location. */
  start: Endpoint | null;
  /** `null` until the walker has chosen one. */
  destination: Endpoint | null;
}

export function getEndpointPosition({place, entrance}: Endpoint): Coordinates {
  return entrance ?? place;
}
