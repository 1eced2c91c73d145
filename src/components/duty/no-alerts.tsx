import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useAppStore } from '@/hooks/use-app-store';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useRefreshControlProps } from '@/hooks/use-refresh-control-props';

import { DutyBanners } from './duty-banners';
import { HistorySection } from './history-section';

const STATUS_APPEARANCE = {
  online: { icon: ShieldCheck, tone: 'success' },
  connecting: { icon: RadioTower, tone: 'inactive', isLoading: true },
  offline: { icon: ShieldOff, tone: 'inactive' },
} as const;

/** Duty home without an active event. It claims that there is none only while online. */
export const NoAlerts = (): ReactNode => {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshControlProps = useRefreshControlProps();
  const status = useAppStore('connection', (state) => state.status);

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
