import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRequestTask, type RequestOperation } from './request-task';
import type { RetryingTask } from './retrying-task';

/** A request task that skips `operation` without a session token, and runs when the token loads. */
export const createServerTask = (
  context: ServiceContext,
  name: string,
  operation: RequestOperation
): RetryingTask => {
  const { credentials } = context.stores;
  const task = createRequestTask(context, name, async (client) => {
    if (credentials.getState().token !== null) await operation(client);
  });
  onFieldChange(credentials, 'token', task.run);
  return task;
};
