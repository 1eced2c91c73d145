import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Responder, SosEvent } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { joinParts } from '@/lib/formatting';
import { getDistanceToPerson, getResponderName } from '@/lib/sos-text';

interface OwnResponderRowProps {
  event: SosEvent;
  responder: Responder;
}

/** This phone's guard, who may withdraw until arriving. */
export const OwnResponderRow = ({ event, responder }: OwnResponderRowProps): ReactNode => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const distance = useAppStore('location', (state) =>
    getDistanceToPerson(t, event, state.position)
  );
  const title = getResponderName(t, responder, responder.sessionId);

  if (responder.state === 'arrived') {
    return (
      <ListRow
        icon={User}
        tone="success"
        title={title}
        description={distance === null ? undefined : t('responders.distance', { distance })}
        accessory={<Badge tone="success" icon={Check} label={t('responders.arrived')} />}
      />
    );
  }
  return (
    <ListRow
      icon={User}
      tone="info"
      title={title}
      description={joinParts(t('responders.responding'), distance)}
      accessory={
        <Button
          size="sm"
          variant="outline"
          label={t('actions.withdraw')}
          onPress={() => actions.withdrawResponse(event.id)}
        />
      }
    />
  );
};
