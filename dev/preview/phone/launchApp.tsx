// The preview's counterpart of index.js: it hands simulated services to the real app.
import {createRoot} from 'react-dom/client';

import {createBackendApi} from '@/api/createBackendApi';
import {settingsAtom} from '@/atoms/settings';
import {getAppRuntime} from '@/runtime/getAppRuntime';
import {saveSettings} from '@/runtime/settingsStorage';
import {DEFAULT_SETTINGS} from '@gilnoon/domain';

import {App} from '../../../App';
import {createSampleBackend} from '../../standIns/backend/createSampleBackend';
import {createSimulatedPhone} from '../../standIns/createSimulatedPhone';
import {createPreviewMapRenderer} from '../map/createPreviewMapRenderer';
import type {LaunchOptions, PreviewHandle} from './PreviewHandle';
import {createVirtualClock} from './createVirtualClock';
import {
  loadConditions,
  openSessionDatabase,
  persistConditions,
  sessionKeyValueStore,
} from './sessionPersistence';

export async function launchApp(
  options: LaunchOptions,
): Promise<PreviewHandle> {
  const {
    language,
    conditions,
    settings,
    hasTiles = true,
    isBaseMapDrawn = true,
  } = options;
  const [database] = await Promise.all([
    openSessionDatabase(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const clock = createVirtualClock(Date.now());
  const map = createPreviewMapRenderer(
    `${location.origin}/${hasTiles ? 'tiles' : 'missing-tiles'}/{z}/{x}/{y}.pbf`,
  );
  const phone = createSimulatedPhone({
    backend: HAS_SERVER
      ? createBackendApi({baseUrl: '/api', language, clock})
      : createSampleBackend(language),
    clock,
    conditions: {...conditions, ...loadConditions()},
    database,
    keyValueStore: sessionKeyValueStore,
    language,
    map: isBaseMapDrawn ? map : {...map, BaseMap: () => null},
    systemFontScale: 1,
  });
  persistConditions(phone.state);
  if (settings) {
    saveSettings(sessionKeyValueStore, {...DEFAULT_SETTINGS, ...settings});
  }

  document.documentElement.lang = language;
  const {store, dispose} = getAppRuntime(phone.services);
  const root = createRoot(document.getElementById('root')!);
  root.render(<App services={phone.services} />);

  /** The timers of this launch end with it, because nothing advances its clock any more. */
  function terminateApp(): void {
    root.unmount();
    dispose();
  }

  return {
    ...phone,
    clock,
    updateSettings: changes =>
      store.set(settingsAtom, {...store.get(settingsAtom), ...changes}),
    async restart() {
      terminateApp();
      window.preview = await launchApp({...options, settings: undefined});
    },
    async reinstall(newOptions) {
      terminateApp();
      sessionStorage.clear();
      window.preview = await launchApp(newOptions);
    },
  };
}
