import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Surface } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useClockTimeFormatter } from '@/hooks/use-time';
import { joinParts } from '@/lib/formatting';

interface OfflineBarProps {
  /** `strip` is a slim, full-width bar without the count of unsent actions. */
  variant: 'banner' | 'strip';
}

/** Renders nothing unless the phone is offline. */
export const OfflineBar = ({ variant }: OfflineBarProps): ReactNode => {
  const { t } = useTranslation();
  const formatTime = useClockTimeFormatter();
  const isOffline = useAppStore('connection', (state) => state.status === 'offline');
  const lastSyncTime = useAppStore('sync', (state) => state.lastSyncTime);
  const unsentCount = useAppStore('actionQueue', (state) => state.actions.length);
  if (!isOffline) return null;

  const title = t('connection.offlineTitle');
  const syncText =
    lastSyncTime === null
      ? t('connection.neverSynced')
      : t('connection.lastSync', { time: formatTime(lastSyncTime) });

  if (variant === 'banner') {
    const unsentText = unsentCount > 0 && t('connection.unsentCount', { count: unsentCount });
    return (
      <Banner tone="warning" icon={WifiOff} title={title} body={joinParts(syncText, unsentText)} />
    );
  }
  return (
    <Surface
      accessible
      role="alert"
      tone="warning"
      className="flex-row items-center gap-2 px-4 py-2"
    >
      <Icon as={WifiOff} color="warning" size={16} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text size="hint" weight="semibold" color="warning" className="shrink">
          {title}
        </Text>
        <Text size="hint" color="warning">
          {syncText}
        </Text>
      </View>
    </Surface>
  );
};
