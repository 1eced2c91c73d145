import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/hooks/use-window-class';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export const Keypad = ({ isDisabled, onDigit, onDelete }: KeypadProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const gapClassName = isCompact ? 'gap-1' : 'gap-2';
  const keyClassName = cn('flex-1 items-center justify-center rounded-xl', !isCompact && 'h-14');

  const renderDigitKey = (digit: string): ReactNode => (
    <Pressable
      key={digit}
      disabled={isDisabled}
      className={cn(keyClassName, 'border border-outline bg-muted')}
      onPress={() => onDigit(digit)}
    >
      <Text size="2xl" weight="semibold">
        {digit}
      </Text>
    </Pressable>
  );

  return (
    <View className={cn(gapClassName, isDisabled && 'opacity-40')}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className={cn('flex-row', gapClassName)}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className={cn('flex-row', gapClassName)}>
        <View className="flex-1 px-px" />
        {renderDigitKey('0')}
        <Pressable
          aria-label={t('signIn.deleteDigit')}
          disabled={isDisabled}
          className={cn(keyClassName, 'px-px')}
          onPress={onDelete}
        >
          <Icon as={Delete} size={26} />
        </Pressable>
      </View>
    </View>
  );
};
