import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { EventMap } from '@/components/map/event-map';
import { Banner } from '@/components/ui/banner';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useActiveEvents } from '@/hooks/use-events';
import { useTheme } from '@/hooks/use-theme';
import { getPersonMarker } from '@/lib/map-markers';

import { SosCard } from './sos-card';

const MIN_UNCOVERED_HEIGHT = 180;
const TOP_INSET = 24;

/** The active events as pins, with the card of the selected one, at first the newest. */
export const AlertMap = (): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const events = useActiveEvents();
  const [selectedSosId, setSelectedSosId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);

  const markers = events.flatMap((event) => getPersonMarker(event, colors.sos) ?? []);
  const selectedMarker = markers.find(({ id }) => id === selectedSosId) ?? markers[0];
  const unlocatedCount = events.length - markers.length;
  const unlocatedText = t('map.unlocatedCount', { count: unlocatedCount });

  if (!selectedMarker) {
    return <EmptyState icon={MapPinOff} title={t('location.unknown')} body={unlocatedText} />;
  }

  const coveredHeight = cardHeight + bottomPadding;
  // Only the selected pin has an accuracy circle.
  const otherMarkers = markers
    .filter((marker) => marker !== selectedMarker)
    .map((marker) => ({ ...marker, accuracyM: null }));

  return (
    <View className="grow" style={{ minHeight: coveredHeight + MIN_UNCOVERED_HEIGHT }}>
      <EventMap
        mainMarker={selectedMarker}
        otherMarkers={otherMarkers}
        insets={{ top: TOP_INSET, bottom: coveredHeight }}
        onMarkerPress={({ id }) => setSelectedSosId(id)}
      />
      <View
        className="absolute left-4 right-4 gap-2"
        style={{ bottom: bottomPadding }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {unlocatedCount > 0 && <Banner tone="warning" icon={MapPinOff} title={unlocatedText} />}
        <SosCard sosId={selectedMarker.id} />
      </View>
    </View>
  );
};
