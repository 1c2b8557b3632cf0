import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {type Glyph, Icon} from './Icon';

interface FeatureRowProps extends PropsWithChildren {
  icon: Glyph;
}

/** An icon tile beside its text, or above it from 200% text. */
export function FeatureRow({icon, children}: FeatureRowProps): ReactElement {
  const {isStacked} = useTextScale();
  return (
    <View
      className={mergeClasses(
        'gap-x-4 gap-y-2',
        !isStacked && 'flex-row items-center',
      )}>
      <View
        className={mergeClasses(
          'rounded-[18px] bg-surface p-3.5',
          isStacked && 'self-start',
        )}>
        <Icon glyph={icon} size={28} color="accent" />
      </View>
      <View className={isStacked ? undefined : 'flex-1'}>{children}</View>
    </View>
  );
}
