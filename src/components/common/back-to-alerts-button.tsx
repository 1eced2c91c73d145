import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export const BackToAlertsButton = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('common.backToAlerts')}
      onPress={() => router.dismissTo('/')}
    />
  );
};
