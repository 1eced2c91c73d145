import { updateSession } from '@/api/sessions';
import { getPermissionState } from '@/stores/device';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';
import { createServerTask } from '../tasks/server-task';
import { applySession } from './session-lifecycle';

const MAX_REGISTRATION_RETRY_DELAY_MS = 60_000;

/** Keeps the session's label, push device id and critical-alert setting current on the server. */
export const startProfileSync = (context: ServiceContext): void => {
  const { platform, stores } = context;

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

  const registerForPush = async (): Promise<void> => {
    stores.device.setState({ pushDeviceId: await platform.pushGateway.register() });
  };
  createRetryingTask(
    platform,
    'registerForPush',
    registerForPush,
    MAX_REGISTRATION_RETRY_DELAY_MS
  ).run();
};
