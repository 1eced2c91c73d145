import { scheduleDrill } from '@/api/sessions';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';
import { createTimer } from '../tasks/timer';

/** The server's 10 s delay, plus the time to detect a dead socket and poll. */
const DRILL_TIMEOUT_MS = 30_000;
const MISSED_NOTICE_ID = 'drill-missed';

export interface DrillService {
  /** Asks the server for a drill. The drill store reports the result. */
  requestDrill: () => Promise<void>;
  /** Handles a drill from the socket, a poll or a push. Repeats of `drillId` are ignored. */
  handleDrill: (drillId: string) => void;
}

export const createDrillService = (
  context: ServiceContext,
  soundDrill: (drillId: string) => void
): DrillService => {
  const { client, platform, stores, t } = context;
  const timer = createTimer(platform.scheduler);

  /** While true, a drill makes no sound, even if the siren of that SOS has ended. */
  let hasSosAlarmedSinceRequest = false;
  onFieldChange(stores.alarm, 'currentAlarm', (alarm) => {
    if (alarm?.kind === 'sos') hasSosAlarmedSinceRequest = true;
  });

  const isPending = (): boolean => stores.drill.getState().status === 'pending';

  const handleTimeout = (): void => {
    if (!isPending()) return;
    stores.drill.setState({ status: 'missed' });
    showNotice(context, {
      id: MISSED_NOTICE_ID,
      title: t('drill.missedTitle'),
      body: t('drill.missedBody'),
      isAudible: true,
    });
  };

  return {
    requestDrill: async () => {
      if (isPending()) return;
      hasSosAlarmedSinceRequest = false;
      timer.cancel();
      cancelNotice(context, MISSED_NOTICE_ID);
      stores.drill.setState({ status: 'pending' });
      try {
        await scheduleDrill(client);
        timer.schedule(handleTimeout, DRILL_TIMEOUT_MS);
      } catch {
        if (isPending()) stores.drill.setState({ status: 'notStarted' });
      }
    },
    handleDrill: (drillId) => {
      const { receivedDrillIds } = stores.alarmHistory.getState();
      if (receivedDrillIds.includes(drillId) || !stores.session.getState().isSignedIn) return;
      stores.alarmHistory.setState({ receivedDrillIds: [...receivedDrillIds, drillId] });
      stores.drill.setState({ status: 'arrived' });
      cancelNotice(context, MISSED_NOTICE_ID);
      if (!hasSosAlarmedSinceRequest) soundDrill(drillId);
    },
  };
};
