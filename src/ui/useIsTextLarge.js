import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether the system's text is so large that a row must stack what it would set side by side. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
