import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBar } from '@/components/common/offline-bar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsForegroundOnly } from '@/hooks/use-is-foreground-only';
import { getPermissionWarning } from '@/lib/permission-text';
import { isPermissionMissing } from '@/stores/device';

/** One banner for each condition that could make this phone miss an SOS. */
export const DutyBanners = (): ReactNode => {
  const { t } = useTranslation();
  const statuses = useAppStore('device', (state) => state.permissions);
  const isForegroundOnly = useIsForegroundOnly();
  const permissionWarning = getPermissionWarning(t, statuses.filter(isPermissionMissing));

  return (
    <>
      <OfflineBar variant="banner" />
      {permissionWarning && (
        <Banner
          {...permissionWarning}
          tone="error"
          icon={ShieldAlert}
          action={
            <Button
              size="sm"
              label={t('permissions.fix')}
              accessibilityLabel={t('permissions.fixAll')}
              onPress={() => router.navigate('/permissions')}
            />
          }
        />
      )}
      {isForegroundOnly && (
        <Banner
          tone="warning"
          icon={Smartphone}
          title={t('duty.keepOpenTitle')}
          body={t('duty.keepOpenBody')}
        />
      )}
    </>
  );
};
