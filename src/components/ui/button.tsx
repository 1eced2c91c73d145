import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/lib/theme';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const getButtonClassName = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-xl py-2',
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-control-outline bg-card',
      destructive: 'border border-control-outline bg-card',
      sos: 'bg-sos',
      arrived: 'bg-arrived',
      alarmPrimary: 'bg-on-fill',
      alarmSecondary: 'bg-alarm-control',
      drill: 'bg-on-fill',
    },
    size: { sm: 'px-4', md: 'min-h-14 px-3', lg: 'min-h-[72px] px-3' },
    isDisabled: { true: 'opacity-40' },
  },
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  outline: 'foreground',
  destructive: 'error',
  sos: 'on-fill',
  arrived: 'on-fill',
  alarmPrimary: 'alarm',
  alarmSecondary: 'on-fill',
  drill: 'drill',
} as const satisfies Record<string, ColorToken>;

const LABEL_SIZES = { sm: 'label', md: 'button', lg: 'button-lg' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  className?: string;
  icon?: LucideIcon;
  size?: keyof typeof LABEL_SIZES;
  variant?: keyof typeof CONTENT_COLORS;
  isDisabled?: boolean;
  /** Disables the button and shows a spinner. */
  isBusy?: boolean;
  /** Disables the button without dimming it, for intervals so short that dimming would flicker. */
  isInputBlocked?: boolean;
}

export const Button = ({
  label,
  onPress,
  accessibilityLabel = label,
  className,
  icon,
  size = 'md',
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  isInputBlocked = false,
}: ButtonProps): ReactNode => {
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isInputBlocked}
      className={getButtonClassName({ variant, size, isDisabled, class: className })}
      onPress={onPress}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon as={icon} color={color} />}
      <Text
        size={LABEL_SIZES[size]}
        weight={size === 'lg' ? 'bold' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
};
