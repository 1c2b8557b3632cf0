import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';

interface CountTileProps {
  icon: Glyph;
  count: number;
  name: string;
  /** The count and the name as one phrase, for the screen reader. */
  label: string;
}

export function CountTile({
  icon,
  count,
  name,
  label,
}: CountTileProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={label}
      className="grow rounded-card bg-surface px-4 py-2">
      <View className="flex-row items-center gap-2">
        <Icon glyph={icon} size={30} />
        <AppText variant="title">{count}</AppText>
      </View>
      <AppText>{name}</AppText>
    </View>
  );
}
