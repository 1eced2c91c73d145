import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { FLAG_APPEARANCE } from '@/components/common/flag-appearance';
import { Badge } from '@/components/ui/badge';
import { useUnsentActions } from '@/hooks/use-events';
import { SOS_FLAGS } from '@/lib/sos-rules';

interface SosBadgesProps {
  event: SosEvent;
  /** The arrived responders and those on the way who are not stale. */
  responderCount: number;
}

export const SosBadges = ({ event, responderCount }: SosBadgesProps): ReactNode => {
  const { t } = useTranslation();
  const hasUnsentActions = useUnsentActions(event.id).length > 0;
  const arrivedCount = event.responders.filter(({ state }) => state === 'arrived').length;
  const respondingCount = responderCount - arrivedCount;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {responderCount === 0 && <Badge tone="onSos" icon={Users} label={t('responders.nobody')} />}
      {respondingCount > 0 && (
        <Badge
          tone="success"
          icon={Users}
          label={t('responders.respondingCount', { count: respondingCount })}
        />
      )}
      {arrivedCount > 0 && (
        <Badge
          tone="success"
          icon={MapPinCheck}
          label={t('responders.arrivedCount', { count: arrivedCount })}
        />
      )}
      {SOS_FLAGS.filter((flag) => event[flag]).map((flag) => (
        <Badge key={flag} {...FLAG_APPEARANCE[flag]} label={t(`flags.${flag}.shortName`)} />
      ))}
      {hasUnsentActions && <Badge tone="warning" icon={CloudOff} label={t('actions.unsent')} />}
    </View>
  );
};
