import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';

import {AccessiblePressable, type ControlProps} from './AccessiblePressable';
import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

interface LinkRowProps extends ControlProps {
  icon: Glyph;
}

/** A row that opens another screen or a sheet. */
export function LinkRow({
  icon,
  className,
  ...controlProps
}: LinkRowProps): ReactElement {
  const {isStacked} = useTextScale();
  return (
    <AccessiblePressable
      {...controlProps}
      minHeight={64}
      className={mergeClasses('flex-row items-center gap-3 py-2', className)}>
      {!isStacked && <Icon glyph={icon} size={28} />}
      <AppText variant="heading" className="flex-1">
        {controlProps.label}
      </AppText>
      <Icon glyph={ChevronRight} size={isStacked ? 36 : 24} isScaled={false} />
    </AccessiblePressable>
  );
}
