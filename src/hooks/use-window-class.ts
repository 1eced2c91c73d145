import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_REGULAR_HEIGHT = 700;
const MIN_FORM_HEIGHTS = { regular: 480, largeText: 560 };
/** These widths are in points at a font scale of 1. */
const MIN_REGULAR_WIDTH = 340;
const MIN_ROW_WIDTH = 270;

const useScaledWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** Whether the window is so short that decoration must shrink to keep the actions visible. */
export const useIsCompact = (): boolean => useWindowDimensions().height < MIN_REGULAR_HEIGHT;

/** Whether rows must drop their decorative icons to leave room for the text. */
export const useIsNarrow = (): boolean => useScaledWidth() < MIN_REGULAR_WIDTH;

/** Whether the system font scale is so large, for this window, that rows must become columns. */
export const useIsLargeText = (): boolean => useScaledWidth() < MIN_ROW_WIDTH;

/** Whether the height above the keyboard fits only a form's field and its main button. */
export const useIsKeyboardConstrained = (): boolean => {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return height - keyboardHeight < MIN_FORM_HEIGHTS[useIsLargeText() ? 'largeText' : 'regular'];
};
