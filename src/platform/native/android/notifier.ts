import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';

import type { Notifier } from '../../notifier';
import { createNoticeMethods } from '../notices';
import { registerNotificationHandlers, SILENCE_ACTION_ID } from '../notification-events';
import type { AdapterContext } from '../os-adapters';
import { CHANNEL_IDS } from './channels';

const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

const getAlarmNotificationId = (alarmId: string): string => `alarm-${alarmId}`;

/** notifee parses every text as HTML. */
const escapeHtml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const buildContent = (
  { title, body }: { title: string; body: string },
  options: NotificationAndroid
): Notification => ({
  title: escapeHtml(title),
  body: escapeHtml(body),
  android: {
    smallIcon: 'notification_icon',
    pressAction: OPEN_APP_ACTION,
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    ...options,
  },
});

/**
 * Both types fire in Doze and after the process has ended. The battery optimization exemption
 * permits the exact one. Without that permission, notifee would drop an exact trigger silently.
 */
const getAlarmType = ({ android }: NotificationSettings): AlarmType =>
  android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

export const createNotifier = ({ appLifecycle, logger, t }: AdapterContext): Notifier => ({
  ...createNoticeMethods({
    getContent: (notice) =>
      buildContent(notice, {
        channelId: notice.isAudible ? CHANNEL_IDS.warning : CHANNEL_IDS.update,
      }),
    getTriggerOptions: (settings) => ({ alarmManager: { type: getAlarmType(settings) } }),
  }),
  showAlarm: async (alarm) => {
    // In the foreground, a heads-up notification would cover the top of the Alarm screen.
    const presentation: NotificationAndroid = appLifecycle.isForeground()
      ? { channelId: CHANNEL_IDS.foregroundAlarm }
      : { channelId: CHANNEL_IDS.alarm, fullScreenAction: OPEN_APP_ACTION };
    await notifee.displayNotification({
      id: getAlarmNotificationId(alarm.alarmId),
      data: { alarmId: alarm.alarmId },
      ...buildContent(alarm, {
        ...presentation,
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
        actions: [{ title: t('alarm.silence'), pressAction: { id: SILENCE_ACTION_ID } }],
        loopSound: true,
        ongoing: true,
        autoCancel: false,
        timeoutAfter: alarm.durationMs,
      }),
    });
  },
  cancelAlarm: (alarmId) => notifee.cancelDisplayedNotification(getAlarmNotificationId(alarmId)),
  onEvent: registerNotificationHandlers(logger),
});
