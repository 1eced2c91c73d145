import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_PADDING = 12;
const INSET_GAP = 4;

/** Returns the padding that keeps a screen's last element clear of the system navigation bar. */
export const useBottomPadding = (): number =>
  Math.max(useSafeAreaInsets().bottom + INSET_GAP, MIN_PADDING);
