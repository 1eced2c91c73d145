import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export const Spinner = ({ color = 'secondary', size = 'small' }: SpinnerProps): ReactNode => {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
};
