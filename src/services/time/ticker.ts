import type { Unsubscribe } from '@/lib/emitter';
import type { Scheduler } from '@/platform/scheduler';

import { createTimer } from '../tasks/timer';

const TICK_INTERVAL_MS = 1000;

/** One timer for every time label. It runs only while it has listeners. */
export interface Ticker {
  subscribe: (listener: () => void) => Unsubscribe;
}

export const createTicker = (scheduler: Scheduler): Ticker => {
  const timer = createTimer(scheduler);
  const listeners = new Set<() => void>();

  const emitTick = (): void => {
    timer.schedule(emitTick, TICK_INTERVAL_MS);
    listeners.forEach((listener) => listener());
  };

  return {
    subscribe: (listener) => {
      if (listeners.size === 0) timer.schedule(emitTick, TICK_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) timer.cancel();
      };
    },
  };
};
