import type { AlarmNotification } from '@/platform/notifier';
import type { Platform } from '@/platform/platform';

import { createRetryingTask } from '../tasks/retrying-task';

type StopOutput = () => void;

export interface AlarmOutput {
  /** Replaces the current output with the siren and, if given, `notification`. */
  start: (durationMs: number, notification?: Omit<AlarmNotification, 'durationMs'>) => void;
  stop: () => void;
}

/** Retries each call until it succeeds. A start that settles after the stop is stopped again. */
const startOutput = (
  platform: Platform,
  name: string,
  { start, stop }: Record<'start' | 'stop', () => Promise<void>>
): StopOutput => {
  let isStopped = false;

  const stopTask = createRetryingTask(platform, `stop${name}`, async () => {
    if (isStopped) await stop();
  });

  createRetryingTask(platform, `start${name}`, async () => {
    if (!isStopped) await start().finally(stopTask.run);
  }).run();

  return () => {
    isStopped = true;
    stopTask.run();
  };
};

/** Drives the siren and the notification independently, so that either can fail alone. */
export const createAlarmOutput = (platform: Platform): AlarmOutput => {
  const { clock, notifier, siren } = platform;
  let stopNotification: StopOutput | undefined;
  let stopSiren: StopOutput | undefined;

  const stopOutputs = (): void => {
    const stopFunctions = [stopNotification, stopSiren];
    stopNotification = undefined;
    stopSiren = undefined;
    for (const stopOutput of stopFunctions) stopOutput?.();
  };

  const startOutputs: AlarmOutput['start'] = (durationMs, notification) => {
    stopOutputs();
    const startTime = clock.getMonotonicTime();
    // Whole seconds, so that the first attempt passes `durationMs` unchanged.
    const getRemainingMs = (): number =>
      durationMs - Math.floor((clock.getMonotonicTime() - startTime) / 1000) * 1000;

    stopNotification =
      notification &&
      startOutput(platform, 'AlarmNotification', {
        start: () => notifier.showAlarm({ ...notification, durationMs: getRemainingMs() }),
        stop: () => notifier.cancelAlarm(notification.alarmId),
      });
    stopSiren = startOutput(platform, 'Siren', {
      start: () => siren.start(getRemainingMs()),
      stop: async () => {
        // There is one siren, and a later alarm may have started it again.
        if (!stopSiren) await siren.stop();
      },
    });
  };

  return { start: startOutputs, stop: stopOutputs };
};
