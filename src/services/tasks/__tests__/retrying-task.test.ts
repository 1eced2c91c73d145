import { RequestError } from '@/api/errors';

import { createFakePlatform } from '../../../../dev/fakes/platform';
import { createRetryingTask } from '../retrying-task';

jest.useFakeTimers();

const setUpTask = () => {
  const platform = createFakePlatform({ os: 'android' });
  const operation = jest.fn(() => Promise.resolve());
  return {
    logger: platform.logger,
    operation,
    task: createRetryingTask(platform, 'sync', operation),
  };
};

afterEach(() => jest.clearAllTimers());

describe('a retrying task', () => {
  it('runs once more for any number of requests during an attempt', async () => {
    const { operation, task } = setUpTask();

    task.run();
    task.run();
    task.run();
    expect(operation).toHaveBeenCalledTimes(1);
    await task.waitUntilIdle();

    expect(operation).toHaveBeenCalledTimes(2);
  });

  it('retries until an attempt succeeds', async () => {
    const { operation, task } = setUpTask();
    operation.mockRejectedValueOnce(new RequestError()).mockRejectedValueOnce(new RequestError());

    task.run();
    await jest.runAllTimersAsync();

    expect(operation).toHaveBeenCalledTimes(3);
  });

  it('replaces a pending retry when it is run', async () => {
    const { operation, task } = setUpTask();
    operation.mockRejectedValueOnce(new RequestError());
    task.run();
    await task.waitUntilIdle();

    task.run();

    expect(operation).toHaveBeenCalledTimes(2);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('resets its backoff after a success', async () => {
    const { operation, task } = setUpTask();
    operation.mockRejectedValue(new RequestError());
    task.run();
    await jest.advanceTimersByTimeAsync(60_000);
    operation.mockResolvedValueOnce();
    await jest.runAllTimersAsync();
    operation.mockClear();

    task.run();
    await jest.advanceTimersByTimeAsync(500);

    expect(operation).toHaveBeenCalledTimes(2);
  });

  it('logs every failure but a failed request', async () => {
    const { logger, operation, task } = setUpTask();
    const error = new TypeError('Unexpected');
    operation.mockRejectedValueOnce(new RequestError()).mockRejectedValueOnce(error);

    task.run();
    await jest.runAllTimersAsync();

    expect(logger.entries).toEqual([{ message: 'Task failed, name=sync', error }]);
  });
});
