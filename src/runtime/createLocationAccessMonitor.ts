import type {i18n as I18n} from 'i18next';
import type {createStore} from 'jotai/vanilla';

import {isGuidanceRunningAtom} from '@/atoms/guidance';
import {isLocationUncertainAtom, locationAccessAtom} from '@/atoms/position';
import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/services/platform';
import type {LocationAccess} from '@/services/sensors';
import type {Announcer} from '@/speech/Announcer';

const DENIAL_KEY = 'locationAccess.denied';
const RECHECK_INTERVAL_MS = 2000;

export type BlockedLocationAccess = Exclude<
  LocationAccess,
  'granted' | 'undetermined'
>;

export function isBlocked(
  access: LocationAccess | null,
): access is BlockedLocationAccess {
  return access !== null && access !== 'granted' && access !== 'undetermined';
}

export interface LocationAccessMonitor {
  /** Shows the system's prompt. */
  requestAccess(): Promise<void>;
  /** Opens the system screen that resolves the current access. */
  openSystemSettings(): void;
  dispose(): void;
}

interface Dependencies {
  services: Pick<
    Services,
    'appState' | 'clock' | 'keyValueStore' | 'permissions'
  >;
  store: ReturnType<typeof createStore>;
  i18n: I18n;
  announcer: Announcer;
}

/**
 * Keeps `locationAccessAtom` current: at launch, after the prompt and on each return to the
 * foreground. Android's quick-settings switch causes no foreground change, so it also
 * checks when fixes stop, and polls while location services are off.
 */
export function createLocationAccessMonitor({
  services: {appState, clock, keyValueStore, permissions},
  store,
  i18n,
  announcer,
}: Dependencies): LocationAccessMonitor {
  const t = i18n.getFixedT(null, 'permission');
  // Android reports a denial as `undetermined`, so only this flag tells it from a first launch.
  // iOS reports it as `denied`, which clears the flag: a later "Ask Next Time" shows the gate.
  let hasHiddenDenial = keyValueStore.getString(DENIAL_KEY) === 'true';
  let isInSystemSettings = false;
  let cancelRecheck: Unsubscribe | undefined;

  function setHiddenDenial(isDenied: boolean): void {
    if (isDenied === hasHiddenDenial) {
      return;
    }
    hasHiddenDenial = isDenied;
    try {
      keyValueStore.setString(DENIAL_KEY, String(isDenied));
    } catch {
      // Without the stored flag, the next launch shows the permission gate again.
    }
  }

  function applyAccess(access: LocationAccess): void {
    const previousAccess = store.get(locationAccessAtom);
    if (access === previousAccess) {
      return;
    }
    store.set(locationAccessAtom, access);
    if (isBlocked(access)) {
      announcer.announce(`${t(`${access}.title`)}. ${t(`${access}.body`)}`);
    } else if (access === 'granted' && isBlocked(previousAccess)) {
      announcer.announce(t('granted'));
    }
  }

  async function checkAccess(): Promise<void> {
    const access = await permissions.checkLocationAccess();
    if (access !== 'undetermined') {
      setHiddenDenial(false);
    }
    applyAccess(hasHiddenDenial ? 'denied' : access);
    scheduleRecheck();
  }

  async function requestAccess(): Promise<void> {
    setHiddenDenial((await permissions.requestLocationAccess()) === 'denied');
    await checkAccess();
  }

  async function handleForeground(): Promise<void> {
    const isBackFromSettings = isInSystemSettings;
    isInSystemSettings = false;
    // On Android, "Ask every time" in the system settings looks like the denial until the app prompts.
    const shouldPrompt =
      isBackFromSettings &&
      (await permissions.checkLocationAccess()) === 'undetermined';
    await (shouldPrompt ? requestAccess() : checkAccess());
  }

  function scheduleRecheck(): void {
    cancelRecheck?.();
    const isLocationNeeded =
      appState.isForeground() || store.get(isGuidanceRunningAtom);
    if (store.get(locationAccessAtom) === 'services_off' && isLocationNeeded) {
      cancelRecheck = clock.setTimeout(checkAccess, RECHECK_INTERVAL_MS);
    }
  }

  const subscriptions = [
    appState.watchForeground(
      isForeground => isForeground && handleForeground(),
    ),
    store.sub(
      isLocationUncertainAtom,
      () => store.get(isLocationUncertainAtom) && checkAccess(),
    ),
  ];
  checkAccess();

  return {
    requestAccess,
    openSystemSettings() {
      isInSystemSettings = true;
      permissions.openSystemSettings(store.get(locationAccessAtom) ?? 'denied');
    },
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelRecheck?.();
    },
  };
}
