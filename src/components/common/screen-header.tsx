import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { BackButton } from './back-button';

interface ScreenHeaderProps {
  title: string;
}

export const ScreenHeader = ({ title }: ScreenHeaderProps): ReactNode => (
  <View className="flex-row items-center gap-3 px-4 py-2">
    <BackButton />
    <Text role="heading" size="2xl" weight="bold" numberOfLines={2} className="flex-1">
      {title}
    </Text>
  </View>
);
