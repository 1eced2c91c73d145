import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AgeText } from '@/components/common/age-text';
import { LocationSummary } from '@/components/common/location-summary';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useEvent } from '@/hooks/use-events';
import { useServerTimeValue } from '@/hooks/use-time';
import { useIsLargeText } from '@/hooks/use-window-class';
import { getSosHref } from '@/lib/routes';
import { getResponderExpiryTime } from '@/lib/sos-rules';

import { SosBadges } from './sos-badges';

interface SosCardProps {
  sosId: string;
}

/** An active SOS, solid red while nobody is responding. It subscribes to its own event alone. */
export const SosCard = ({ sosId }: SosCardProps): ReactNode => {
  const event = useEvent(sosId);
  const isLargeText = useIsLargeText();
  const sessionId = useAppStore('session', (state) => state.sessionId);
  const responders = event?.responders ?? [];
  const responderCount = useServerTimeValue(
    (time) => responders.filter((item) => getResponderExpiryTime(item, sessionId) > time).length
  );
  if (!event) return null;

  const isUnattended = responderCount === 0;
  const color = isUnattended ? 'on-fill' : 'foreground';
  const secondaryColor = isUnattended ? 'on-fill' : 'secondary';

  return (
    <Pressable
      className={cn(
        'gap-2.5 rounded-xl border p-4',
        isUnattended ? 'border-sos bg-sos' : 'border-outline bg-card'
      )}
      onPress={() => router.navigate(getSosHref(sosId))}
    >
      <View className={cn(!isLargeText && 'flex-row items-center gap-2')}>
        {!isLargeText && <Icon as={Siren} color={isUnattended ? 'on-fill' : 'error'} size={22} />}
        <Text
          size="xl"
          weight="bold"
          color={color}
          numberOfLines={3}
          className={cn(!isLargeText && 'flex-1')}
        >
          {event.personName}
        </Text>
        <AgeText
          timestamp={event.triggeredAt}
          size="sm"
          weight={isUnattended ? 'semibold' : 'regular'}
          color={secondaryColor}
        />
      </View>
      <View className="flex-row items-center gap-2">
        {!isLargeText && <Icon as={Navigation} color={secondaryColor} size={18} />}
        <LocationSummary event={event} color={color} numberOfLines={3} className="flex-1" />
      </View>
      <SosBadges event={event} responderCount={responderCount} />
    </Pressable>
  );
};
