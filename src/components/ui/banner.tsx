import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-window-class';
import { type Tone, TONES } from '@/lib/theme';

import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  tone: Tone;
  action?: ReactNode;
  body?: string | null;
}

/** A message whose `title` the screen reader speaks when it appears. */
export const Banner = ({ icon, title, tone, action, body }: BannerProps): ReactNode => {
  const color = TONES[tone].text;
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  return (
    <Surface
      tone={tone}
      className={cn('gap-3 rounded-xl px-3.5 py-2.5', !isLargeText && 'flex-row items-center')}
    >
      {!isLargeText && <Icon as={icon} color={color} />}
      <View accessible role="alert" className={cn(!isLargeText && 'flex-1')}>
        <Text size="sm" weight="semibold" color={color}>
          {title}
        </Text>
        {body ? (
          <Text size="sm" color={color}>
            {body}
          </Text>
        ) : null}
      </View>
      {action}
    </Surface>
  );
};
