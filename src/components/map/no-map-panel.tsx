import { cn } from '@gluestack-ui/utils/nativewind-utils';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsCompact, useIsNarrow } from '@/hooks/use-window-class';
import { formatFix, formatRelativePosition } from '@/lib/formatting';
import { getCompassDirection } from '@/lib/geo';
import type { MapMarker } from '@/platform/map-view';

import { Compass } from './compass';

const COMPASS_SIZES = { narrowRow: 64, row: 96, column: 168 };

interface NoMapPanelProps {
  marker: MapMarker;
  /** Whether the panel has the height of a header rather than most of the screen. */
  isShort: boolean;
}

/** Shows the distance, direction and coordinates of `marker` where no map can be drawn. */
export const NoMapPanel = ({ marker, isShort }: NoMapPanelProps): ReactNode => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isRow = useIsCompact() || isNarrow || isShort;
  const ownPosition = useAppStore('location', (state) => state.position);
  const { coordinates, accuracyM } = marker;
  const rowCompassSize = isNarrow ? COMPASS_SIZES.narrowRow : COMPASS_SIZES.row;

  return (
    <View
      className={cn(
        'flex-1 items-center justify-center gap-3 px-4 py-2',
        isRow && 'flex-row-reverse'
      )}
    >
      {ownPosition ? (
        <Compass
          direction={getCompassDirection(ownPosition, coordinates)}
          size={isRow ? rowCompassSize : COMPASS_SIZES.column}
        />
      ) : (
        <IconCircle icon={MapPin} size={isRow ? 'md' : 'lg'} tone="error" />
      )}
      <View className={cn('gap-0.5', isRow ? 'flex-1' : 'items-center')}>
        <Text size="hint" weight="semibold" color="secondary">
          {t('map.unavailable')}
        </Text>
        {ownPosition && (
          <Text size={isNarrow ? 'label' : 'button-lg'} weight="bold">
            {t('map.relativePosition', {
              position: formatRelativePosition(t, ownPosition, coordinates),
            })}
          </Text>
        )}
        <Text size="hint" color="secondary">
          {formatFix(t, coordinates, accuracyM)}
        </Text>
      </View>
    </View>
  );
};
