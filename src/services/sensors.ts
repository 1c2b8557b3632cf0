import type {Coordinates} from '@gilnoon/domain';

import type {Unsubscribe} from './platform';

export interface LocationFix extends Coordinates {
  /** Horizontal accuracy radius; `Infinity` when the platform reports none. */
  accuracyM: number;
  /** Course over ground, clockwise from true north. */
  courseDeg: number | null;
  speedMps: number | null;
  /** When the fix was measured, on the time base of `Clock.now`. */
  timestampMs: number;
}

export interface LocationService {
  /**
   * Delivers about one fix per second. Keep at most one watch at a time. A watch
   * can continue in the background, so stop it there unless guidance is running.
   */
  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'services_off';

export interface PermissionService {
  /** Never prompts. Android cannot tell `undetermined` from `denied` without a prompt and reports `undetermined`. */
  checkLocationAccess(): Promise<LocationAccess>;
  requestLocationAccess(): Promise<LocationAccess>;
  /** Resolves to whether notifications may be posted. The system stops prompting after one refusal on iOS and two on Android. */
  requestNotificationAccess(): Promise<boolean>;
  /** Opens the system screen on which the user can resolve `access`. */
  openSystemSettings(access: LocationAccess): Promise<void>;
}

export interface CompassService {
  /** Reports degrees clockwise from magnetic north, only on change. Call it only with location access. */
  watchHeading(onHeading: (magneticHeadingDeg: number) => void): Unsubscribe;
}
