import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

interface HintProps {
  icon: LucideIcon;
  text: string;
  color?: ColorToken;
}

export const Hint = ({ icon, text, color = 'secondary' }: HintProps): ReactNode => (
  <View className="flex-row items-center gap-1.5">
    <Icon as={icon} color={color} size={16} />
    <Text size="hint" color={color} className="flex-1">
      {text}
    </Text>
  </View>
);
