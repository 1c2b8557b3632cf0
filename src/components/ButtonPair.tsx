import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

/** Two controls side by side, which stack when their labels do not fit. */
export function ButtonPair({children}: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        child =>
          child && <View className="min-w-[48%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
