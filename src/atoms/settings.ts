import {atom} from 'jotai/vanilla';

import {DEFAULT_SETTINGS, type Settings} from '@gilnoon/domain';

/** Loaded from the key-value store before the first render, and written back on each change. */
export const settingsAtom = atom<Settings>(DEFAULT_SETTINGS);

/** True while the settings in use differ from the stored ones because the last write failed. */
export const hasUnsavedSettingsAtom = atom(false);
