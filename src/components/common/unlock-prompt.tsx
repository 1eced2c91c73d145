import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';

import { FullScreenMessage } from './full-screen-message';

export const UnlockPrompt = (): ReactNode => {
  const { t } = useTranslation();
  const { display } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <FullScreenMessage icon={LockKeyhole} title={t('lock.title')} body={t('lock.body')}>
        <Button label={t('lock.unlock')} onPress={display.requestUnlock} />
      </FullScreenMessage>
    </View>
  );
};
