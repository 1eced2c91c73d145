import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { AgeText } from '@/components/common/age-text';
import { Text } from '@/components/ui/text';
import { useClockTimeFormatter } from '@/hooks/use-time';
import { useIsLargeText } from '@/hooks/use-window-class';
import { joinParts } from '@/lib/formatting';
import { getCoordinates } from '@/lib/geo';
import { isLongName } from '@/lib/sos-text';

import { DirectionsButton } from './directions-button';
import { LocationCard } from './location-card';
import { ResponderList } from './responder-list';

interface ActiveDetailProps {
  event: SosEvent;
}

export const ActiveDetail = ({ event }: ActiveDetailProps): ReactNode => {
  const { t } = useTranslation();
  const formatTime = useClockTimeFormatter();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || isLongName(event.personName);
  const triggerText = t('sos.triggeredAt', { time: formatTime(Date.parse(event.triggeredAt)) });

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 py-3">
      <View
        className={cn(
          'gap-2',
          !isStacked && 'flex-row items-center',
          isLargeText && 'flex-col-reverse'
        )}
      >
        <View className={cn(!isStacked && 'flex-1')}>
          <Text role="heading" size={isStacked ? 'xl' : '2xl'} weight="bold">
            {event.personName}
          </Text>
          <AgeText
            size="sm"
            color="secondary"
            timestamp={event.triggeredAt}
            formatText={(age) => joinParts(triggerText, age)}
          />
        </View>
        {getCoordinates(event) && <DirectionsButton sosId={event.id} />}
      </View>
      <LocationCard event={event} />
      <ResponderList event={event} />
    </ScrollView>
  );
};
