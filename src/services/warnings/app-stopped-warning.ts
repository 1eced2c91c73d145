import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';
import { createTimer } from '../tasks/timer';

const WARNING_DELAY_MS = 3 * 60_000;
const POSTPONE_INTERVAL_MS = 60_000;
const NOTICE_ID = 'app-stopped';

/** A watchdog: the system shows the scheduled notice only if this process stops postponing it. */
export const startAppStoppedWarning = ({ platform, stores, t }: ServiceContext): void => {
  const { clock, notifier } = platform;
  const postponeTimer = createTimer(platform.scheduler);

  const isWarningRequired = (): boolean => {
    const { isSignedIn, pushEnabled } = stores.session.getState();
    return isSignedIn && !pushEnabled;
  };

  /** Displaying the notice resumes a frozen process, which must stay alive before it removes it. */
  const schedulePostponement = (): void => {
    const displayTime = clock.getWallTime() + WARNING_DELAY_MS;
    postponeTimer.schedule(() => {
      if (clock.getWallTime() < displayTime) scheduleTask.run();
      else schedulePostponement();
    }, POSTPONE_INTERVAL_MS);
  };

  /** At start-up, the notice is that of the previous process. */
  let hasNotice = isWarningRequired();

  const scheduleTask = createRetryingTask(platform, 'scheduleAppStoppedWarning', async () => {
    postponeTimer.cancel();
    if (!isWarningRequired()) {
      hasNotice = false;
      await notifier.cancelNotice(NOTICE_ID);
      return;
    }
    // Android starts a process to display the notice. One that cannot stay alive must leave it.
    const { isForeground, runsInBackground } = stores.device.getState();
    if (hasNotice && !isForeground && !runsInBackground) return;

    schedulePostponement();
    await notifier.scheduleNotice(
      { id: NOTICE_ID, title: t('appStopped.title'), body: t('appStopped.body'), isAudible: true },
      WARNING_DELAY_MS
    );
    hasNotice = true;
  });

  onFieldChange(stores.session, 'isSignedIn', scheduleTask.run);
  onFieldChange(stores.session, 'pushEnabled', scheduleTask.run);
  onFieldChange(stores.device, 'isForeground', scheduleTask.run);
  onFieldChange(stores.device, 'runsInBackground', scheduleTask.run);
  scheduleTask.run();
};
