import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Responder, SosEvent } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useAppStore } from '@/hooks/use-app-store';
import { useServerTimeValue } from '@/hooks/use-time';
import { formatDuration, joinParts } from '@/lib/formatting';
import { getCoordinates } from '@/lib/geo';
import { getResponderExpiryTime } from '@/lib/sos-rules';
import { getDistanceToPerson } from '@/lib/sos-text';

const STATUS_APPEARANCE = {
  responding: { tone: 'info' },
  arrived: { tone: 'success', icon: Check },
  stale: { tone: 'warning' },
} as const;

interface ResponderRowProps {
  event: SosEvent;
  responder: Responder;
}

/** Another guard, with the age of the last update once it is too old to count. */
export const ResponderRow = ({ event, responder }: ResponderRowProps): ReactNode => {
  const { t } = useTranslation();
  const sessionId = useAppStore('session', (state) => state.sessionId);
  const staleDuration = useServerTimeValue((time) =>
    time >= getResponderExpiryTime(responder, sessionId)
      ? formatDuration(t, time - Date.parse(responder.updatedAt))
      : null
  );

  const status = staleDuration === null ? responder.state : 'stale';
  const distance = getDistanceToPerson(t, event, getCoordinates(responder));
  const description = joinParts(
    responder.lat === null && t('responders.noPosition'),
    distance !== null && t('responders.distance', { distance }),
    staleDuration !== null && t('units.age', { duration: staleDuration })
  );

  return (
    <ListRow
      icon={User}
      title={responder.label}
      description={description}
      accessory={<Badge {...STATUS_APPEARANCE[status]} label={t(`responders.${status}`)} />}
    />
  );
};
