import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export const BackButton = (): ReactNode => {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => router.back()} />;
};
