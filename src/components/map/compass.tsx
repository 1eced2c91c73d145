import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import type { CompassDirection } from '@/lib/geo';

const BEARINGS = { N: 0, NE: 45, E: 90, SE: 135, S: 180, SW: 225, W: 270, NW: 315 };

interface CompassProps {
  direction: CompassDirection;
  size: number;
}

/** An arrow on a north-up dial. It does not follow the phone's heading. */
export const Compass = ({ direction, size }: CompassProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center rounded-full border-2 border-control-outline bg-card"
    >
      <Text
        allowFontScaling={false}
        size="hint"
        weight="bold"
        color="secondary"
        className="absolute top-[1%]"
      >
        {t('compass.N')}
      </Text>
      <View style={{ transform: [{ rotate: `${BEARINGS[direction]}deg` }] }}>
        <Navigation2 color={colors.error} fill={colors.error} size={size * 0.42} />
      </View>
    </View>
  );
};
