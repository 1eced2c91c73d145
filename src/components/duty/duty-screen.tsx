import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { useActiveSosIds } from '@/hooks/use-events';

import { AlertList } from './alert-list';
import { AlertMap } from './alert-map';
import { AlertsToolbar, type ViewMode } from './alerts-toolbar';
import { DutyBanners } from './duty-banners';
import { DutyHeader } from './duty-header';
import { NoAlerts } from './no-alerts';

const DutyContent = (): ReactNode => {
  const sosIds = useActiveSosIds();
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  if (sosIds.length === 0) return <NoAlerts />;

  const header = (
    <View className="gap-3 px-4 pb-3">
      <DutyBanners />
      <AlertsToolbar
        alertCount={sosIds.length}
        viewMode={viewMode}
        onViewModeChange={setViewMode}
      />
    </View>
  );

  if (viewMode === 'list') return <AlertList sosIds={sosIds} header={header} />;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      {header}
      <AlertMap />
    </ScrollView>
  );
};

export const DutyScreen = (): ReactNode => (
  <Screen>
    <DutyHeader />
    <DutyContent />
  </Screen>
);
