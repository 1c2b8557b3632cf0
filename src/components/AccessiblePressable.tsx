import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import {mergeClasses} from '@/theme/mergeClasses';

export const MIN_CONTROL_SIZE = 56;

export interface ControlProps {
  /** What the screen reader says. */
  label: string;
  /** Spoken on each press; `label` by default. `null` is only for an action that itself speaks at once. */
  confirmation?: string | null;
  onPress(): void;
  disabled?: boolean;
  className?: string;
}

interface AccessiblePressableProps
  extends
    ControlProps,
    Omit<
      PressableProps,
      | keyof ControlProps
      | 'accessibilityLabel'
      | 'aria-label'
      | 'children'
      | 'style'
    > {
  /** Can only raise the minimum. */
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: at least 56 pt square, labeled, dimmed while pressed and confirmed aloud. */
export function AccessiblePressable({
  label,
  confirmation = label,
  onPress,
  minHeight = MIN_CONTROL_SIZE,
  className,
  style,
  ...pressableProps
}: AccessiblePressableProps): ReactElement {
  const announcer = useAnnouncer();

  function handlePress(): void {
    if (confirmation !== null) {
      announcer.confirm(confirmation);
    }
    onPress();
  }

  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      accessibilityLabel={label}
      onPress={handlePress}
      className={mergeClasses('justify-center active:opacity-60', className)}
      style={[
        style,
        {
          minWidth: MIN_CONTROL_SIZE,
          minHeight: Math.max(minHeight, MIN_CONTROL_SIZE),
        },
      ]}
    />
  );
}
