import {z} from 'zod';

import type {KeyValueStore} from '@/services/persistence';
import {
  DEFAULT_SETTINGS,
  SETTING_RANGES,
  type Settings,
  settingsSchema,
} from '@gilnoon/domain';

export const SETTINGS_KEY = 'settings';
/** Raise it, and convert in `loadSettings`, when a stored field changes its name or meaning. */
const SETTINGS_VERSION = 1;

const storedSettingsSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
});

function readStoredFields(
  keyValueStore: KeyValueStore,
): Record<string, unknown> {
  try {
    const json = keyValueStore.getString(SETTINGS_KEY) ?? '';
    return storedSettingsSchema.parse(JSON.parse(json)).settings;
  } catch {
    return {};
  }
}

function getInitialTextScale(systemFontScale: number): number {
  const {min, max} = SETTING_RANGES.textScale;
  return Math.min(max, Math.max(min, Number(systemFontScale.toFixed(2))));
}

/** A missing or invalid field takes its default and leaves the others as stored. */
export function loadSettings(
  keyValueStore: KeyValueStore,
  systemFontScale: number,
): Settings {
  const storedFields = readStoredFields(keyValueStore);
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(storedFields[name]).success)
    .map(([name]) => [name, storedFields[name]]);
  return {
    ...DEFAULT_SETTINGS,
    textScale: getInitialTextScale(systemFontScale),
    ...Object.fromEntries(validFields),
  };
}

/** Returns false if the write failed. */
export function saveSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): boolean {
  try {
    keyValueStore.setString(
      SETTINGS_KEY,
      JSON.stringify({version: SETTINGS_VERSION, settings}),
    );
    return true;
  } catch {
    return false;
  }
}
