import type { SosEvent } from '@/api/types';
import type { Notice } from '@/platform/notifier';

import type { ServiceContext } from './context';
import { runDetached } from './tasks/detached-task';

/** An audible notice also plays in the process, because a silenced phone can mute either one. */
export const showNotice = ({ platform }: ServiceContext, notice: Notice): void => {
  runDetached(platform, 'showNotice', () => platform.notifier.showNotice(notice));
  if (notice.isAudible) runDetached(platform, 'playWarning', () => platform.siren.playWarning());
};

export const cancelNotice = ({ platform }: ServiceContext, noticeId: string): void => {
  runDetached(platform, 'cancelNotice', () => platform.notifier.cancelNotice(noticeId));
};

/** Tells the guard that `event` was cancelled or resolved. */
export const showClosureNotice = (
  context: ServiceContext,
  { id, personName, status, resolvedByLabel }: SosEvent,
  { isAudible }: Pick<Notice, 'isAudible'>
): void => {
  const { t } = context;
  const closure = status === 'cancelled' ? 'cancelled' : 'resolved';
  showNotice(context, {
    id: `closure-${id}`,
    title: t(`closure.${closure}Title`, { personName }),
    body: t(`closure.${closure}Body`, { label: resolvedByLabel ?? t('defaultGuardLabel') }),
    isAudible,
    sosId: id,
  });
};
