import type {createStore} from 'jotai/vanilla';

import {isGuidanceRunningAtom} from '@/atoms/guidance';
import {
  headingDegAtom,
  isLocationUncertainAtom,
  locationAccessAtom,
  locationFixAtom,
} from '@/atoms/position';
import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/services/platform';
import type {LocationFix} from '@/services/sensors';

import {createHeadingTracker} from './createHeadingTracker';
import {FIX_TIMEOUT_MS, isFixUsable} from './fixQuality';

export interface PositionTracker {
  dispose(): void;
}

interface Dependencies {
  services: Pick<Services, 'appState' | 'clock' | 'compass' | 'location'>;
  store: ReturnType<typeof createStore>;
}

/**
 * Owns the one location watch and the compass, and writes the position atoms.
 * In the background the compass is off, and the watch runs only during guidance.
 */
export function createPositionTracker({
  services,
  store,
}: Dependencies): PositionTracker {
  const {appState, clock, location} = services;
  const heading = createHeadingTracker(services, headingDeg =>
    store.set(headingDegAtom, headingDeg),
  );
  let stopWatch: Unsubscribe | null = null;
  let cancelFixTimeout: Unsubscribe | null = null;

  function handleFix(fix: LocationFix): void {
    const isUsable = isFixUsable(fix, clock.now());
    // The fix is written last, so that its subscribers read the matching heading.
    heading.addFix(fix, isUsable);
    updateUncertainty(fix);
    store.set(locationFixAtom, fix);
  }

  function updateUncertainty(fix: LocationFix | null): void {
    const isUsable = fix !== null && isFixUsable(fix, clock.now());
    store.set(isLocationUncertainAtom, fix !== null && !isUsable);
    cancelFixTimeout?.();
    cancelFixTimeout = isUsable
      ? clock.setTimeout(
          handleFixTimeout,
          fix.timestampMs + FIX_TIMEOUT_MS - clock.now(),
        )
      : null;
  }

  function handleFixTimeout(): void {
    // A frozen timer can fire after newer fixes have arrived.
    updateUncertainty(store.get(locationFixAtom));
    if (store.get(isLocationUncertainAtom)) {
      heading.clearCourse();
    }
  }

  function setWatchEnabled(isEnabled: boolean): void {
    if (isEnabled && stopWatch === null) {
      updateUncertainty(store.get(locationFixAtom));
      // An error needs no handling of its own: the fix timeout reports the gap.
      stopWatch = location.watchLocation(handleFix, () => {});
    } else if (!isEnabled && stopWatch !== null) {
      stopWatch();
      stopWatch = null;
      cancelFixTimeout?.();
      heading.clearCourse();
    }
  }

  function updateSensors(isForeground: boolean): void {
    const hasAccess = store.get(locationAccessAtom) === 'granted';
    setWatchEnabled(
      hasAccess && (isForeground || store.get(isGuidanceRunningAtom)),
    );
    heading.setCompassEnabled(hasAccess && isForeground);
    if (!hasAccess) {
      store.set(locationFixAtom, null);
      updateUncertainty(null);
    }
  }

  const subscriptions = [
    appState.watchForeground(updateSensors),
    ...[locationAccessAtom, isGuidanceRunningAtom].map(atom =>
      store.sub(atom, () => updateSensors(appState.isForeground())),
    ),
  ];
  updateSensors(appState.isForeground());

  return {
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      setWatchEnabled(false);
      heading.setCompassEnabled(false);
    },
  };
}
