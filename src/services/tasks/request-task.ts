import type { ApiClient } from '@/api/client';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask, type RetryingTask } from './retrying-task';

/** On a reconnect, a younger attempt is assumed to use the new connection. */
const MIN_STALL_DURATION_MS = 1000;

/** Its requests must be idempotent, since the task can abort and repeat them. */
export type RequestOperation = (client: ApiClient) => Promise<void>;

const bindAbortSignal = (client: ApiClient, signal: AbortSignal): ApiClient => ({
  ...client,
  requestJson: (request, schema) => client.requestJson({ ...request, signal }, schema),
  requestNoContent: (request) => client.requestNoContent({ ...request, signal }),
});

/**
 * A retrying task that also runs on a network change and on a reconnect. Both abort a stalled
 * attempt, which would otherwise delay the next one until its request times out.
 */
export const createRequestTask = (
  { client, platform, stores }: ServiceContext,
  name: string,
  operation: RequestOperation
): RetryingTask => {
  const { clock } = platform;
  let attempt: { controller: AbortController; stallTime: number } | null = null;
  let wasAbortedOnReconnect = false;

  const task = createRetryingTask(platform, name, async () => {
    const controller = new AbortController();
    // Otherwise a flapping socket could abort every attempt of a slow request.
    const stallDurationMs = wasAbortedOnReconnect ? Infinity : MIN_STALL_DURATION_MS;
    wasAbortedOnReconnect = false;
    attempt = { controller, stallTime: clock.getMonotonicTime() + stallDurationMs };
    try {
      await operation(bindAbortSignal(client, controller.signal));
    } finally {
      attempt = null;
    }
  });

  platform.networkMonitor.onChange(() => {
    attempt?.controller.abort();
    task.run();
  });
  onFieldChange(stores.connection, 'status', (status) => {
    if (status !== 'online') return;
    if (attempt && attempt.stallTime <= clock.getMonotonicTime()) {
      wasAbortedOnReconnect = true;
      attempt.controller.abort();
    }
    task.run();
  });
  return task;
};
