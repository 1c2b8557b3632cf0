import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {SCREEN_MARGIN} from '@/theme/spacing';
import {useTextScale} from '@/theme/useTextScale';

const SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_MAX_FONT_SIZE = 64;
/** These keep the details and the controls visibly below the hour and distance. */
const MAX_SECONDARY_FONT_SIZE = 48;
const SHORT_SCREEN_MAX_SECONDARY_FONT_SIZE = 40;

export interface GuidanceLayout {
  contentWidth: number;
  /** For the title, the hour and the distance. */
  maxFontSize: number;
  /** For the details and the controls. */
  maxSecondaryFontSize: number;
  hasProgress: boolean;
}

/** Depends only on the screen and the text scale, so that the instruction keeps its position in every state. */
export function useGuidanceLayout(): GuidanceLayout {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {isLargeText, isStacked} = useTextScale();
  const isShortScreen =
    height - insets.top - insets.bottom < SHORT_SCREEN_HEIGHT;
  return {
    contentWidth: width - insets.left - insets.right - 2 * SCREEN_MARGIN,
    maxFontSize: isShortScreen ? SHORT_SCREEN_MAX_FONT_SIZE : Infinity,
    maxSecondaryFontSize: isShortScreen
      ? SHORT_SCREEN_MAX_SECONDARY_FONT_SIZE
      : MAX_SECONDARY_FONT_SIZE,
    hasProgress: isShortScreen ? !isLargeText : !isStacked,
  };
}
