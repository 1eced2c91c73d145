import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { AgeText } from '@/components/common/age-text';
import { LocationSummary } from '@/components/common/location-summary';
import { Text, type TextProps } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsCompact } from '@/hooks/use-window-class';
import { joinParts } from '@/lib/formatting';
import { isLongName } from '@/lib/sos-text';
import type { TextSize } from '@/lib/theme';

const TEXT_PROPS: TextProps = { color: 'on-fill', className: 'text-center' };
const CAPTION_PROPS: TextProps = {
  ...TEXT_PROPS,
  size: 'label',
  weight: 'semibold',
  letterSpacing: 0.6,
};

const getNameSize = (personName: string, isCompact: boolean): TextSize => {
  if (isLongName(personName)) return isCompact ? 'button-lg' : '3xl';
  return isCompact ? '3xl' : '4xl';
};

interface AlarmHeadingProps {
  personName: string;
  /** Undefined while only a push has announced the SOS. */
  event: SosEvent | undefined;
}

export const AlarmHeading = ({ personName, event }: AlarmHeadingProps): ReactNode => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const queueLength = useAppStore('alarm', (state) => state.queueLength);
  const caption = joinParts(
    t('alarm.sos'),
    queueLength > 1 && t('alarm.queuePosition', { queueLength })
  );
  const locationSize = isCompact ? 'button' : 'button-lg';

  return (
    <View className="gap-1">
      {event ? (
        <AgeText
          {...CAPTION_PROPS}
          timestamp={event.triggeredAt}
          formatText={(age) => joinParts(caption, age)}
        />
      ) : (
        <Text {...CAPTION_PROPS}>{caption}</Text>
      )}
      <Text
        {...TEXT_PROPS}
        role="heading"
        size={getNameSize(personName, isCompact)}
        weight="bold"
        numberOfLines={5}
      >
        {personName}
      </Text>
      {event ? (
        <LocationSummary
          {...TEXT_PROPS}
          event={event}
          size={locationSize}
          numberOfLines={isCompact ? 2 : 3}
        />
      ) : (
        <Text {...TEXT_PROPS} size={locationSize}>
          {t('alarm.loadingLocation')}
        </Text>
      )}
    </View>
  );
};
