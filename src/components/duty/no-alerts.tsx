import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useAppStore } from '@/hooks/use-app-store';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useIsForegroundOnly } from '@/hooks/use-is-foreground-only';
import { useRefreshControlProps } from '@/hooks/use-refresh-control-props';
import { isPermissionMissing } from '@/stores/device';

import { DutyBanners } from './duty-banners';
import { HistorySection } from './history-section';

const STATUS_APPEARANCE = {
  online: { icon: ShieldCheck, tone: 'success' },
  ringerRequired: { icon: ShieldCheck, tone: 'success' },
  degraded: { icon: ShieldAlert, tone: 'warning' },
  connecting: { icon: RadioTower, tone: 'inactive', isLoading: true },
  offline: { icon: ShieldOff, tone: 'inactive' },
} as const;

/** Returns 'online' only if nothing is known to keep the siren from sounding. */
const useDutyStatus = (): keyof typeof STATUS_APPEARANCE => {
  const connectionStatus = useAppStore('connection', (state) => state.status);
  const permissions = useAppStore('device', (state) => state.permissions);
  const isForegroundOnly = useIsForegroundOnly();
  const alarmPermissions = permissions.filter(({ id }) => id !== 'location');

  if (connectionStatus !== 'online') return connectionStatus;
  if (isForegroundOnly || alarmPermissions.some(isPermissionMissing)) return 'degraded';
  return alarmPermissions.some(({ state }) => state === 'unavailable')
    ? 'ringerRequired'
    : 'online';
};

/** Duty home without an active event. It claims that there is none only while online. */
export const NoAlerts = (): ReactNode => {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshControlProps = useRefreshControlProps();
  const status = useDutyStatus();

  return (
    <ScrollView
      contentContainerClassName="grow"
      refreshControl={<RefreshControl {...refreshControlProps} />}
    >
      <View className="grow gap-3 px-4" style={{ paddingBottom }}>
        <DutyBanners />
        <EmptyState
          {...STATUS_APPEARANCE[status]}
          title={t(`duty.empty.${status}.title`)}
          body={t(`duty.empty.${status}.body`)}
        />
        <HistorySection />
      </View>
    </ScrollView>
  );
};
