import type {BackendErrorCode} from '@/api/BackendApi';
import type {Step} from '@gilnoon/domain';

/** The distances before a hazard at which it is called. */
export type HazardMarkM = 30 | 10;

export interface HazardCall {
  step: Step;
  markM: HazardMarkM;
  /** True for the one call that tells of signals or handrails. */
  hasProperties: boolean;
  /** True for a 30 m call that must not delay the "turn now" after it. */
  isBrief: boolean;
}

export type RouteIntroduction = 'started' | 'continued' | 'rerouted';

/** What to say. The words are chosen from the state at the moment of speaking. */
export type GuidanceMessage =
  | {type: 'hazard'; calls: HazardCall[]}
  | {type: 'turn'; step: Step}
  | {type: 'side_street'; step: Step}
  /** Names the road and the side of traffic. */
  | {type: 'road'}
  /** Introduces a route, with its road. */
  | {type: 'route'; introduction: RouteIntroduction; hasInstruction: boolean}
  /** The instruction toward a new target. */
  | {type: 'next_instruction'}
  /** The instruction and every hazard within 30 m, after a gap in guidance. */
  | {type: 'current_instruction'}
  | {type: 'repeat'}
  | {type: 'progress'}
  | {type: 'wrong_way'}
  | {type: 'off_route'}
  | {type: 'way_back'}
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
