import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToAlertsButton } from '@/components/common/back-to-alerts-button';
import { FullScreenMessage } from '@/components/common/full-screen-message';
import { Screen } from '@/components/common/screen';

export const NotFoundScreen = (): ReactNode => {
  const { t } = useTranslation();

  return (
    <Screen>
      <FullScreenMessage icon={Signpost} title={t('notFound.title')} body={t('notFound.body')}>
        <BackToAlertsButton />
      </FullScreenMessage>
    </Screen>
  );
};
