import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/hooks/use-window-class';
import { PIN_LENGTH } from '@/lib/input-rules';

const SHAKE_OFFSETS = [-10, 10, -7, 7, -3, 0];
const SHAKE_STEP = { duration: 55 };

interface PinBoxesProps {
  pin: string;
  isDisabled: boolean;
  /** The boxes shake when this becomes true. */
  isInvalid: boolean;
}

export const PinBoxes = ({ pin, isDisabled, isInvalid }: PinBoxesProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isInvalid) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_STEP))));
  }, [isInvalid, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        aria-live="polite"
        aria-label={t('signIn.pinProgress', { enteredCount: pin.length, length: PIN_LENGTH })}
        className={cn('flex-row gap-2', isDisabled && 'opacity-50')}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} className={cn('flex-1', isCompact ? 'h-12' : 'h-[60px]')}>
            <View
              className={cn(
                'flex-1 items-center justify-center rounded-xl border border-control-outline bg-card',
                index === pin.length && !isDisabled && 'border-2 border-primary',
                isInvalid && 'border-error'
              )}
            >
              <Text size="3xl" weight="semibold">
                {pin[index]}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Animated.View>
  );
};
