import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/use-services';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Absorbs the touches on its parent for a moment after it mounts, so that the second tap of a
 * double tap cannot press a control that has just appeared. Change its `key` to block again.
 */
export const TouchBlocker = (): ReactNode => {
  const { scheduler } = useServices().platform;
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(
    () => scheduler.setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS),
    [scheduler]
  );

  if (!isBlocking) return null;
  return <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
};
