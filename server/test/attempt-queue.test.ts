import { expect, onTestFinished, test, vi } from 'vitest';

import { createAttemptQueue } from '../src/sign-in/attempt-queue.js';
import { runConcurrently } from './support/async.js';

const completeAttempt = () => Promise.resolve();

test('a flood from one address does not delay another address', async () => {
  const queue = createAttemptQueue();
  const startOrder: string[] = [];
  const runAttempt = (addressKey: string) =>
    queue.runAttempt(addressKey, () => Promise.resolve(startOrder.push(addressKey)));

  await Promise.all([runConcurrently(100, () => runAttempt('flood')), runAttempt('guard')]);

  expect(startOrder.indexOf('guard')).toBe(2);
});

test.for([
  { source: 'one address', getAddressKey: () => 'flood' },
  { source: 'distinct addresses', getAddressKey: (index: number) => String(index) },
])('attempt 201 from $source is refused', async ({ getAddressKey }) => {
  const queue = createAttemptQueue();

  const attempts = runConcurrently(200, (index) =>
    queue.runAttempt(getAddressKey(index), completeAttempt)
  );

  await expect(queue.runAttempt('flood', completeAttempt)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await expect(attempts).resolves.toHaveLength(200);
});

test('failed attempts leave the queue', async () => {
  const queue = createAttemptQueue();
  await runConcurrently(200, (index) =>
    Promise.allSettled([queue.runAttempt(String(index), () => Promise.reject(new Error('failed')))])
  );

  await expect(queue.runAttempt('guard', completeAttempt)).resolves.toBeUndefined();
});

test('an attempt that waited more than 8 s does not start', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const attempt = vi.fn(completeAttempt);

  const result = createAttemptQueue().runAttempt('guard', attempt);
  vi.advanceTimersByTime(8001);

  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  expect(attempt).not.toHaveBeenCalled();
});
