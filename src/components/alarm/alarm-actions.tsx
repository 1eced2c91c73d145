import Eye from 'lucide-react-native/icons/eye';
import Navigation from 'lucide-react-native/icons/navigation';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/common/footer';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TouchBlocker } from '@/components/ui/touch-blocker';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import type { CurrentAlarm } from '@/stores/alarm/store';

interface AlarmActionsProps {
  alarm: CurrentAlarm;
}

export const AlarmActions = ({ alarm: { id, status } }: AlarmActionsProps): ReactNode => {
  const { t } = useTranslation();
  const controls = useServices().alarm;
  const isInputBlocked = useAppStore('alarm', (state) => state.isInputBlocked);
  const secondaryProps = {
    variant: 'alarmSecondary',
    className: 'flex-1',
    isInputBlocked,
  } as const;

  return (
    <Footer className="gap-3">
      {status !== 'sounding' && (
        <Text role="alert" size="label" weight="semibold" color="on-fill" className="text-center">
          {t(`alarm.${status}`)}
        </Text>
      )}
      <Button
        variant="alarmPrimary"
        size="lg"
        icon={Navigation}
        label={t('actions.respond')}
        isInputBlocked={isInputBlocked}
        onPress={() => controls.respondToAlarm(id)}
      />
      <View className="flex-row gap-3">
        <Button
          {...secondaryProps}
          icon={Eye}
          label={t('alarm.view')}
          onPress={() => controls.viewAlarm(id)}
        />
        {status === 'sounding' ? (
          <Button
            {...secondaryProps}
            icon={VolumeX}
            label={t('alarm.silence')}
            onPress={() => controls.silenceAlarm(id)}
          />
        ) : (
          <Button
            {...secondaryProps}
            icon={X}
            label={t('alarm.close')}
            onPress={() => controls.closeAlarm(id)}
          />
        )}
      </View>
      <TouchBlocker key={status} />
    </Footer>
  );
};
