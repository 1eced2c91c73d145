import notifee, {
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';

import type { Notice, Notifier } from '../notifier';
import { createSerialQueue } from './serial-queue';

interface NoticeFormat {
  getContent: (notice: Notice, settings: NotificationSettings) => Notification;
  getTriggerOptions?: (settings: NotificationSettings) => Pick<TimestampTrigger, 'alarmManager'>;
}

type NoticeMethods = Pick<Notifier, 'showNotice' | 'scheduleNotice' | 'cancelNotice' | 'cancelAll'>;

/** The calls are serialized, so that a cancellation runs after the call that it cancels. */
export const createNoticeMethods = (format: NoticeFormat): NoticeMethods => {
  const enqueueOperation = createSerialQueue();

  const buildNotification = (notice: Notice, settings: NotificationSettings): Notification => ({
    id: notice.id,
    data: notice.sosId === undefined ? {} : { sosId: notice.sosId },
    ...format.getContent(notice, settings),
  });

  return {
    showNotice: (notice) =>
      enqueueOperation(async () => {
        const settings = await notifee.getNotificationSettings();
        await notifee.displayNotification(buildNotification(notice, settings));
      }),
    scheduleNotice: (notice, delayMs) =>
      enqueueOperation(async () => {
        const settings = await notifee.getNotificationSettings();
        // This replaces the previous trigger. Cancelling it first would be a race: on Android,
        // notifee deletes its stored notification asynchronously, possibly after the new insert.
        await notifee.createTriggerNotification(buildNotification(notice, settings), {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.now() + delayMs,
          ...format.getTriggerOptions?.(settings),
        });
        await notifee.cancelDisplayedNotification(notice.id);
      }),
    cancelNotice: (noticeId) => enqueueOperation(() => notifee.cancelNotification(noticeId)),
    // Android exempts the notification of a running foreground service from this call.
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
  };
};
