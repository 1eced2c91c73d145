import type { PermissionStatus } from '@/platform/permissions';
import { getPermissionState, isPermissionMissing } from '@/stores/device';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';

const NOTICE_ID = 'permission-lost';

const canBlockAlarm = (status: PermissionStatus): boolean =>
  status.id !== 'location' && isPermissionMissing(status);

/** Warns when a permission that alarms need is lost on duty, as to a Do Not Disturb schedule. */
export const startPermissionWarning = (context: ServiceContext): void => {
  const { stores, t } = context;

  stores.device.subscribe(({ permissions }, previousState) => {
    if (permissions === previousState.permissions || !stores.session.getState().isSignedIn) return;

    const missingPermissions = permissions.filter(canBlockAlarm);
    if (missingPermissions.length === 0) {
      cancelNotice(context, NOTICE_ID);
    } else if (
      missingPermissions.some(({ id }) => getPermissionState(previousState, id) === 'granted')
    ) {
      showNotice(context, {
        id: NOTICE_ID,
        title: t('permissionLost.title'),
        body: t('permissionLost.body'),
        isAudible: true,
      });
    }
  });
};
