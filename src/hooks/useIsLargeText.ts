import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../styles/tokens';

/** True when the system's text size is too large for text and controls to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
