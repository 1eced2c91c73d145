import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import type { ColorToken } from '@/lib/theme';

const PULSE_DURATION_MS = 650;
const MIN_PULSE_SCALE = 0.84;

/** Reanimated skips the animation, and leaves the rings at full size, under reduced motion. */
const PulseRings = (): ReactNode => {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(MIN_PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <View className="absolute inset-0 rounded-full bg-on-fill opacity-10" />
      <View className="absolute inset-[8%] rounded-full bg-on-fill opacity-20" />
    </Animated.View>
  );
};

interface AlarmIconProps {
  icon: LucideIcon;
  color: ColorToken;
  /** The diameter of the outer ring. */
  size: number;
  isPulsing: boolean;
}

export const AlarmIcon = ({ icon, color, size, isPulsing }: AlarmIconProps): ReactNode => (
  <View className="self-center" style={{ width: size, height: size, padding: size / 6 }}>
    {isPulsing && <PulseRings />}
    <View className="flex-1 items-center justify-center rounded-full bg-on-fill">
      <Icon as={icon} color={color} size={size / 3} />
    </View>
  </View>
);
