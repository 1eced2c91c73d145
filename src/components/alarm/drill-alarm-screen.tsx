import Check from 'lucide-react-native/icons/check';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/common/footer';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { useIsCompact } from '@/hooks/use-window-class';
import type { CurrentAlarm } from '@/stores/alarm/store';

import { AlarmIcon } from './alarm-icon';

interface DrillAlarmScreenProps {
  alarm: CurrentAlarm;
}

export const DrillAlarmScreen = ({ alarm }: DrillAlarmScreenProps): ReactNode => {
  const { t } = useTranslation();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isInputBlocked = useAppStore('alarm', (state) => state.isInputBlocked);
  useAnnouncement(t('drill.title'));

  return (
    <View className="flex-1 bg-drill" style={{ paddingTop: insets.top }}>
      <ScrollView contentContainerClassName="grow justify-center gap-3 px-6 py-2">
        <AlarmIcon
          icon={RadioTower}
          color="drill"
          size={isCompact ? 96 : 180}
          isPulsing={alarm.status === 'sounding'}
        />
        <Text
          size="label"
          weight="semibold"
          color="on-fill"
          letterSpacing={2}
          className="text-center"
        >
          {t('drill.label')}
        </Text>
        <Text role="heading" size="3xl" weight="bold" color="on-fill" className="text-center">
          {t('drill.title')}
        </Text>
        <Text size="button" color="on-fill" className="text-center">
          {t('drill.body')}
        </Text>
      </ScrollView>
      <Footer>
        <Button
          variant="drill"
          size="lg"
          icon={Check}
          label={t('drill.dismiss')}
          isInputBlocked={isInputBlocked}
          onPress={() => services.alarm.closeAlarm(alarm.id)}
        />
      </Footer>
    </View>
  );
};
