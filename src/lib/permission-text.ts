import type { TFunction } from 'i18next';

import type { PermissionStatus } from '@/platform/permissions';

interface PermissionText {
  title: string;
  body: string;
}

/** Returns the permission's name and purpose, or the limitation of a partly granted one. */
export const getPermissionText = (t: TFunction, { id, state }: PermissionStatus): PermissionText =>
  state === 'granted' || state === 'denied'
    ? { title: t(`permissions.items.${id}.name`), body: t(`permissions.items.${id}.purpose`) }
    : {
        title: t(`permissions.limited.${state}.title`),
        body: t(`permissions.limited.${state}.body`),
      };

/** Returns the consequence of one missing permission, or a summary of several. */
export const getPermissionWarning = (
  t: TFunction,
  missingStatuses: PermissionStatus[]
): PermissionText | null => {
  const [status] = missingStatuses;
  if (!status) return null;
  if (missingStatuses.length > 1) {
    const title = t('permissions.missingCount', { count: missingStatuses.length });
    return { title, body: t('permissions.missingBody') };
  }
  if (status.state !== 'denied') return getPermissionText(t, status);
  return {
    title: t(`permissions.denied.${status.id}.title`),
    body: t(`permissions.denied.${status.id}.body`),
  };
};
