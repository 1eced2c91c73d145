import { listSosEvents } from '@/api/sos';
import { getHistoryExpiryTime } from '@/lib/sos-rules';
import { onFieldChange } from '@/stores/on-field-change';
import { mergeEvents, removeEvents } from '@/stores/sos/transitions';

import type { ServiceContext } from '../context';
import type { RetryingTask } from '../tasks/retrying-task';
import { createServerTask } from '../tasks/server-task';

const EXPIRY_INTERVAL_MS = 60_000;

/** Keeps the closed events of the last 12 hours, including those that closed during an outage. */
export const startHistorySync = (context: ServiceContext): RetryingTask => {
  const { platform, serverClock, stores } = context;

  const removeExpiredEvents = (): void => {
    platform.scheduler.setTimeout(removeExpiredEvents, EXPIRY_INTERVAL_MS);
    const expiredSosIds = [...stores.sos.getState().eventsById.values()]
      .filter((event) => getHistoryExpiryTime(event) <= serverClock.getTime())
      .map(({ id }) => id);
    stores.sos.setState((state) => removeEvents(state, expiredSosIds));
  };
  removeExpiredEvents();

  // Only screens read the history, so phones in the background add no load to a mass reconnect.
  const fetchTask = createServerTask(context, 'fetchHistory', async (client) => {
    if (!stores.device.getState().isForeground) return;
    const { events } = await listSosEvents(client, 'closed');
    stores.sos.setState((state) => mergeEvents(state, events));
  });
  onFieldChange(stores.device, 'isForeground', fetchTask.run);
  return fetchTask;
};
