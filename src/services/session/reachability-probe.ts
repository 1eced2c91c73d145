import { getHealth } from '@/api/health';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRequestTask } from '../tasks/request-task';
import type { RetryingTask } from '../tasks/retrying-task';
import { createTimer } from '../tasks/timer';

const PROBE_INTERVAL_MS = 5000;

/** While PIN entry is visible, polls the health endpoint and sets `isServerReachable`. */
export const startReachabilityProbe = (context: ServiceContext): RetryingTask => {
  const { platform, stores } = context;
  const timer = createTimer(platform.scheduler);

  const probeTask = createRequestTask(context, 'probeServer', async (client) => {
    timer.cancel();
    if (stores.session.getState().isSignedIn || !stores.device.getState().isForeground) return;
    try {
      await getHealth(client);
    } catch (error) {
      stores.signIn.setState({ isServerReachable: false });
      throw error;
    }
    stores.signIn.setState({ isServerReachable: true });
    timer.schedule(probeTask.run, PROBE_INTERVAL_MS);
  });

  onFieldChange(stores.session, 'isSignedIn', probeTask.run);
  onFieldChange(stores.device, 'isForeground', probeTask.run);
  probeTask.run();
  return probeTask;
};
