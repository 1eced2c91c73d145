import type { Alarm } from '@/stores/alarm/store';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createTimer } from '../tasks/timer';
import { createAlarmOutput } from './alarm-output';

const SIREN_DURATION_MS = 3 * 60_000;
const TEST_DURATION_MS = 3000;
const CHECKPOINT_INTERVAL_MS = 5000;

export interface SirenController {
  /** Plays the siren for 3 seconds, unless an alarm is sounding. */
  playTest: () => void;
}

/**
 * Sounds the current alarm, and calls `onTimeout` after 3 minutes of sound. The remaining duration
 * is persisted instead of a deadline: time during which no process ran does not count.
 */
export const startSirenController = (
  context: ServiceContext,
  onTimeout: (alarm: Alarm) => void
): SirenController => {
  const { platform, stores, t } = context;
  const output = createAlarmOutput(platform);
  const timer = createTimer(platform.scheduler);

  const getNotificationText = (alarm: Alarm): { title: string; body: string } => {
    if (alarm.kind === 'drill') return { title: t('drill.title'), body: t('drill.body') };
    const locationDescription = stores.sos.getState().eventsById.get(alarm.id)?.locationDescription;
    return {
      title: t('alarm.title', { personName: alarm.personName }),
      body: locationDescription
        ? t('alarm.bodyWithLocation', { locationDescription })
        : t('alarm.body'),
    };
  };

  const getDurationMs = (alarm: Alarm): number => {
    const { sirenProgress } = stores.alarmHistory.getState();
    const isResuming = sirenProgress?.alarmId === alarm.id && sirenProgress.remainingMs > 0;
    return isResuming ? Math.min(sirenProgress.remainingMs, SIREN_DURATION_MS) : SIREN_DURATION_MS;
  };

  const startSound = (alarm: Alarm): void => {
    const durationMs = getDurationMs(alarm);
    const endTime = platform.clock.getMonotonicTime() + durationMs;

    const saveCheckpoint = (remainingMs: number): void => {
      stores.alarmHistory.setState({ sirenProgress: { alarmId: alarm.id, remainingMs } });
      timer.schedule(checkForTimeout, Math.min(remainingMs, CHECKPOINT_INTERVAL_MS));
    };

    const checkForTimeout = (): void => {
      const remainingMs = Math.round(endTime - platform.clock.getMonotonicTime());
      if (remainingMs > 0) saveCheckpoint(remainingMs);
      else onTimeout(alarm);
    };

    output.start(durationMs, { alarmId: alarm.id, ...getNotificationText(alarm) });
    saveCheckpoint(durationMs);
  };

  const stopSound = (): void => {
    timer.cancel();
    output.stop();
    stores.alarm.setState({ isTestPlaying: false });
  };

  onFieldChange(stores.alarm, 'currentAlarm', (alarm) => {
    stopSound();
    if (alarm?.status === 'sounding') startSound(alarm);
  });

  return {
    playTest: () => {
      if (stores.alarm.getState().currentAlarm?.status === 'sounding') return;
      stores.alarm.setState({ isTestPlaying: true });
      output.start(TEST_DURATION_MS);
      timer.schedule(stopSound, TEST_DURATION_MS);
    },
  };
};
