// Android does not link expo-notifications, which depends on Firebase there.
import * as Notifications from 'expo-notifications';
import { z } from 'zod/v3';

import type { PushGateway, PushMessage } from '../../push-gateway';

const messageSchema = z.union([
  z.object({ sosId: z.string(), personName: z.string() }),
  z.object({ drillId: z.string() }),
]);

const parseMessage = ({ request }: Notifications.Notification): PushMessage | undefined =>
  messageSchema.safeParse(request.content.data).data;

const getAlarmId = (message: PushMessage): string =>
  'drillId' in message ? message.drillId : message.sosId;

export const dismissPushNotifications = async (alarmId: string): Promise<void> => {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const message = parseMessage(notification);
    if (message && getAlarmId(message) === alarmId) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
};

/** No notification handler is set, so in the foreground a push is reported and not displayed. */
export const pushGateway: PushGateway = {
  register: async () => z.string().parse((await Notifications.getDevicePushTokenAsync()).data),
  unregister: () => Notifications.unregisterForNotificationsAsync(),
  onMessage: (handler) => {
    const handleNotification = (notification: Notifications.Notification): void => {
      const message = parseMessage(notification);
      if (message) handler(message);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener(handleNotification),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handleNotification(notification)
      ),
    ];

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      Notifications.clearLastNotificationResponse();
      handleNotification(launchResponse.notification);
    }

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
