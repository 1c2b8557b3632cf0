import type {Hazard, Stairs} from '@gilnoon/domain';

import type {GraphCrossing} from '../Graph';

/** Something on the route that the walker must be told about before `startM`. */
export interface Feature {
  startM: number;
  endM: number;
  hazard: Hazard;
  crossing: GraphCrossing | null;
  endsOnIsland: boolean;
  stairs: Stairs | null;
}

/** True when `offsetM` lies between the curbs of a crossing among `features`. */
export function isInCrossing(offsetM: number, features: Feature[]): boolean {
  return features.some(
    ({crossing, startM, endM}) =>
      crossing && offsetM > startM && offsetM < endM,
  );
}
