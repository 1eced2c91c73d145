import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/overlay-host';
import { useAppStore } from '@/hooks/use-app-store';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { CurrentAlarm } from '@/stores/alarm/store';

import { DrillAlarmScreen } from './drill-alarm-screen';
import { SosAlarmScreen } from './sos-alarm-screen';

const renderAlarm = (alarm: CurrentAlarm): ReactNode =>
  alarm.kind === 'sos' ? <SosAlarmScreen alarm={alarm} /> : <DrillAlarmScreen alarm={alarm} />;

/** Covers `children` with the Alarm screen exactly while there is a current alarm. */
export const AlarmHost = ({ children }: PropsWithChildren): ReactNode => {
  const services = useServices();
  const { colorScheme } = useTheme();
  const alarm = useAppStore('alarm', (state) => state.currentAlarm);

  useBackHandler(() => {
    if (alarm && alarm.status !== 'sounding') services.alarm.closeAlarm(alarm.id);
  }, alarm !== null);

  return (
    <>
      <StatusBar style={alarm || colorScheme === 'dark' ? 'light' : 'dark'} />
      <OverlayHost overlay={alarm && renderAlarm(alarm)}>{children}</OverlayHost>
    </>
  );
};
