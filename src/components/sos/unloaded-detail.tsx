import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToAlertsButton } from '@/components/common/back-to-alerts-button';
import { FullScreenMessage } from '@/components/common/full-screen-message';
import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useEventLookup } from '@/hooks/use-event-lookup';
import { useUnsentActions } from '@/hooks/use-events';
import { useServices } from '@/hooks/use-services';

import { UnsentNotice } from './unsent-notice';

const STATUS_ICONS = { loading: Siren, failed: CloudOff, notFound: SearchX };

interface UnloadedDetailProps {
  sosId: string;
}

/** The detail of an event that the store lacks. One that a push announced can be responded to. */
export const UnloadedDetail = ({ sosId }: UnloadedDetailProps): ReactNode => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const { status, retryLookup } = useEventLookup(sosId);
  const unsentActions = useUnsentActions(sosId);
  const pushMessage = useAppStore('alarmHistory', (state) =>
    state.pushMessages.find((message) => message.sosId === sosId)
  );

  const isLoading = status === 'loading';
  const retryButton = status === 'failed' && (
    <Button
      variant={pushMessage ? 'outline' : 'primary'}
      label={t('common.tryAgain')}
      onPress={retryLookup}
    />
  );

  if (pushMessage) {
    return (
      <FullScreenMessage
        icon={Siren}
        tone="error"
        title={pushMessage.personName}
        body={t(isLoading ? 'alarm.loadingLocation' : 'sos.locationFailed')}
        isLoading={isLoading}
      >
        {unsentActions.length > 0 ? (
          <UnsentNotice actions={unsentActions} />
        ) : (
          <Button
            variant="sos"
            label={t('actions.respond')}
            onPress={() => actions.startResponding(sosId)}
          />
        )}
        {retryButton}
      </FullScreenMessage>
    );
  }

  return (
    <FullScreenMessage
      icon={STATUS_ICONS[status]}
      title={t(`sos.lookup.${status}.title`)}
      body={t(`sos.lookup.${status}.body`)}
      isLoading={isLoading}
    >
      {retryButton}
      <BackToAlertsButton />
    </FullScreenMessage>
  );
};
