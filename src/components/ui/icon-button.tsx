import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/lib/theme';

import { Icon } from './icon';
import { Pressable } from './pressable';

const getIconButtonClassName = tva({
  base: 'h-12 w-12 items-center justify-center rounded-full',
  variants: { variant: { outline: 'border border-outline bg-card', plain: '' } },
});

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  variant?: 'outline' | 'plain';
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  variant = 'outline',
}: IconButtonProps): ReactNode => (
  <Pressable aria-label={label} className={getIconButtonClassName({ variant })} onPress={onPress}>
    <Icon as={icon} color={color} size={22} />
  </Pressable>
);
