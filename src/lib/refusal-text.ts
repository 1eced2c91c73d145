import type { TFunction } from 'i18next';

import type { QueuedAction, Refusal } from '@/stores/action-queue/store';

/** Returns the user-facing label of `action`, such as "Police needed". */
export const getActionLabel = (t: TFunction<'notifications'>, action: QueuedAction): string =>
  action.type === 'setFlag'
    ? t(`refusal.actions.${action.flag}${action.value ? 'On' : 'Off'}`)
    : t(`refusal.actions.${action.type}`);

/** Returns the message for `action` and `reason`. It includes the note, which is not sent. */
export const getRefusalText = (
  t: TFunction<'notifications'>,
  { action, reason }: Refusal
): { title: string; body: string } => {
  const reasonText = t(`refusal.reasons.${reason}`, { personName: action.personName });
  const note = action.type === 'resolve' ? action.note : null;
  return {
    title: t('refusal.title', { action: getActionLabel(t, action) }),
    body: note === null ? reasonText : `${reasonText} ${t('refusal.note', { note })}`,
  };
};
