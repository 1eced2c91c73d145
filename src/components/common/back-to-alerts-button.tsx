import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

interface BackToAlertsButtonProps {
  variant?: 'outline' | 'primary';
}

export const BackToAlertsButton = ({ variant = 'outline' }: BackToAlertsButtonProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      label={t('common.backToAlerts')}
      onPress={() => router.dismissTo('/')}
    />
  );
};
