import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '@/lib/theme';

import { Icon } from './icon';
import { Surface } from './surface';

const getCircleClassName = tva({
  base: 'items-center justify-center rounded-full',
  variants: { size: { sm: 'h-10 w-10', md: 'h-14 w-14', lg: 'h-20 w-20', xl: 'h-36 w-36' } },
});

const ICON_SIZES = { sm: 20, md: 28, lg: 40, xl: 72 };

interface IconCircleProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

export const IconCircle = ({ icon, size = 'sm', tone = 'neutral' }: IconCircleProps): ReactNode => (
  <Surface tone={tone} className={getCircleClassName({ size })}>
    <Icon as={icon} color={TONES[tone].text} size={ICON_SIZES[size]} />
  </Surface>
);
