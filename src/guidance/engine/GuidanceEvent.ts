import type {BackendErrorCode} from '@/api/BackendApi';
import type {VibrationPattern} from '@/services/feedback';
import type {LocationFix} from '@/services/sensors';
import type {Coordinates, Route, Settings} from '@gilnoon/domain';

import type {GuidanceMessage} from './GuidanceMessage';

/** What the engine knows of the world besides fixes. Every event carries the current values. */
export interface Conditions {
  nowMs: number;
  headingDeg: number | null;
  isForeground: boolean;
  settings: Pick<Settings, 'announceEveryM' | 'offRouteM'>;
}

export type GuidanceAction =
  | {type: 'start'; fix: LocationFix | null}
  | {type: 'fix'; fix: LocationFix}
  /** Only the conditions have changed: a deadline has passed or the heading has moved. */
  | {type: 'tick'}
  | {type: 'pause'}
  | {type: 'resume'}
  | {type: 'repeat'}
  | {type: 'end'}
  /** Speech was refused, as during a phone call, and is tried again. */
  | {type: 'speech_retry'}
  | {type: 'reroute_succeeded'; requestId: number; route: Route}
  | {type: 'reroute_failed'; requestId: number; code: BackendErrorCode};

export type GuidanceEvent = GuidanceAction & {conditions: Conditions};

export type GuidanceEffect =
  | {type: 'speak'; message: GuidanceMessage}
  | {type: 'confirm'; control: 'paused' | 'resumed' | 'ended'}
  | {type: 'vibrate'; pattern: VibrationPattern}
  | {type: 'notify_off_route'}
  | {type: 'request_route'; requestId: number; start: Coordinates};
