import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from '../errors.js';

/** Bounds the CPU time that scrypt takes from SOS delivery. */
const MAX_CONCURRENT_ATTEMPTS = 2;
const MAX_ATTEMPTS_PER_ADDRESS = 200;
const MAX_ADDRESSES = 200;
/** The app's request timeout is 10 s. A later success would create an orphaned session. */
const MAX_WAIT_MS = 8000;
const RETRY_AFTER_SECONDS = 5;

interface AddressQueue {
  limitConcurrency: LimitFunction;
  attemptCount: number;
}

interface AttemptQueue {
  runAttempt: <Result>(addressKey: string, callback: () => Promise<Result>) => Promise<Result>;
}

/**
 * Queues the sign-in attempts of one instance. Attempts wait per address before they join the
 * shared queue, so a flood from one address does not delay the others.
 */
export function createAttemptQueue(): AttemptQueue {
  const limitTotalConcurrency = pLimit(MAX_CONCURRENT_ATTEMPTS);
  const addressQueues = new Map<string, AddressQueue>();

  function joinAddressQueue(addressKey: string): AddressQueue {
    let queue = addressQueues.get(addressKey);
    const isFull = queue
      ? queue.attemptCount >= MAX_ATTEMPTS_PER_ADDRESS
      : addressQueues.size >= MAX_ADDRESSES;
    if (isFull) {
      throw new ApiError('rate_limited', 'Too many sign-in attempts are in progress.', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    queue ??= { limitConcurrency: pLimit(MAX_CONCURRENT_ATTEMPTS), attemptCount: 0 };
    queue.attemptCount += 1;
    addressQueues.set(addressKey, queue);
    return queue;
  }

  async function runAttempt<Result>(
    addressKey: string,
    callback: () => Promise<Result>
  ): Promise<Result> {
    const deadline = performance.now() + MAX_WAIT_MS;

    function runBeforeDeadline(): Promise<Result> {
      if (performance.now() > deadline) {
        throw new ApiError('unavailable', `The sign-in did not start within ${MAX_WAIT_MS} ms.`);
      }
      return callback();
    }

    const queue = joinAddressQueue(addressKey);
    try {
      return await queue.limitConcurrency(() => limitTotalConcurrency(runBeforeDeadline));
    } finally {
      queue.attemptCount -= 1;
      if (queue.attemptCount === 0) {
        addressQueues.delete(addressKey);
      }
    }
  }

  return { runAttempt };
}
