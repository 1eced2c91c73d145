import Siren from 'lucide-react-native/icons/siren';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { EventMap } from '@/components/map/event-map';
import { ColorSchemeScope } from '@/components/ui/color-scheme-scope';
import { useEvent } from '@/hooks/use-events';
import { useTheme } from '@/hooks/use-theme';
import { useIsCompact, useIsLargeText } from '@/hooks/use-window-class';
import { getPersonMarker } from '@/lib/map-markers';
import type { CurrentAlarm, SosAlarm } from '@/stores/alarm/store';

import { AlarmHeading } from './alarm-heading';
import { AlarmIcon } from './alarm-icon';

const ICON_SIZES = {
  compact: { withMap: 68, withoutMap: 120 },
  regular: { withMap: 116, withoutMap: 200 },
};

interface AlarmContentProps {
  alarm: SosAlarm & CurrentAlarm;
}

export const AlarmContent = ({ alarm }: AlarmContentProps): ReactNode => {
  const { colors } = useTheme();
  const iconSizes = ICON_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const isLargeText = useIsLargeText();
  const event = useEvent(alarm.id);

  const marker = event && getPersonMarker(event, colors.sos);
  const isSounding = alarm.status === 'sounding';

  return (
    <>
      {!isLargeText && (
        <AlarmIcon
          icon={isSounding ? Siren : VolumeX}
          color="alarm"
          size={marker ? iconSizes.withMap : iconSizes.withoutMap}
          isPulsing={isSounding}
        />
      )}
      <AlarmHeading personName={alarm.personName} event={event} />
      {marker && (
        <ColorSchemeScope
          colorScheme="dark"
          className="mt-2 min-h-32 grow overflow-hidden rounded-2xl"
        >
          <EventMap mainMarker={marker} isInteractive={false} />
        </ColorSchemeScope>
      )}
    </>
  );
};
