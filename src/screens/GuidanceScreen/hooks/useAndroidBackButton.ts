import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` instead of letting Android's back button leave the app. */
export function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
