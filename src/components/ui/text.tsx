import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type ColorToken, FONT_FAMILIES, TEXT_SIZES, type TextSize } from '@/lib/theme';

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  size?: TextSize;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
  letterSpacing?: number;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

/**
 * Applies the system font scale itself, because on Android `maxFontSizeMultiplier` limits the font
 * size but not the line height.
 */
export const Text = ({
  size = 'base',
  weight = 'regular',
  color = 'foreground',
  letterSpacing = TEXT_SIZES[size].letterSpacing,
  isTabular = false,
  allowFontScaling = true,
  ...props
}: TextProps): ReactNode => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight, maxScale } = TEXT_SIZES[size];
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;

  return (
    <NativeText
      allowFontScaling={false}
      style={{
        color: colors[color],
        fontFamily: FONT_FAMILIES[weight],
        fontSize: fontSize * scale,
        fontVariant: isTabular ? ['tabular-nums'] : undefined,
        letterSpacing,
        lineHeight: lineHeight * scale,
      }}
      {...props}
    />
  );
};
