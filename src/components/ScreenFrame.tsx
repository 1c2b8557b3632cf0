import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactElement, useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The root of every screen: keeps `children` clear of the system bars and the keyboard. It adds no margin. */
export function ScreenFrame({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{flex: 1, paddingTop: insets.top}}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
