import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/hooks/use-window-class';
import type { Tone } from '@/lib/theme';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  tone?: Tone;
  isLoading?: boolean;
}

export const EmptyState = ({
  icon,
  title,
  body,
  tone = 'inactive',
  isLoading = false,
}: EmptyStateProps): ReactNode => {
  const isCompact = useIsCompact();
  return (
    <View className="grow items-center justify-center gap-6 py-6">
      <IconCircle icon={icon} size={isCompact ? 'lg' : 'xl'} tone={tone} />
      <View className="w-full max-w-80 gap-1.5">
        <Text role="heading" size="xl" weight="bold" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {body}
        </Text>
      </View>
      {isLoading && <Spinner />}
    </View>
  );
};
