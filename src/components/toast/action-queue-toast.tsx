import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { getRefusalText } from '@/lib/refusal-text';

import { Toast } from './toast';

/** Reports dropped actions one at a time, each until the guard dismisses it. */
export const ActionQueueToast = (): ReactNode => {
  const { t } = useTranslation('notifications');
  const { actions } = useServices();
  const isLocked = useAppStore('device', (state) => state.isLocked);
  const refusals = useAppStore('actionQueue', (state) => state.refusals);
  const wasUnreadable = useAppStore('actionQueue', (state) => state.wasUnreadable);
  // A refusal contains a person's name and the guard's note.
  if (isLocked) return null;

  if (wasUnreadable) {
    return (
      <Toast
        title={t('refusal.unreadableTitle')}
        body={t('refusal.unreadableBody')}
        queuedCount={refusals.length}
        onDismiss={actions.dismissUnreadableQueueMessage}
      />
    );
  }

  const [refusal] = refusals;
  if (!refusal) return null;
  return (
    <Toast
      key={refusal.action.id}
      {...getRefusalText(t, refusal)}
      queuedCount={refusals.length - 1}
      onDismiss={() => actions.dismissRefusal(refusal.action.id)}
    />
  );
};
