import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useIsCompact } from '@/hooks/use-window-class';

interface PermissionsHeaderProps {
  missingCount: number;
  /** Whether this build lacks a permission that the guard cannot grant. */
  hasUnavailablePermission: boolean;
}

export const PermissionsHeader = ({
  missingCount,
  hasUnavailablePermission,
}: PermissionsHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const completeState = hasUnavailablePermission ? 'limited' : 'ready';
  const state = missingCount > 0 ? 'missing' : completeState;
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
      <Text color="secondary">
        {t(`permissions.header.${state}.body`, { count: missingCount })}
      </Text>
    </View>
  );
};
