import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';
import { createTimer } from '../tasks/timer';

const WARNING_DELAY_MS = 60_000;
const NOTICE_ID = 'offline';

/** Warns once for each outage that lasts 60 s, and clears the warning on recovery. */
export const startOfflineWarning = (context: ServiceContext): void => {
  const { platform, stores, t } = context;
  const timer = createTimer(platform.scheduler);
  let wasDisconnected = false;

  const showWarning = (): void =>
    showNotice(context, {
      id: NOTICE_ID,
      title: t('offline.title'),
      body: t('offline.body'),
      isAudible: true,
    });

  const updateWarning = (): void => {
    const isDisconnected =
      stores.session.getState().isSignedIn && stores.connection.getState().status !== 'online';
    if (isDisconnected === wasDisconnected) return;
    wasDisconnected = isDisconnected;

    if (isDisconnected) {
      timer.schedule(showWarning, WARNING_DELAY_MS);
    } else {
      timer.cancel();
      cancelNotice(context, NOTICE_ID);
    }
  };

  onFieldChange(stores.session, 'isSignedIn', updateWarning);
  onFieldChange(stores.connection, 'status', updateWarning);
  updateWarning();
};
