import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = ({ as: Glyph, color = 'foreground', size = 20 }: IconProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size > 48 ? 1.5 : 2} />
    </View>
  );
};
