import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { AgeText } from '@/components/common/age-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useRelativePosition } from '@/hooks/use-relative-position';
import { useServices } from '@/hooks/use-services';
import { useServerTimeValue } from '@/hooks/use-time';
import { useToast } from '@/hooks/use-toast';
import { formatFix, joinParts } from '@/lib/formatting';
import { getCoordinates } from '@/lib/geo';
import { getShareText } from '@/lib/sos-text';

const LOCATION_STALE_AFTER_MS = 60_000;

interface LocationAgeProps {
  updatedAt: string;
}

const LocationAge = ({ updatedAt }: LocationAgeProps): ReactNode => {
  const { t } = useTranslation();
  const isStale = useServerTimeValue(
    (time) => time - Date.parse(updatedAt) > LOCATION_STALE_AFTER_MS
  );
  const color = isStale ? 'warning' : 'secondary';

  return (
    <View
      className={cn('flex-row items-center gap-2 px-3.5 py-2', isStale && 'bg-warning-surface')}
    >
      <Icon as={Clock} color={color} size={16} />
      <AgeText
        size="sm"
        color={color}
        className="flex-1"
        timestamp={updatedAt}
        formatText={(age) => t(isStale ? 'location.stale' : 'location.updated', { age })}
      />
    </View>
  );
};

interface LocationCardProps {
  event: SosEvent;
}

export const LocationCard = ({ event }: LocationCardProps): ReactNode => {
  const { t } = useTranslation();
  const { externalApps } = useServices().platform;
  const showToast = useToast();
  const position = getCoordinates(event);
  const summary = joinParts(useRelativePosition(position), event.locationDescription);
  const isShareable = position !== null || event.locationDescription !== null;

  const shareLocation = (): void => {
    externalApps.shareText(getShareText(t, event)).catch(() => {
      showToast({ title: t('location.shareFailed'), body: t('location.shareFailedBody') });
    });
  };

  return (
    <Card>
      <ListRow
        icon={position ? MapPin : MapPinOff}
        tone={position ? 'neutral' : 'warning'}
        title={summary || t(position ? 'location.gpsPosition' : 'location.unknown')}
        description={position ? formatFix(t, position, event.accuracyM) : t('location.waiting')}
        endIcon={
          isShareable && (
            <View className="-mx-2.5">
              <IconButton
                icon={Share2}
                variant="plain"
                color="secondary"
                label={t('location.share')}
                onPress={shareLocation}
              />
            </View>
          )
        }
      />
      {event.locationUpdatedAt !== null && <LocationAge updatedAt={event.locationUpdatedAt} />}
    </Card>
  );
};
