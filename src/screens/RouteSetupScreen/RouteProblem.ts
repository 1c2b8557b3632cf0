import {match} from 'ts-pattern';

import {BackendError} from '@/api/BackendApi';
import {ARRIVAL_RADIUS_M} from '@/guidance/engine/destination';
import {type Coordinates, findServiceArea, getDistanceM} from '@gilnoon/domain';

import {type Endpoints, getEndpointPosition} from './Endpoint';

/** Why there is no route to show. */
export type RouteProblem =
  | 'no_destination'
  | 'location_blocked'
  | 'waiting_for_fix'
  | 'start_outside'
  | 'destination_outside'
  | 'both_outside'
  | 'outside_service_area'
  | 'already_there'
  | 'same_position'
  | 'offline'
  | 'no_route'
  | 'server_busy';

/** Once there, GPS noise within this radius does not bring a route back. */
const STILL_THERE_RADIUS_M = 15;

/**
 * Returns what rules out a route without asking the server, or `null`.
 * `walkerPosition` is `null` while there is no usable fix.
 */
export function checkEndpoints(
  {start, destination}: Endpoints,
  walkerPosition: Coordinates | null,
  previousProblem?: RouteProblem | null,
): RouteProblem | null {
  if (!destination) {
    return 'no_destination';
  }
  const from = start ? getEndpointPosition(start) : walkerPosition;
  const to = getEndpointPosition(destination);
  const isStartOutside = from !== null && !findServiceArea(from);
  if (!findServiceArea(to)) {
    return isStartOutside ? 'both_outside' : 'destination_outside';
  }
  if (isStartOutside) {
    return 'start_outside';
  }
  const radiusM =
    previousProblem === 'already_there'
      ? STILL_THERE_RADIUS_M
      : ARRIVAL_RADIUS_M;
  if (from && getDistanceM(from, to) <= radiusM) {
    return start ? 'same_position' : 'already_there';
  }
  return null;
}

export function toRouteProblem(error: Error): RouteProblem {
  return match(error instanceof BackendError && error.code)
    .with('offline', 'no_route', 'outside_service_area', code => code)
    .otherwise(() => 'server_busy' as const);
}
