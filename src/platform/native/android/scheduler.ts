import { GuardAlarm } from '../../../../modules/guard-alarm';
import type { Scheduler } from '../../scheduler';

interface PendingTimeout {
  deadline: number;
  run: () => void;
}

/**
 * JavaScript timers, backed by the duty service's tick. React Native drives its timers from display
 * frames, which some phones stop while the screen is off.
 */
export const createScheduler = (): Scheduler => {
  const pendingTimeouts = new Set<PendingTimeout>();

  GuardAlarm.addListener('onTick', () => {
    const now = performance.now();
    const overdueTimeouts = [...pendingTimeouts]
      .filter(({ deadline }) => deadline <= now)
      .sort((first, second) => first.deadline - second.deadline);
    for (const timeout of overdueTimeouts) {
      // An earlier callback may have cancelled it.
      if (pendingTimeouts.has(timeout)) timeout.run();
    }
  });

  return {
    setTimeout: (callback, delayMs) => {
      const cancelTimeout = (): void => {
        clearTimeout(timeoutId);
        pendingTimeouts.delete(timeout);
      };
      const timeout: PendingTimeout = {
        deadline: performance.now() + delayMs,
        run: () => {
          cancelTimeout();
          callback();
        },
      };
      const timeoutId = setTimeout(timeout.run, delayMs);
      pendingTimeouts.add(timeout);
      return cancelTimeout;
    },
  };
};
