import { RequestError } from '@/api/errors';
import { getBackoffDelayMs } from '@/lib/backoff';
import type { Platform } from '@/platform/platform';

import { createTimer } from './timer';

export interface RetryingTask {
  /** Starts the operation now, or once more after the attempt in progress. */
  run: () => void;
  /** Resolves when no attempt is in progress, whether or not the last one succeeded. */
  waitUntilIdle: () => Promise<void>;
}

/**
 * Runs `operation` one attempt at a time, and retries a failure with backoff until it succeeds.
 * `operation` reads its work from the stores on each attempt, and returns at once if there is none.
 */
export const createRetryingTask = (
  { scheduler, logger }: Pick<Platform, 'scheduler' | 'logger'>,
  name: string,
  operation: () => Promise<void>,
  maxRetryDelayMs?: number
): RetryingTask => {
  const retryTimer = createTimer(scheduler);
  let retryCount = 0;
  let isRequested = false;
  let isRunning = false;
  let completion = Promise.resolve();

  const runAttempts = async (): Promise<void> => {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      retryTimer.cancel();
      try {
        await operation();
        retryCount = 0;
      } catch (error) {
        if (!(error instanceof RequestError)) logger.warn(`Task failed, name=${name}`, error);
        retryTimer.schedule(requestAttempt, getBackoffDelayMs(retryCount, maxRetryDelayMs));
        retryCount += 1;
      }
    }
    isRunning = false;
  };

  const requestAttempt = (): void => {
    isRequested = true;
    if (!isRunning) completion = runAttempts();
  };

  return { run: requestAttempt, waitUntilIdle: () => completion };
};
