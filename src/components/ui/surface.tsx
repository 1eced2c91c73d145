import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type Tone, TONES } from '@/lib/theme';

interface SurfaceProps extends Omit<ViewProps, 'style'> {
  tone: Tone;
}

/** A view with the background colour of `tone`. */
export const Surface = ({ tone, ...props }: SurfaceProps): ReactNode => {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors[TONES[tone].surface] }} {...props} />;
};
