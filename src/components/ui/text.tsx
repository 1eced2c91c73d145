import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type ColorToken, type FONT_FAMILIES, TEXT_SIZES, type TextSize } from '@/lib/theme';

const getTextClassName = tva({
  variants: {
    size: {
      xs: 'text-xs',
      sm: 'text-sm',
      base: 'text-base',
      xl: 'text-xl tracking-[-0.3px]',
      '2xl': 'text-2xl tracking-[-0.5px]',
      '3xl': 'text-3xl tracking-[-0.6px]',
      '4xl': 'text-4xl tracking-[-1px]',
      hint: 'text-hint',
      label: 'text-label',
      button: 'text-button',
      'button-lg': 'text-button-lg',
    },
    weight: {
      regular: 'font-inter-regular',
      semibold: 'font-inter-semibold',
      bold: 'font-inter-bold',
    },
  },
});

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  size?: TextSize;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export const Text = ({
  size = 'base',
  weight = 'regular',
  color = 'foreground',
  isTabular = false,
  className,
  ...props
}: TextProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <NativeText
      className={getTextClassName({ size, weight, class: className })}
      style={[{ color: colors[color] }, isTabular && styles.tabular]}
      maxFontSizeMultiplier={TEXT_SIZES[size].maxScale}
      {...props}
    />
  );
};
