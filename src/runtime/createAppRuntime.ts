import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';
import {createStore} from 'jotai/vanilla';

import {createQueryClient} from '@/api/createQueryClient';
import {hasUnsavedSettingsAtom, settingsAtom} from '@/atoms/settings';
import type {GuidanceController} from '@/guidance/GuidanceController';
import {createGuidanceController} from '@/guidance/createGuidanceController';
import {createI18n} from '@/i18n/createI18n';
import {createPositionTracker} from '@/position/createPositionTracker';
import type {Services} from '@/services/Services';
import type {SpeechQueue} from '@/speech/SpeechQueue';
import {createSpeechQueue} from '@/speech/createSpeechQueue';
import {
  type Repositories,
  createRepositories,
} from '@/storage/createRepositories';

import {
  type LocationAccessMonitor,
  createLocationAccessMonitor,
} from './createLocationAccessMonitor';
import {loadSettings, saveSettings} from './settingsStorage';

/** The objects that live as long as the process, independently of the React tree. */
export interface AppRuntime {
  services: Services;
  store: ReturnType<typeof createStore>;
  i18n: I18n;
  queryClient: QueryClient;
  repositories: Repositories;
  announcer: SpeechQueue;
  guidance: GuidanceController;
  locationAccess: LocationAccessMonitor;
  /** Releases the sensors and timers, and leaves stored data as the end of the process would. */
  dispose(): void;
}

export function createAppRuntime(services: Services): AppRuntime {
  const {device, keyValueStore} = services;
  const store = createStore();
  const i18n = createI18n(device.language);

  // Loaded synchronously, so that the first frame has the right theme. The write fixes the initial text scale.
  const settings = loadSettings(keyValueStore, device.systemFontScale);
  store.set(settingsAtom, settings);
  saveSettings(keyValueStore, settings);

  const announcer = createSpeechQueue({services, store});
  const positionTracker = createPositionTracker({services, store});
  const guidance = createGuidanceController({
    services,
    store,
    i18n,
    speechQueue: announcer,
  });
  const locationAccess = createLocationAccessMonitor({
    services,
    store,
    i18n,
    announcer,
  });
  const queryClient = createQueryClient(services);

  store.sub(settingsAtom, () => {
    const isSaved = saveSettings(keyValueStore, store.get(settingsAtom));
    store.set(hasUnsavedSettingsAtom, !isSaved);
    if (!isSaved) {
      announcer.announce(i18n.t('settings:saveFailed'));
    }
  });

  return {
    services,
    store,
    i18n,
    queryClient,
    repositories: createRepositories(services),
    announcer,
    guidance,
    locationAccess,
    dispose() {
      locationAccess.dispose();
      positionTracker.dispose();
      queryClient.clear();
    },
  };
}
