import { updateSession } from '@/api/sessions';
import { getPermissionState } from '@/stores/device';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createServerTask } from '../tasks/server-task';
import { applySession } from './session-lifecycle';

/** Keeps the session's label, push device id and critical-alert setting current on the server. */
export const startProfileSync = (context: ServiceContext): void => {
  const { stores } = context;

  // The task also runs on every reconnect, which must not cost the server a write.
  let revision = 0;
  let confirmedRevision = 0;

  const updateTask = createServerTask(context, 'updateSession', async (client) => {
    if (revision === confirmedRevision) return;
    const sentRevision = revision;
    const device = stores.device.getState();
    const criticalAlertsState = getPermissionState(device, 'criticalAlerts');
    // A value that is not known yet is omitted, so that the server keeps the previous one.
    const session = await updateSession(client, {
      deviceLabel: stores.preferences.getState().deviceLabel,
      pushDeviceId: device.pushDeviceId ?? undefined,
      criticalAlertsEnabled: criticalAlertsState && criticalAlertsState === 'granted',
    });
    confirmedRevision = sentRevision;
    applySession(context, session);
  });

  const requestUpdate = (): void => {
    revision += 1;
    updateTask.run();
  };
  onFieldChange(stores.credentials, 'token', requestUpdate);
  onFieldChange(stores.preferences, 'deviceLabel', requestUpdate);
  onFieldChange(stores.device, 'pushDeviceId', requestUpdate);
  onFieldChange(stores.device, 'permissions', requestUpdate);
};
