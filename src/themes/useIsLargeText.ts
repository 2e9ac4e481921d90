import { useWindowDimensions } from 'react-native';

// Above this, one long word no longer fits half of a phone's width.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** Whether texts that usually share a row must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
