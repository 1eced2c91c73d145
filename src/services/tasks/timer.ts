import type { CancelTimeout, Scheduler } from '@/platform/scheduler';

/** Holds at most one pending timeout. */
export interface Timer {
  /** Replaces the pending timeout. A `delayMs` of Infinity only cancels it. */
  schedule: (callback: () => void, delayMs: number) => void;
  cancel: () => void;
}

export const createTimer = (scheduler: Scheduler): Timer => {
  let cancelTimeout: CancelTimeout | undefined;
  return {
    schedule: (callback, delayMs) => {
      cancelTimeout?.();
      if (delayMs !== Infinity) cancelTimeout = scheduler.setTimeout(callback, delayMs);
    },
    cancel: () => cancelTimeout?.(),
  };
};

/** Returns the time from `now` to the earliest later entry of `times`, or Infinity if none is. */
export const getDelayUntilNext = (times: number[], now: number): number =>
  Math.min(...times.filter((time) => time > now)) - now;
