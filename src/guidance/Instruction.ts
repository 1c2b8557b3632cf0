import type {Maneuver, Step} from '@gilnoon/domain';

/** The form of a direction that needs no heading: relative to the way the route runs. */
export type RelativeSide = 'ahead' | 'left' | 'right' | 'behind';

export interface Pointer {
  /** The clock hour to walk toward now; `null` while the heading is unavailable. */
  hour: number | null;
  /** Not rounded. */
  distanceM: number;
}

/** Where the entrance, or the place if it has none, lies in a straight line. */
export interface DestinationPointer extends Pointer {
  side: RelativeSide;
}

export type RerouteStatus =
  | {phase: 'waiting'; requestAtMs: number}
  | {phase: 'requesting'}
  | {phase: 'failed'; requestAtMs: number};

/** What the walker should do now. The screen shows it and Repeat speaks it. */
export type Instruction =
  /** Follow the route for `distanceM`; `nextStep` is a turn, a hazard or the arrival. */
  | ({kind: 'walk'; nextStep: Step} & Pointer)
  /** At the corner. `hour` points along the new leg and `distanceM` is its length. */
  | ({kind: 'turn'; maneuver: Maneuver} & Pointer)
  /**
   * A crosswalk, stairs, elevator or ramp within 30 m, or a side street within
   * 10 m (`step.hazard` is `none`). `side` is where it lies as the walker reaches
   * it. Once `isReached`, `hour` points along it and `distanceM` is its length.
   */
  | ({
      kind: 'hazard';
      step: Step;
      side: RelativeSide;
      isReached: boolean;
    } & Pointer)
  /** `wayBack` points along the walked track; `null` if there is no track to follow. */
  | {kind: 'off_route'; wayBack: Pointer | null; reroute: RerouteStatus}
  /** Within the off-route threshold again, but still retracing the walked track to the route. */
  | ({kind: 'rejoin'} & Pointer)
  /** The route has a custom start that the walker has not reached. `distanceM` is the straight-line distance. */
  | {kind: 'away_from_start'; distanceM: number}
  /** Directing has stopped: the path has ended, or the walker has passed the entrance. */
  | ({kind: 'near_destination'} & DestinationPointer)
  | ({kind: 'arrived'} & DestinationPointer)
  | {kind: 'location_uncertain'}
  | {kind: 'paused'};
