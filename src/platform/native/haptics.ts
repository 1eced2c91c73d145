import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticPattern, Haptics } from '../haptics';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  keyPress: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { playPattern: (pattern) => PATTERNS[pattern]() };
