import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';

/** Runs Android's duty service while signed in. Its notification shows the connection status. */
export const startDutyServiceSync = ({ platform, stores, t }: ServiceContext): void => {
  const { dutyService } = platform;
  if (!dutyService) return;

  const getNotificationText = (): { title: string; body: string } => {
    const { communityName } = stores.session.getState();
    return stores.connection.getState().status === 'offline'
      ? { title: t('duty.offlineTitle'), body: t('duty.offlineBody') }
      : { title: t('duty.title'), body: t('duty.body', { communityName }) };
  };

  const syncTask = createRetryingTask(platform, 'syncDutyService', async () => {
    if (!stores.session.getState().isSignedIn) {
      stores.device.setState({ runsInBackground: null });
      await dutyService.stop();
      return;
    }
    try {
      await dutyService.start(getNotificationText());
      stores.device.setState({ runsInBackground: true });
    } catch (error) {
      stores.device.setState({ runsInBackground: false });
      throw error;
    }
  });

  onFieldChange(stores.session, 'isSignedIn', syncTask.run);
  onFieldChange(stores.session, 'communityName', syncTask.run);
  onFieldChange(stores.connection, 'status', syncTask.run);
  onFieldChange(stores.device, 'isForeground', (isForeground) => {
    if (isForeground) syncTask.run();
  });
  syncTask.run();
};
