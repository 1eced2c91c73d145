import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';
import { createTimer } from '../tasks/timer';

const WARNING_DELAY_MS = 3 * 60_000;
const POSTPONE_INTERVAL_MS = 60_000;
const NOTICE_ID = 'app-stopped';

/** A watchdog: the system shows the scheduled notice only if this process stops postponing it. */
export const startAppStoppedWarning = ({ platform, stores, t }: ServiceContext): void => {
  const { notifier } = platform;
  const postponeTimer = createTimer(platform.scheduler);

  const scheduleTask = createRetryingTask(platform, 'scheduleAppStoppedWarning', async () => {
    const { isSignedIn, pushEnabled } = stores.session.getState();
    if (!isSignedIn || pushEnabled) {
      postponeTimer.cancel();
      await notifier.cancelNotice(NOTICE_ID);
      return;
    }
    postponeTimer.schedule(scheduleTask.run, POSTPONE_INTERVAL_MS);
    await notifier.scheduleNotice(
      { id: NOTICE_ID, title: t('appStopped.title'), body: t('appStopped.body'), isAudible: true },
      WARNING_DELAY_MS
    );
  });

  onFieldChange(stores.session, 'isSignedIn', scheduleTask.run);
  onFieldChange(stores.session, 'pushEnabled', scheduleTask.run);
  scheduleTask.run();
};
