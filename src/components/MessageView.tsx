import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

interface MessageViewProps extends PropsWithChildren {
  icon: Glyph;
  title: string;
  body?: string;
  /** A smaller icon, for a message that shares the screen with other content. */
  isCompact?: boolean;
}

/** An empty, blocked or failed state. It grows to fill a scroll view; `children` are its buttons. */
export function MessageView({
  icon,
  title,
  body,
  isCompact = false,
  children,
}: MessageViewProps): ReactElement {
  const {isStacked} = useTextScale();
  const hasSmallIcon = isCompact || isStacked;
  const textAlignment = isStacked ? 'text-left' : 'text-center';
  return (
    <View className="grow gap-3">
      <View
        className={mergeClasses(
          'grow justify-center gap-3 py-3',
          !isStacked && 'px-2',
        )}>
        <View
          className={mergeClasses(
            'items-center justify-center rounded-full bg-surface',
            hasSmallIcon ? 'h-[72px] w-[72px]' : 'h-[120px] w-[120px]',
            !isStacked && 'self-center',
          )}>
          <Icon
            glyph={icon}
            size={hasSmallIcon ? 38 : 58}
            isScaled={false}
            color="accent"
          />
        </View>
        <AppText
          variant={hasSmallIcon ? 'heading' : 'title'}
          accessibilityRole="header"
          className={textAlignment}>
          {title}
        </AppText>
        {body ? (
          <AppText color="textMuted" className={textAlignment}>
            {body}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
