import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { formatFix, formatRelativePosition } from '@/lib/formatting';
import { getCompassDirection } from '@/lib/geo';
import type { MapMarker, MapViewProps } from '@/platform/map-view';

import { Compass } from './compass';

interface NoMapPanelProps extends Pick<MapViewProps, 'insets'> {
  marker: MapMarker;
  cornerControl: ReactNode;
}

/** Shows the distance, direction and coordinates of `marker` where no map can be drawn. */
export const NoMapPanel = ({ marker, insets, cornerControl }: NoMapPanelProps): ReactNode => {
  const { t } = useTranslation();
  const ownPosition = useAppStore('location', (state) => state.position);
  const { coordinates, accuracyM } = marker;

  return (
    <View
      className="grow bg-muted"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="grow flex-row items-center gap-3 px-4 py-2">
        {cornerControl ? <View className="self-start">{cornerControl}</View> : null}
        <View className="flex-1 gap-0.5">
          <Text size="hint" weight="semibold" color="secondary">
            {t('map.unavailable')}
          </Text>
          {ownPosition && (
            <Text size="button-lg" weight="bold">
              {t('map.relativePosition', {
                position: formatRelativePosition(t, ownPosition, coordinates),
              })}
            </Text>
          )}
          <Text size="hint" color="secondary">
            {formatFix(t, coordinates, accuracyM)}
          </Text>
        </View>
        {ownPosition ? (
          <Compass direction={getCompassDirection(ownPosition, coordinates)} />
        ) : (
          <IconCircle icon={MapPin} size="md" tone="error" />
        )}
      </View>
    </View>
  );
};
