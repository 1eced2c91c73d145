import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SosEvent } from '@/api/types';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/hooks/use-app-store';
import { findResponder } from '@/lib/sos-rules';

import { OwnResponderRow } from './own-responder-row';
import { ResponderRow } from './responder-row';

interface ResponderListProps {
  event: SosEvent;
}

/** This phone's guard first, then the other responders in the order they started. */
export const ResponderList = ({ event }: ResponderListProps): ReactNode => {
  const { t } = useTranslation();
  const sessionId = useAppStore('session', (state) => state.sessionId);
  const ownResponder = findResponder(event, sessionId);
  const otherResponders = event.responders.filter((responder) => responder !== ownResponder);

  return (
    <Section title={t('responders.title')}>
      <Card>
        {event.responders.length === 0 && (
          <ListRow
            icon={Users}
            tone="error"
            title={t('responders.nobody')}
            description={t('responders.nobodyBody')}
          />
        )}
        {ownResponder && <OwnResponderRow event={event} responder={ownResponder} />}
        {otherResponders.map((responder) => (
          <ResponderRow key={responder.sessionId} event={event} responder={responder} />
        ))}
      </Card>
    </Section>
  );
};
