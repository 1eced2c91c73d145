import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Surface } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsCompact } from '@/hooks/use-window-class';
import { joinParts } from '@/lib/formatting';

export const DutyHeader = (): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const communityName = useAppStore('session', (state) => state.communityName);
  const deviceLabel = useAppStore('preferences', (state) => state.deviceLabel);
  const status = useAppStore('connection', (state) => state.status);
  const onDutyCount = useAppStore('connection', (state) => state.onDutyCount);

  const isOnline = status === 'online';
  const phoneCountText =
    isOnline && onDutyCount !== null && t('duty.phoneCount', { count: onDutyCount });

  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <View className="flex-1 gap-1">
        <Text
          role="heading"
          size={isCompact ? 'button-lg' : '2xl'}
          weight="bold"
          numberOfLines={isCompact ? 1 : 2}
        >
          {communityName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Surface
            tone={isOnline ? 'success' : 'inactive'}
            className="flex-row items-center gap-1.5 rounded-full px-2.5 py-[5px]"
          >
            <View
              className={cn('h-2 w-2 rounded-full', isOnline ? 'bg-success' : 'bg-secondary')}
            />
            <Text size="hint" weight="semibold" color={isOnline ? 'success' : 'secondary'}>
              {t(`connection.${status}`)}
            </Text>
          </Surface>
          <Text size="hint" color="secondary" className="shrink">
            {joinParts(deviceLabel, phoneCountText)}
          </Text>
        </View>
      </View>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
};
