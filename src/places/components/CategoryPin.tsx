import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ROW_DIAL_SIZE} from '@/components/ClockDial';
import {Icon} from '@/components/Icon';
import {CATEGORY_GLYPHS} from '@/components/icons';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import type {Category} from '@gilnoon/domain';

interface CategoryPinProps {
  category: Category;
}

/** Stands in a row instead of the dial when there is no position. */
export function CategoryPin({category}: CategoryPinProps): ReactElement {
  const size = scaleGraphicSize(ROW_DIAL_SIZE, useTextScale().textScale);
  return (
    <View
      className="items-center justify-center rounded-full bg-surface"
      style={{width: size, height: size}}>
      <Icon glyph={CATEGORY_GLYPHS[category]} size={26} color="accent" />
    </View>
  );
}
