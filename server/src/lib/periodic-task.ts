import type { Logger } from 'pino';

export interface PeriodicTask {
  /** Resolves when the current run, if any, has finished. */
  stop: () => Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  run: () => Promise<void>;
}

/** Calls `run` every `intervalMs`, unless the previous call is still running. */
export function startPeriodicTask(options: PeriodicTaskOptions): PeriodicTask {
  const { name, intervalMs, logger, run } = options;
  let currentRun: Promise<void> | undefined;

  const timer = setInterval(() => {
    currentRun ??= run()
      .catch((error: unknown) => {
        logger.warn({ err: error, task: name }, 'Periodic task failed');
      })
      .finally(() => {
        currentRun = undefined;
      });
  }, intervalMs);

  return {
    stop: async () => {
      clearInterval(timer);
      await currentRun;
    },
  };
}
