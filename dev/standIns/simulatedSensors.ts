import {getDeclinationDeg} from '@/position/declination';
import type {Clock} from '@/services/platform';
import type {
  CompassService,
  LocationService,
  PermissionService,
} from '@/services/sensors';
import {normalizeDegrees} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../sampleMap';
import type {EventLog} from './eventLog';
import type {PhoneState} from './phoneState';
import {startInterval} from './startInterval';

export const FIX_INTERVAL_MS = 1000;

/** Delivers a fix at once and then one per second. */
export function createSimulatedLocation(
  state: PhoneState,
  clock: Clock,
): LocationService & {getWatchCount(): number} {
  const watches = new Set<unknown>();
  return {
    getWatchCount: () => watches.size,
    watchLocation(onFix) {
      const deliverFix = (): void => {
        const {position, accuracyM, courseDeg, speedMps} = state.get();
        if (position) {
          onFix({
            lat: position.lat,
            lon: position.lon,
            accuracyM,
            courseDeg,
            speedMps,
            timestampMs: clock.now(),
          });
        }
      };
      const cancelFirstFix = clock.setTimeout(deliverFix, 0);
      const stopInterval = startInterval(clock, FIX_INTERVAL_MS, deliverFix);
      watches.add(deliverFix);
      return () => {
        cancelFirstFix();
        stopInterval();
        watches.delete(deliverFix);
      };
    },
  };
}

/** Reports `headingDeg` relative to magnetic north, as a phone does. */
export function createSimulatedCompass(
  state: PhoneState,
  clock: Clock,
): CompassService {
  return {
    watchHeading(onHeading) {
      const deliverHeading = (): void => {
        const {headingDeg, position} = state.get();
        if (headingDeg !== null) {
          const declinationDeg = getDeclinationDeg(
            position ?? SAMPLE_POSITIONS.gangnam,
            clock.now(),
          );
          onHeading(normalizeDegrees(headingDeg - declinationDeg));
        }
      };
      const cancelFirstHeading = clock.setTimeout(deliverHeading, 0);
      const stopWatching = state.watch(
        ({headingDeg}) => headingDeg,
        deliverHeading,
      );
      return () => {
        cancelFirstHeading();
        stopWatching();
      };
    },
  };
}

export function createSimulatedPermissions(
  state: PhoneState,
  log: EventLog,
): PermissionService {
  return {
    checkLocationAccess: async () => state.get().locationAccess,
    async requestLocationAccess() {
      if (state.get().locationAccess === 'undetermined') {
        log.record('system', 'Location prompt');
        state.update({locationAccess: state.get().permissionAnswer});
      }
      return state.get().locationAccess;
    },
    requestNotificationAccess: async () => true,
    async openSystemSettings(access) {
      log.record('system', `System settings opened: ${access}`);
    },
  };
}
