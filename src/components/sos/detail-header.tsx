import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SosEvent } from '@/api/types';
import { BackButton } from '@/components/common/back-button';
import { OfflineBar } from '@/components/common/offline-bar';
import { ScreenHeader } from '@/components/common/screen-header';
import { EventMap } from '@/components/map/event-map';
import { useAppStore } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import { getPersonMarker, getResponderMarkers } from '@/lib/map-markers';

/** The map's height below the status bar, as a fraction of the window's. */
const MAP_HEIGHT_RATIO = 0.235;

interface DetailHeaderProps {
  event: SosEvent | undefined;
}

/** The back button and the offline bar, with the map if the person's position is known. */
export const DetailHeader = ({ event }: DetailHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const sessionId = useAppStore('session', (state) => state.sessionId);

  const isActive = event?.status === 'active';
  const marker = event && getPersonMarker(event, isActive ? colors.sos : colors['closed-pin']);

  return (
    <>
      {marker ? (
        <EventMap
          height={top + height * MAP_HEIGHT_RATIO}
          mainMarker={marker}
          otherMarkers={isActive ? getResponderMarkers(event, sessionId, colors.arrived) : []}
          insets={{ top, bottom: 0 }}
          showsOwnPosition={isActive}
          cornerControl={<BackButton />}
        />
      ) : (
        <View style={{ paddingTop: top }}>
          <ScreenHeader title={t('sos.title')} />
        </View>
      )}
      <OfflineBar variant="strip" />
    </>
  );
};
