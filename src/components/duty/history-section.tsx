import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SosEvent } from '@/api/types';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useClosedEvents, useUnsentActions } from '@/hooks/use-events';
import { useClockTimeFormatter } from '@/hooks/use-time';
import { joinParts } from '@/lib/formatting';
import { getSosHref } from '@/lib/routes';
import { getClosureTime } from '@/lib/sos-rules';
import { getClosureText } from '@/lib/sos-text';

interface HistoryRowProps {
  event: SosEvent;
  closureTimeText: string;
}

const HistoryRow = ({ event, closureTimeText }: HistoryRowProps): ReactNode => {
  const { t } = useTranslation();
  const isUnsent = useUnsentActions(event.id).some(({ type }) => type === 'resolve');
  const isResolved = event.status === 'resolved';

  return (
    <ListRow
      icon={isResolved ? Check : X}
      tone={isResolved ? 'success' : 'neutral'}
      title={event.personName}
      description={joinParts(
        getClosureText(t, event),
        isUnsent ? t('actions.unsent') : closureTimeText
      )}
      onPress={() => router.navigate(getSosHref(event.id))}
    />
  );
};

export const HistorySection = (): ReactNode => {
  const { t } = useTranslation();
  const formatTime = useClockTimeFormatter();
  const events = useClosedEvents();
  if (events.length === 0) return null;

  return (
    <Section title={t('duty.history')}>
      <Card>
        {events.map((event) => (
          <HistoryRow
            key={event.id}
            event={event}
            closureTimeText={formatTime(getClosureTime(event))}
          />
        ))}
      </Card>
    </Section>
  );
};
