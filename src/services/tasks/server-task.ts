import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask, type RetryingTask } from './retrying-task';

/** A retrying task that needs a session. It also runs when the token loads and on reconnect. */
export const createServerTask = (
  { platform, stores }: ServiceContext,
  name: string,
  operation: () => Promise<void>
): RetryingTask => {
  const task = createRetryingTask(platform, name, async () => {
    if (stores.credentials.getState().token !== null) await operation();
  });
  onFieldChange(stores.credentials, 'token', task.run);
  onFieldChange(stores.connection, 'status', (status) => {
    if (status === 'online') task.run();
  });
  return task;
};
