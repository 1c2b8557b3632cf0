import {useFocusEffect} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useScreenReaderFocus} from '@/hooks/useScreenReaderFocus';

import {AppText, type AppTextProps} from './AppText';

/** The heading of a screen. The screen reader's focus moves to it whenever the screen is shown. */
export function ScreenHeading(textProps: AppTextProps): ReactElement {
  const {targetRef, moveFocus} = useScreenReaderFocus();
  useFocusEffect(moveFocus);
  return (
    <AppText
      variant="title"
      {...textProps}
      ref={targetRef}
      accessibilityRole="header"
    />
  );
}
