import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

interface StatusLineProps {
  icon: Glyph;
  text: string;
  color?: ColorToken;
}

/** A short status with its icon, so that color never carries the meaning alone. */
export function StatusLine({
  icon,
  text,
  color = 'textMuted',
}: StatusLineProps): ReactElement {
  const {isStacked} = useTextScale();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-x-2',
        isStacked && 'flex-wrap',
      )}>
      <Icon glyph={icon} color={color} />
      <AppText variant="label" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
