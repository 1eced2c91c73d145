import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/hint';
import { getActionLabel } from '@/lib/refusal-text';
import type { QueuedAction } from '@/stores/action-queue/store';

interface UnsentNoticeProps {
  actions: QueuedAction[];
}

/** Names one unsent action, or counts several. */
export const UnsentNotice = ({ actions }: UnsentNoticeProps): ReactNode => {
  const { t } = useTranslation();
  const { t: translateNotification } = useTranslation('notifications');
  const [action] = actions;
  const text =
    action && actions.length === 1
      ? t('actions.unsentAction', { action: getActionLabel(translateNotification, action) })
      : t('connection.unsentCount', { count: actions.length });

  return <Hint icon={CloudOff} color="warning" text={text} />;
};
