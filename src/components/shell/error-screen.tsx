import type { ErrorBoundaryProps } from 'expo-router';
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

  return (
    <Screen>
      <FullScreenMessage
        icon={TriangleAlert}
        tone="warning"
        title={t('error.title')}
        body={t('error.body')}
      >
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </FullScreenMessage>
    </Screen>
  );
};
