import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionStatus } from '@/platform/permissions';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';
import { createTimer } from '../tasks/timer';

// Quick settings and Do Not Disturb schedules change a status without a lifecycle event.
const FOREGROUND_REFRESH_INTERVAL_MS = 10_000;
const BACKGROUND_REFRESH_INTERVAL_MS = 60_000;

export interface PermissionService {
  /** Shows the system prompts. Resolves once the device store has the new statuses. */
  showPrompts: () => Promise<void>;
  /** Shows the prompt or the system settings page for `status`. */
  requestFix: (status: PermissionStatus) => Promise<void>;
}

export const startPermissionService = ({ platform, stores }: ServiceContext): PermissionService => {
  const refreshTimer = createTimer(platform.scheduler);

  const refreshTask = createRetryingTask(platform, 'readPermissions', async () => {
    const statuses = await platform.permissions.getStatuses();
    const { isForeground, permissions } = stores.device.getState();
    if (statuses.some((status, index) => !shallow(status, permissions[index]))) {
      stores.device.setState({ permissions: statuses });
    }
    refreshTimer.schedule(
      refreshTask.run,
      isForeground ? FOREGROUND_REFRESH_INTERVAL_MS : BACKGROUND_REFRESH_INTERVAL_MS
    );
  });
  onFieldChange(stores.device, 'isForeground', refreshTask.run);
  refreshTask.run();

  const runPermissionRequest = async (request: () => Promise<void>): Promise<void> => {
    try {
      await request();
    } catch (error) {
      platform.logger.warn('Permission request failed', error);
    }
    refreshTask.run();
    await refreshTask.waitUntilIdle();
  };

  return {
    showPrompts: () => runPermissionRequest(() => platform.permissions.showPrompts()),
    requestFix: (status) => runPermissionRequest(() => platform.permissions.requestFix(status)),
  };
};
