import {atom, useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import type {ThemeName} from '@gilnoon/domain';

import {THEME_COLORS, type ThemeColors} from './colors';

const themeNameAtom = atom(get => get(settingsAtom).theme);

export function useThemeName(): ThemeName {
  return useAtomValue(themeNameAtom);
}

/** For props that take a color value. Views use the classes of the same names, such as `bg-surface`. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
