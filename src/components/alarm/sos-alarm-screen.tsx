import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { CurrentAlarm, SosAlarm } from '@/stores/alarm/store';

import { AlarmActions } from './alarm-actions';
import { AlarmContent } from './alarm-content';

interface SosAlarmScreenProps {
  alarm: SosAlarm & CurrentAlarm;
}

export const SosAlarmScreen = ({ alarm }: SosAlarmScreenProps): ReactNode => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const summary = t('alarm.summary', { personName: alarm.personName });
  useAnnouncement(summary);

  return (
    <View className="flex-1 bg-alarm" style={{ paddingTop: insets.top }}>
      <ScrollView key={alarm.id} contentContainerClassName="grow justify-center gap-2 px-4 pt-1">
        <ErrorBoundary
          fallback={
            <Text size="3xl" weight="bold" color="on-fill" className="text-center">
              {summary}
            </Text>
          }
        >
          <AlarmContent alarm={alarm} />
        </ErrorBoundary>
      </ScrollView>
      <AlarmActions alarm={alarm} />
    </View>
  );
};
