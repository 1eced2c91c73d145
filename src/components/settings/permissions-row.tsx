import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/hooks/use-app-store';
import { isPermissionMissing } from '@/stores/device';

export const PermissionsRow = (): ReactNode => {
  const { t } = useTranslation();
  const statuses = useAppStore('device', (state) => state.permissions);
  const missingCount = statuses.filter(isPermissionMissing).length;
  const areAllGranted = statuses.every(({ state }) => state === 'granted');
  const warningText =
    missingCount > 0
      ? t('permissions.missingCount', { count: missingCount })
      : t('permissions.limited.unavailable.title');

  return (
    <ListRow
      icon={areAllGranted ? ShieldCheck : ShieldAlert}
      tone={areAllGranted ? 'success' : 'warning'}
      title={t('settings.permissions')}
      description={
        areAllGranted ? t('settings.allAllowed', { count: statuses.length }) : warningText
      }
      onPress={() => router.navigate('/permissions')}
    />
  );
};
