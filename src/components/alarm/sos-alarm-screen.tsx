import Siren from 'lucide-react-native/icons/siren';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventMap } from '@/components/map/event-map';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useEvent } from '@/hooks/use-events';
import { useTheme } from '@/hooks/use-theme';
import { useIsCompact } from '@/hooks/use-window-class';
import { getPersonMarker } from '@/lib/map-markers';
import type { CurrentAlarm, SosAlarm } from '@/stores/alarm/store';

import { AlarmActions } from './alarm-actions';
import { AlarmBeacon } from './alarm-beacon';
import { AlarmHeading } from './alarm-heading';

const BEACON_SIZES = {
  compact: { withMap: 68, withoutMap: 120 },
  regular: { withMap: 116, withoutMap: 200 },
};

interface SosAlarmScreenProps {
  alarm: SosAlarm & CurrentAlarm;
}

export const SosAlarmScreen = ({ alarm }: SosAlarmScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const beaconSizes = BEACON_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const event = useEvent(alarm.id);
  useAnnouncement(t('alarm.announcement', { personName: alarm.personName }));

  const marker = event && getPersonMarker(event, colors.sos);
  const isSounding = alarm.status === 'sounding';

  return (
    <View className="flex-1 bg-alarm" style={{ paddingTop: insets.top }}>
      <ScrollView contentContainerClassName="grow justify-center gap-2 px-4 pt-1">
        <AlarmBeacon
          icon={isSounding ? Siren : VolumeX}
          color="alarm"
          size={marker ? beaconSizes.withMap : beaconSizes.withoutMap}
          isPulsing={isSounding}
        />
        <AlarmHeading personName={alarm.personName} event={event} />
        {marker && (
          <View className="mt-2 min-h-32 grow overflow-hidden rounded-2xl">
            <EventMap mainMarker={marker} colorScheme="dark" isInteractive={false} />
          </View>
        )}
      </ScrollView>
      <AlarmActions alarm={alarm} />
    </View>
  );
};
