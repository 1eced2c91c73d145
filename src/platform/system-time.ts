import type { Clock } from './clock';
import type { Scheduler } from './scheduler';

export const systemClock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

/** JavaScript timers. They suffice wherever timers run for as long as the process does. */
export const systemScheduler: Scheduler = {
  setTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
