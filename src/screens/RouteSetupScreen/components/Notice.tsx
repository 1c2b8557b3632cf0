import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

interface NoticeProps extends PropsWithChildren {
  icon: Glyph;
  text: string;
  /** Draws a solid banner. */
  isAlert?: boolean;
}

/** A sentence that the walker should read before Start. `children` are its buttons. */
export function Notice({
  icon,
  text,
  isAlert = false,
  children,
}: NoticeProps): ReactElement {
  const {isStacked} = useTextScale();
  const color = isAlert ? 'onHazard' : 'text';
  return (
    <View
      className={mergeClasses(
        'gap-3 rounded-card border-2 px-3.5 py-3',
        isAlert ? 'border-hazardText bg-hazard' : 'border-surface bg-surface',
      )}>
      <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
        <Icon glyph={icon} size={28} color={color} />
        <AppText
          variant={isAlert ? 'label' : 'body'}
          color={color}
          className="shrink">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}
