import type {ReactElement} from 'react';

import {mergeClasses} from '@/theme/mergeClasses';

import {AccessiblePressable, type ControlProps} from './AccessiblePressable';
import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

interface ChipProps extends ControlProps {
  /** The visible text, where it is shorter than `label`. */
  text?: string;
  icon: Glyph;
  isSelected: boolean;
}

/** One option of a radio group, as a pill. */
export function Chip({
  text,
  icon,
  isSelected,
  className,
  ...controlProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <AccessiblePressable
      {...controlProps}
      accessibilityRole="radio"
      aria-checked={isSelected}
      className={mergeClasses(
        'flex-row items-center gap-1 rounded-[28px] border-2 px-1.5',
        isSelected ? 'border-accent bg-accent' : 'border-border',
        className,
      )}>
      <Icon glyph={icon} size={22} color={color} />
      <AppText variant="label" color={color} className="shrink">
        {text ?? controlProps.label}
      </AppText>
    </AccessiblePressable>
  );
}
