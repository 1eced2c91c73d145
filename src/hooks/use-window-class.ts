import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
/** The narrowest window in which a row holds an icon, text and a button at a font scale of 1. */
const MIN_ROW_WIDTH = 280;

/** Whether the window is so short that decoration must shrink to keep the actions visible. */
export const useIsCompact = (): boolean => useWindowDimensions().height < MIN_REGULAR_HEIGHT;

/** Whether the system font scale is so large, for this window, that rows must become columns. */
export const useIsLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
};
