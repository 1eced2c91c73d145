import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '@/lib/theme';

import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export const Badge = ({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode => (
  <Surface
    tone={tone}
    className="max-w-full flex-row items-center gap-1.5 rounded-2xl px-2.5 py-[5px]"
  >
    {icon && <Icon as={icon} color={TONES[tone].text} size={15} />}
    <Text size="xs" weight="semibold" color={TONES[tone].text} className="shrink">
      {label}
    </Text>
  </Surface>
);
