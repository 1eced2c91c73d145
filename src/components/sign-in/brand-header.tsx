import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Text } from '@/components/ui/text';

import appIcon from '../../../assets/images/icon.png';

interface BrandHeaderProps {
  /** Puts the icon beside the name instead of above it. */
  isInline: boolean;
}

export const BrandHeader = ({ isInline }: BrandHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const iconSize = isInline ? 32 : 64;

  return (
    <View
      className={isInline ? 'flex-row items-center justify-center gap-2.5' : 'items-center gap-3'}
    >
      <Image
        aria-hidden
        source={appIcon}
        style={{ width: iconSize, height: iconSize, borderRadius: iconSize / 4 }}
      />
      <Text role="heading" size={isInline ? '2xl' : '3xl'} weight="bold">
        {t('app.name')}
      </Text>
    </View>
  );
};
