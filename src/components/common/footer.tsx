import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from '@/hooks/use-bottom-padding';

interface FooterProps {
  children: ReactNode;
  className?: string;
}

/** Holds a screen's main actions below its scrolling content. */
export const Footer = ({ children, className }: FooterProps): ReactNode => {
  const paddingBottom = useBottomPadding();
  return (
    <View className={cn('gap-2 px-4 pt-3', className)} style={{ paddingBottom }}>
      {children}
    </View>
  );
};
