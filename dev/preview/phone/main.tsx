// The preview's counterpart of index.js: it hands simulated services to the real app.
import {createRoot} from 'react-dom/client';

import {createBackendApi} from '@/api/createBackendApi';
import {settingsAtom} from '@/atoms/settings';
import {getAppRuntime} from '@/runtime/getAppRuntime';
import {saveSettings} from '@/runtime/settingsStorage';
import {DEFAULT_SETTINGS} from '@gilnoon/domain';

import {App} from '../../../App';
import {auditLayout} from '../../layoutAudit/auditLayout';
import {createSampleBackend} from '../../standIns/backend/createSampleBackend';
import {createSimulatedPhone} from '../../standIns/createSimulatedPhone';
import {createPreviewMapRenderer} from '../map/createPreviewMapRenderer';
import type {LaunchOptions} from './PreviewHandle';
import {createVirtualClock} from './createVirtualClock';
import {
  loadConditions,
  openSessionDatabase,
  persistConditions,
  sessionKeyValueStore,
} from './sessionPersistence';

async function launchApp({
  language,
  conditions,
  settings,
  hasTiles = true,
}: LaunchOptions): Promise<void> {
  const [database] = await Promise.all([
    openSessionDatabase(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const clock = createVirtualClock(Date.now());
  const tilesPath = hasTiles ? 'tiles' : 'missing-tiles';
  const phone = createSimulatedPhone({
    backend: HAS_SERVER
      ? createBackendApi({baseUrl: '/api', language, clock})
      : createSampleBackend(language),
    clock,
    conditions: {...conditions, ...loadConditions()},
    database,
    keyValueStore: sessionKeyValueStore,
    language,
    map: createPreviewMapRenderer(
      `${location.origin}/${tilesPath}/{z}/{x}/{y}.pbf`,
    ),
    systemFontScale: 1,
  });
  persistConditions(phone.state);
  if (settings) {
    saveSettings(sessionKeyValueStore, {...DEFAULT_SETTINGS, ...settings});
  }

  document.documentElement.lang = language;
  const {store} = getAppRuntime(phone.services);
  createRoot(document.getElementById('root')!).render(
    <App services={phone.services} />,
  );
  window.preview = {
    ...phone,
    clock,
    updateSettings: changes =>
      store.set(settingsAtom, {...store.get(settingsAtom), ...changes}),
    auditLayout,
  };
}

launchApp(JSON.parse(new URLSearchParams(location.search).get('launch')!));
