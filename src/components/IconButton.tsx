import type {ReactElement} from 'react';

import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';

import {AccessiblePressable, type ControlProps} from './AccessiblePressable';
import {type Glyph, Icon} from './Icon';

interface IconButtonProps extends ControlProps {
  icon: Glyph;
  color?: ColorToken;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  isOutlined = false,
  className,
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <AccessiblePressable
      {...controlProps}
      className={mergeClasses(
        'items-center rounded-[18px] p-2',
        isOutlined && 'border-2 border-border',
        controlProps.disabled && 'border-dashed',
        className,
      )}>
      <Icon
        glyph={icon}
        size={28}
        color={controlProps.disabled ? 'border' : color}
      />
    </AccessiblePressable>
  );
}
