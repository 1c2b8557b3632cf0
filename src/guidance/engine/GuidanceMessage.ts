import type {BackendErrorCode} from '@/api/BackendApi';
import type {Step} from '@gilnoon/domain';

/** The distances before a hazard at which it is called. */
export type HazardMarkM = 30 | 10;

export interface HazardCall {
  step: Step;
  markM: HazardMarkM;
  /** True if the hazard has not been called before, which includes a 10 m call after a skipped 30 m mark. */
  isFirst: boolean;
}

export type RouteIntroduction = 'started' | 'continued' | 'rerouted';

/** What to say. The words are chosen from the state at the moment of speaking. */
export type GuidanceMessage =
  | {type: 'hazard'; calls: HazardCall[]}
  | {type: 'turn'; step: Step}
  | {type: 'side_street'; step: Step}
  /** Names the road and the side of traffic. */
  | {type: 'route'; introduction: RouteIntroduction; hasInstruction: boolean}
  /** The instruction toward a new target. */
  | {type: 'next_instruction'}
  /** The instruction and every hazard within 30 m, after a gap in guidance. */
  | {type: 'current_instruction'}
  | {type: 'repeat'}
  | {type: 'progress'}
  | {type: 'wrong_way'}
  | {type: 'off_route'}
  | {type: 'reroute_failed'; code: BackendErrorCode}
  | {type: 'route_unchanged'}
  | {type: 'back_on_route'}
  | {type: 'location_uncertain'}
  | {type: 'location_recovered'}
  | {type: 'heading_unavailable'}
  | {type: 'pause_reminder'}
  | {type: 'near_destination'}
  | {type: 'destination_direction'}
  | {type: 'arrival'};
