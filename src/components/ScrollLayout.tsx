import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useTextScale} from '@/theme/useTextScale';

interface ScrollLayoutProps extends PropsWithChildren {
  /** Always fixed in the action bar. */
  primaryAction?: ReactNode;
  /** Fixed under `primaryAction`. From 200% text they follow the content and scroll with it. */
  secondaryActions?: ReactNode;
}

/** Scrolling content with the screen's margins, above an optional fixed action bar. */
export function ScrollLayout({
  primaryAction,
  secondaryActions,
  children,
}: ScrollLayoutProps): ReactElement {
  const {isStacked} = useTextScale();
  return (
    <View className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-3 pt-2">
        {children}
        {isStacked && secondaryActions}
      </ScrollView>
      {primaryAction ? (
        <View className="gap-2 border-t border-divider px-4 pb-2 pt-3">
          {primaryAction}
          {!isStacked && secondaryActions}
        </View>
      ) : null}
    </View>
  );
}
