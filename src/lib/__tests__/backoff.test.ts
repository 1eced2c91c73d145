import { getBackoffDelayMs } from '../backoff';

const getDelaysMs = (randomValue: number, retryCounts: number[], maxDelayMs?: number) => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const delaysMs = retryCounts.map((retryCount) => getBackoffDelayMs(retryCount, maxDelayMs));
  randomSpy.mockRestore();
  return delaysMs;
};

describe('getBackoffDelayMs', () => {
  it('doubles from 500 ms up to 5 s', () => {
    expect(getDelaysMs(1, [0, 1, 2, 3, 4, 5])).toEqual([500, 1000, 2000, 4000, 5000, 5000]);
  });

  it('subtracts at most half as jitter', () => {
    expect(getDelaysMs(0, [0, 4])).toEqual([250, 2500]);
  });

  it('stays at `maxDelayMs` when the exponential overflows', () => {
    expect(getDelaysMs(1, [100_000], 60_000)).toEqual([60_000]);
  });
});
