import {colorScheme} from 'nativewind';
import {type ReactElement, useEffect} from 'react';
import {StatusBar} from 'react-native';

import {useThemeName} from './useTheme';

/** Makes the status bar, the keyboard and the system's dialogs follow the theme. */
export function SystemAppearance(): ReactElement {
  const isLight = useThemeName() === 'light';
  useEffect(() => {
    colorScheme.set(isLight ? 'light' : 'dark');
  }, [isLight]);
  return <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />;
}
