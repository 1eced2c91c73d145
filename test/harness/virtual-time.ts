import type { Clock } from '@/platform/clock';
import type { Scheduler } from '@/platform/scheduler';

const START_TIME = Date.parse('2030-03-14T21:00:00Z');

interface PendingTimeout {
  dueTime: number;
  callback: () => void;
}

export interface VirtualTime {
  clock: Clock;
  scheduler: Scheduler;
  /** Fires the timeouts of the next `durationMs` in order, and awaits `waitUntilIdle` between. */
  advance: (durationMs: number, waitUntilIdle: () => Promise<void>) => Promise<void>;
  /**
   * Moves the timestamps in the server's `json` into virtual time. `serverTime` becomes the
   * current time, and any other timestamp the time at which it was first passed here.
   */
  mapTimestamps: (json: string) => string;
}

/** A clock and a scheduler that move only in `advance`. */
export const createVirtualTime = (): VirtualTime => {
  const timeouts = new Set<PendingTimeout>();
  const virtualTimestamps = new Map<string, string>();
  let elapsedMs = 0;

  const findNextTimeout = (endTime: number): PendingTimeout | undefined =>
    [...timeouts]
      .filter(({ dueTime }) => dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];

  const mapTimestamp = (key: string, value: unknown): unknown => {
    if (typeof value !== 'string' || !/^serverTime$|At$/.test(key)) return value;
    const now = new Date(START_TIME + elapsedMs).toISOString();
    if (key === 'serverTime') return now;
    if (!virtualTimestamps.has(value)) virtualTimestamps.set(value, now);
    return virtualTimestamps.get(value);
  };

  return {
    clock: { getWallTime: () => START_TIME + elapsedMs, getMonotonicTime: () => elapsedMs },
    scheduler: {
      setTimeout: (callback, delayMs) => {
        const timeout = { callback, dueTime: elapsedMs + Math.max(0, Math.ceil(delayMs)) };
        timeouts.add(timeout);
        return () => {
          timeouts.delete(timeout);
        };
      },
    },
    advance: async (durationMs, waitUntilIdle) => {
      const endTime = elapsedMs + durationMs;
      await waitUntilIdle();
      for (let timeout = findNextTimeout(endTime); timeout; timeout = findNextTimeout(endTime)) {
        timeouts.delete(timeout);
        elapsedMs = timeout.dueTime;
        timeout.callback();
        await waitUntilIdle();
      }
      elapsedMs = endTime;
    },
    mapTimestamps: (json) => json && JSON.stringify(JSON.parse(json, mapTimestamp)),
  };
};
