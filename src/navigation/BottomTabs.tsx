import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BottomTab} from './BottomTab';
import type {TabParamList} from './routes';

export function BottomTabs({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      accessibilityRole="tablist"
      className="flex-row border-t border-divider bg-background px-1"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => (
        <BottomTab
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}
