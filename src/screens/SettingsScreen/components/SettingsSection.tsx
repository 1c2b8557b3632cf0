import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

export function SettingsSection({children}: PropsWithChildren): ReactElement {
  return <View className="gap-3 border-t border-divider pt-3">{children}</View>;
}
