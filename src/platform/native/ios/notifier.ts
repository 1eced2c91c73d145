import notifee, {
  IOSNotificationSetting,
  type Notification,
  type NotificationIOS,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type { Notifier } from '../../notifier';
import { createNoticeMethods } from '../notices';
import { registerNotificationHandlers, SILENCE_ACTION_ID } from '../notification-events';
import type { AdapterContext } from '../os-adapters';
import { dismissPushNotifications } from './push-gateway';

const ALARM_CATEGORY_ID = 'alarm';

/** A notification sound is limited to 30 s, so a 3-minute alarm takes five more notifications. */
const REPEAT_DELAYS_MS = [30_000, 60_000, 90_000, 120_000, 150_000];

const getAlarmNotificationId = (alarmId: string, delayMs: number): string =>
  `alarm-${delayMs}-${alarmId}`;

const getSoundOptions = (sound: string, { ios }: NotificationSettings): NotificationIOS =>
  ios.criticalAlert === IOSNotificationSetting.ENABLED
    ? { sound, interruptionLevel: 'critical', critical: true, criticalVolume: 1 }
    : { sound, interruptionLevel: 'timeSensitive' };

const showAlarm: Notifier['showAlarm'] = async ({ alarmId, title, body, durationMs }) => {
  const settings = await notifee.getNotificationSettings();
  const buildNotification = (delayMs: number): Notification => ({
    id: getAlarmNotificationId(alarmId, delayMs),
    title,
    body,
    data: { alarmId },
    ios: {
      ...getSoundOptions('siren.wav', settings),
      categoryId: ALARM_CATEGORY_ID,
      threadId: alarmId,
      // A banner would cover the Alarm screen. The sound remains, since the media volume may be 0.
      foregroundPresentationOptions: { banner: false, list: true, sound: true },
    },
  });

  await notifee.displayNotification(buildNotification(0));
  for (const delayMs of REPEAT_DELAYS_MS.filter((delayMs) => delayMs < durationMs)) {
    await notifee.createTriggerNotification(buildNotification(delayMs), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + delayMs,
    });
  }
};

const cancelAlarm: Notifier['cancelAlarm'] = async (alarmId) => {
  const ids = [0, ...REPEAT_DELAYS_MS].map((delayMs) => getAlarmNotificationId(alarmId, delayMs));
  await Promise.all([notifee.cancelAllNotifications(ids), dismissPushNotifications(alarmId)]);
};

export const createNotifier = ({ logger, t }: AdapterContext): Notifier => {
  notifee
    .setNotificationCategories([
      { id: ALARM_CATEGORY_ID, actions: [{ id: SILENCE_ACTION_ID, title: t('alarm.silence') }] },
    ])
    .catch((error: unknown) => logger.warn('setNotificationCategories failed', error));

  return {
    ...createNoticeMethods({
      getContent: ({ title, body, isAudible }, settings) => ({
        title,
        body,
        ios: isAudible ? getSoundOptions('warning.wav', settings) : {},
      }),
    }),
    showAlarm,
    cancelAlarm,
    onEvent: registerNotificationHandlers(logger),
  };
};
