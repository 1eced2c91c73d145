import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';

import { PermissionsRow } from './permissions-row';

const DRILL_APPEARANCE = {
  pending: { tone: 'info', icon: Lock },
  arrived: { tone: 'success', icon: CircleCheck },
  missed: { tone: 'error', icon: CircleAlert },
  notStarted: { tone: 'warning', icon: WifiOff },
} as const;

export const AlarmSection = (): ReactNode => {
  const { t } = useTranslation();
  const { alarm, requestDrill } = useServices();
  const isTestPlaying = useAppStore('alarm', (state) => state.isTestPlaying);
  const drillStatus = useAppStore('drill', (state) => state.status);
  const isDrillPending = drillStatus === 'pending';

  return (
    <Section title={t('settings.alarmSection')}>
      <Card>
        <ListRow
          icon={Volume2}
          tone={isTestPlaying ? 'error' : 'neutral'}
          title={t('settings.testAlarm')}
          description={t(isTestPlaying ? 'settings.playing' : 'settings.testAlarmBody')}
          accessory={
            <Button
              size="sm"
              variant="outline"
              label={t('settings.play')}
              accessibilityLabel={t('settings.playLabel')}
              isDisabled={isTestPlaying}
              onPress={alarm.playTest}
            />
          }
        />
        <View>
          <ListRow
            icon={RadioTower}
            tone={isDrillPending ? 'info' : 'neutral'}
            title={t('settings.drill')}
            description={t('settings.drillBody')}
            accessory={
              <Button
                size="sm"
                variant="outline"
                label={t('settings.start')}
                accessibilityLabel={t('settings.startLabel')}
                isDisabled={isDrillPending}
                onPress={() => void requestDrill()}
              />
            }
          />
          {drillStatus !== 'idle' && (
            <View className="px-3.5 pb-3">
              <Banner
                {...DRILL_APPEARANCE[drillStatus]}
                title={t(`drill.status.${drillStatus}.title`)}
                body={t(`drill.status.${drillStatus}.body`)}
              />
            </View>
          )}
        </View>
        <PermissionsRow />
      </Card>
    </Section>
  );
};
