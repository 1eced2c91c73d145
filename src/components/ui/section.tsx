import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactNode => (
  <View className="gap-2 pt-1.5">
    <Text
      role="heading"
      size="xs"
      weight="semibold"
      color="secondary"
      letterSpacing={0.4}
      className="px-1 uppercase"
    >
      {title}
    </Text>
    {children}
  </View>
);
