import {vars} from 'nativewind';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {View} from 'react-native';

import {useThemeColors} from './useTheme';

/** Fills its parent and assigns the variables that the color classes read. */
export function ThemeScope({children}: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
