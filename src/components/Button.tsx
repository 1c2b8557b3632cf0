import type {ReactElement} from 'react';

import type {ColorToken} from '@/theme/colors';
import {mergeClasses} from '@/theme/mergeClasses';
import type {TextVariant} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';

import {AccessiblePressable, type ControlProps} from './AccessiblePressable';
import {AppText} from './AppText';
import {type Glyph, Icon} from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'pill' | 'link';

interface ButtonAppearance {
  className: string;
  contentColor: ColorToken;
  textVariant: TextVariant;
  minHeight: number;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: {
    className: 'border-accent bg-accent',
    contentColor: 'onAccent',
    textVariant: 'heading',
    minHeight: 68,
  },
  secondary: {
    className: 'border-border',
    contentColor: 'text',
    textVariant: 'heading',
    minHeight: 60,
  },
  danger: {
    className: 'border-danger',
    contentColor: 'danger',
    textVariant: 'heading',
    minHeight: 60,
  },
  pill: {
    className: 'rounded-[28px] border-border px-4',
    contentColor: 'text',
    textVariant: 'label',
    minHeight: 56,
  },
  link: {
    className: 'border-transparent px-1',
    contentColor: 'accent',
    textVariant: 'label',
    minHeight: 56,
  },
};

interface ButtonProps extends ControlProps {
  /** The visible text, where it is shorter than `label`. */
  text?: string;
  variant?: ButtonVariant;
  /** Omitted from 200% text, where the words need the width. */
  icon?: Glyph;
  maxFontSize?: number;
}

export function Button({
  text,
  variant = 'primary',
  icon,
  maxFontSize,
  className,
  ...controlProps
}: ButtonProps): ReactElement {
  const {isStacked} = useTextScale();
  const appearance = APPEARANCES[variant];
  const color = controlProps.disabled ? 'textMuted' : appearance.contentColor;
  return (
    <AccessiblePressable
      {...controlProps}
      minHeight={appearance.minHeight}
      className={mergeClasses(
        'flex-row items-center gap-2 rounded-card border-2 px-3 py-1.5',
        appearance.className,
        controlProps.disabled && 'border-dashed border-border bg-transparent',
        className,
      )}>
      {icon && !isStacked && <Icon glyph={icon} color={color} />}
      <AppText
        variant={appearance.textVariant}
        color={color}
        maxFontSize={maxFontSize}
        className="shrink text-center">
        {text ?? controlProps.label}
      </AppText>
    </AccessiblePressable>
  );
}
