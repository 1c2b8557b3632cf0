import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {THEME_COLORS} from '@/theme/colors';
import {useThemeName} from '@/theme/useTheme';

/** The navigators paint these colors behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const themeName = useThemeName();
  return useMemo(() => {
    const {accent, background, danger, divider, text} = THEME_COLORS[themeName];
    return {
      ...DefaultTheme,
      dark: themeName !== 'light',
      colors: {
        primary: accent,
        background,
        card: background,
        text,
        border: divider,
        notification: danger,
      },
    };
  }, [themeName]);
}
