import { cn } from '@gluestack-ui/utils/nativewind-utils';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { getMapBounds } from '@/lib/map-bounds';
import type { MapMarker, MapViewProps } from '@/platform/map-view';

import { NoMapPanel } from './no-map-panel';

/** A pin extends above its coordinates. */
const DEFAULT_INSETS = { top: 12, bottom: 0 };

interface EventMapProps extends Partial<
  Pick<MapViewProps, 'insets' | 'isInteractive' | 'onMarkerPress'>
> {
  /** The person whom the no-map panel points to. */
  mainMarker: MapMarker;
  otherMarkers?: MapMarker[];
  /** False leaves this phone off the map and out of its bounds. */
  showsOwnPosition?: boolean;
  /** Without it, the map fills its parent. */
  height?: number;
  /** A control for the top left corner. */
  cornerControl?: ReactNode;
}

/** Keeps the markers and this phone in view until the guard pans. */
export const EventMap = ({
  mainMarker,
  otherMarkers = [],
  cornerControl,
  height,
  insets = DEFAULT_INSETS,
  isInteractive = true,
  showsOwnPosition = true,
  onMarkerPress,
}: EventMapProps): ReactNode => {
  const { t } = useTranslation();
  const { MapView } = useServices().platform;
  const { colorScheme } = useTheme();
  const ownPosition = useAppStore('location', (state) =>
    showsOwnPosition ? state.position : null
  );
  const [isFollowing, setIsFollowing] = useState(true);

  const containerClassName = cn('flex-row bg-muted', height === undefined && 'grow');
  const noMapPanel = (
    <View
      className={containerClassName}
      style={{ minHeight: height, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {cornerControl ? <View className="pl-4 pt-2">{cornerControl}</View> : null}
      <NoMapPanel marker={mainMarker} isShort={height !== undefined} />
    </View>
  );
  if (!MapView) return noMapPanel;

  const markers = [mainMarker, ...otherMarkers];
  const getPositions = (kind: MapMarker['kind']): MapMarker['coordinates'][] =>
    markers.filter((marker) => marker.kind === kind).map((marker) => marker.coordinates);
  const guardPositions = getPositions('responder').concat(ownPosition ?? []);

  return (
    <ErrorBoundary fallback={noMapPanel}>
      <View className={containerClassName} style={{ height }}>
        <MapView
          markers={markers}
          ownPosition={ownPosition}
          bounds={getMapBounds(getPositions('person'), guardPositions)}
          isFollowing={isFollowing}
          insets={insets}
          isInteractive={isInteractive}
          colorScheme={colorScheme}
          onPan={() => setIsFollowing(false)}
          onMarkerPress={onMarkerPress}
        />
        <View className="absolute left-4" style={{ top: insets.top + 8 }}>
          {cornerControl}
        </View>
        {isInteractive && (
          <View className="absolute right-4" style={{ bottom: insets.bottom + 12 }}>
            <IconButton
              icon={LocateFixed}
              label={t('map.recenter')}
              onPress={() => setIsFollowing(true)}
            />
          </View>
        )}
      </View>
    </ErrorBoundary>
  );
};
