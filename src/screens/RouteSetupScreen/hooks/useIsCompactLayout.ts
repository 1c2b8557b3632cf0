import {useWindowDimensions} from 'react-native';

import {useTextScale} from '@/theme/useTextScale';

const MIN_FULL_LAYOUT_HEIGHT = 780;

/** True if the endpoints, the map and the summary do not fit on one screen. */
export function useIsCompactLayout(): boolean {
  const {height} = useWindowDimensions();
  const {isLargeText} = useTextScale();
  return isLargeText || height < MIN_FULL_LAYOUT_HEIGHT;
}
