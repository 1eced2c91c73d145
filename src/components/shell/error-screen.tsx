import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from '@/components/common/full-screen-message';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';

export const ErrorScreen = ({ retry }: ErrorBoundaryProps): ReactNode => {
  const { t } = useTranslation();
  useAnnouncement(t('error.title'));

  // A retry alone would reopen the failing route if a link had opened it.
  const restartNavigation = (): void => {
    router.replace('/');
    void retry();
  };

  return (
    <Screen>
      <FullScreenMessage
        icon={TriangleAlert}
        tone="warning"
        title={t('error.title')}
        body={t('error.body')}
      >
        <Button label={t('common.tryAgain')} onPress={restartNavigation} />
      </FullScreenMessage>
    </Screen>
  );
};
