import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useIsForegroundOnly } from '@/hooks/use-is-foreground-only';
import { useIsCompact } from '@/hooks/use-window-class';
import type { PermissionStatus } from '@/platform/permissions';
import { isPermissionMissing } from '@/stores/device';

type HeaderState = 'missing' | 'locationDenied' | 'locationLimited' | 'limited' | 'ready';

/** Location causes a missed SOS only on a phone that needs it to run in the background. */
const getHeaderState = (statuses: PermissionStatus[], isForegroundOnly: boolean): HeaderState => {
  const missingStatuses = statuses.filter(isPermissionMissing);
  if (missingStatuses.some(({ id }) => id !== 'location' || isForegroundOnly)) return 'missing';
  if (missingStatuses.some(({ state }) => state === 'denied')) return 'locationDenied';
  if (missingStatuses.length > 0) return 'locationLimited';
  return statuses.some(({ state }) => state === 'unavailable') ? 'limited' : 'ready';
};

interface PermissionsHeaderProps {
  statuses: PermissionStatus[];
}

export const PermissionsHeader = ({ statuses }: PermissionsHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isForegroundOnly = useIsForegroundOnly();
  const missingCount = statuses.filter(isPermissionMissing).length;
  const state = getHeaderState(statuses, isForegroundOnly);
  const isReady = state === 'ready';

  return (
    <View className="gap-2 pb-1.5">
      {!isCompact && (
        <IconCircle
          size="md"
          icon={isReady ? ShieldCheck : ShieldAlert}
          tone={isReady ? 'success' : 'warning'}
        />
      )}
      <Text role="heading" size={isCompact ? '2xl' : '3xl'} weight="bold" className="pt-1">
        {t(`permissions.header.${state}.title`)}
      </Text>
      <Text size={isCompact ? 'label' : 'base'} color="secondary">
        {t(`permissions.header.${state}.body`, { count: missingCount })}
      </Text>
    </View>
  );
};
