import type { PermissionStatus } from '@/platform/permissions';
import { isPermissionMissing } from '@/stores/device';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';

const NOTICE_ID = 'permission-lost';

const canBlockAlarm = (status: PermissionStatus): boolean =>
  status.id !== 'location' && isPermissionMissing(status);

/** Warns when a permission that alarms need changes from granted to missing while signed in. */
export const startPermissionWarning = (context: ServiceContext): void => {
  const { stores, t } = context;

  const updateWarning = (): void => {
    if (!stores.session.getState().isSignedIn) return;
    const { permissions } = stores.device.getState();
    const previouslyGrantedIds = stores.warnings.getState().grantedPermissionIds;
    const grantedPermissions = permissions.filter(({ state }) => state === 'granted');
    stores.warnings.setState({ grantedPermissionIds: grantedPermissions.map(({ id }) => id) });

    const missingPermissions = permissions.filter(canBlockAlarm);
    if (missingPermissions.length === 0) {
      cancelNotice(context, NOTICE_ID);
    } else if (missingPermissions.some(({ id }) => previouslyGrantedIds.includes(id))) {
      showNotice(context, {
        id: NOTICE_ID,
        title: t('permissionLost.title'),
        body: t('permissionLost.body'),
        isAudible: true,
      });
    }
  };

  onFieldChange(stores.device, 'permissions', updateWarning);
  onFieldChange(stores.session, 'isSignedIn', updateWarning);
};
