import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SosEvent } from '@/api/types';
import { Banner } from '@/components/ui/banner';
import { useNoteDrafts } from '@/hooks/use-note-drafts';
import { normalizeText } from '@/lib/input-rules';
import { getClosureText } from '@/lib/sos-text';

interface ClosureBannersProps {
  event: SosEvent;
  /** Whether this phone resolved `event` and has no connection to send that. */
  isResolvedOffline: boolean;
}

/** How `event` ended, and any note that the guard had typed but not submitted by then. */
export const ClosureBanners = ({ event, isResolvedOffline }: ClosureBannersProps): ReactNode => {
  const { t } = useTranslation();
  const noteDraft = normalizeText(useNoteDrafts().get(event.id) ?? '');
  const isResolved = event.status === 'resolved';

  return (
    <View className="gap-3">
      {isResolvedOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('actions.unsent')}
          body={t('closure.unsentBody')}
        />
      )}
      <Banner
        tone={isResolved ? 'success' : 'info'}
        icon={isResolved ? CircleCheck : CircleX}
        title={getClosureText(t, event)}
        body={event.resolveNote}
      />
      {noteDraft !== null && (
        <Banner tone="warning" icon={PencilOff} title={t('closure.unsentNote')} body={noteDraft} />
      )}
    </View>
  );
};
