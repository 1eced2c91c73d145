import { hasProblemCode } from '@/api/errors';
import { sendReceipt } from '@/api/sos';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createServerTask } from '../tasks/server-task';

/** Sends a receipt for each SOS that has sounded on this phone. */
export const startReceiptSync = (context: ServiceContext): void => {
  const { stores } = context;

  const sendTask = createServerTask(context, 'sendReceipts', async (client) => {
    for (const sosId of stores.alarmHistory.getState().pendingReceiptSosIds) {
      try {
        await sendReceipt(client, sosId);
      } catch (error) {
        if (!hasProblemCode(error, 'not_found')) throw error;
      }
      stores.alarmHistory.setState(({ pendingReceiptSosIds }) => ({
        pendingReceiptSosIds: pendingReceiptSosIds.filter((id) => id !== sosId),
      }));
    }
  });

  onFieldChange(stores.alarm, 'currentAlarm', (alarm) => {
    if (alarm?.kind !== 'sos' || alarm.status !== 'sounding') return;
    stores.alarmHistory.setState(({ pendingReceiptSosIds }) => ({
      pendingReceiptSosIds: [...new Set([...pendingReceiptSosIds, alarm.id])],
    }));
    sendTask.run();
  });
};
