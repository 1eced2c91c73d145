import { cn } from '@gluestack-ui/utils/nativewind-utils';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { BackToAlertsButton } from '@/components/common/back-to-alerts-button';
import { FLAG_APPEARANCE } from '@/components/common/flag-appearance';
import { Footer } from '@/components/common/footer';
import { Badge } from '@/components/ui/badge';
import { Hint } from '@/components/ui/hint';
import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useActiveSosIds, useUnsentActions } from '@/hooks/use-events';
import { useClockTimeFormatter } from '@/hooks/use-time';
import { useIsLargeText } from '@/hooks/use-window-class';
import { formatDuration, joinParts } from '@/lib/formatting';
import { getClosureTime, SOS_FLAGS } from '@/lib/sos-rules';
import { isLongName } from '@/lib/sos-text';

import { ClosureBanners } from './closure-banners';
import { Timeline } from './timeline';
import { UnsentNotice } from './unsent-notice';

interface ClosedDetailProps {
  event: SosEvent;
}

/** The read-only detail of a resolved or cancelled event. */
export const ClosedDetail = ({ event }: ClosedDetailProps): ReactNode => {
  const { t } = useTranslation();
  const formatTime = useClockTimeFormatter();
  const isLargeText = useIsLargeText();
  const isOnline = useAppStore('connection', (state) => state.status === 'online');
  const activeCount = useActiveSosIds().length;
  const unsentActions = useUnsentActions(event.id);
  const isUnsent = unsentActions.some(({ type }) => type === 'resolve');

  const flags = SOS_FLAGS.filter((flag) => event[flag]);
  const triggerTime = Date.parse(event.triggeredAt);
  const timeSummary = joinParts(
    t('sos.triggeredAt', { time: formatTime(triggerTime) }),
    t('sos.lasted', { duration: formatDuration(t, getClosureTime(event) - triggerTime) })
  );

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-4 py-3">
        <View className={cn('gap-3', isLargeText && 'flex-col-reverse')}>
          <View>
            <Text role="heading" size={isLongName(event.personName) ? 'xl' : '2xl'} weight="bold">
              {event.personName}
            </Text>
            <Text size="sm" color="secondary">
              {timeSummary}
            </Text>
          </View>
          <ClosureBanners event={event} isResolvedOffline={isUnsent && !isOnline} />
        </View>
        {(flags.length > 0 || event.locationDescription !== null) && (
          <View className="flex-row flex-wrap gap-1.5">
            {flags.map((flag) => (
              <Badge key={flag} {...FLAG_APPEARANCE[flag]} label={t(`flags.${flag}.name`)} />
            ))}
            {event.locationDescription !== null && (
              <Badge icon={MapPin} label={event.locationDescription} />
            )}
          </View>
        )}
        <Timeline event={event} />
      </ScrollView>
      <Footer className="border-t border-outline">
        {isUnsent && isOnline && <UnsentNotice actions={unsentActions} />}
        {activeCount > 0 && (
          <Hint
            icon={Siren}
            color="error"
            text={t('closure.otherActiveCount', { count: activeCount })}
          />
        )}
        <BackToAlertsButton variant={activeCount > 0 ? 'primary' : 'outline'} />
      </Footer>
    </>
  );
};
