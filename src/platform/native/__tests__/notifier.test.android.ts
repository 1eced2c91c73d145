import './install-native-mocks';

import { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';

import { CHANNEL_IDS } from '../android/channels';
import { createNotifier } from '../android/notifier';
import {
  ALARM,
  createAdapterContext,
  getDisplayedNotification,
  nativeNotifee,
  NOTICE,
  setNotificationSettings,
} from './native-mocks';

describe('showAlarm', () => {
  it('posts a looping full-screen alarm in the background', async () => {
    await createNotifier(createAdapterContext()).showAlarm(ALARM);

    expect(getDisplayedNotification()).toMatchObject({
      android: {
        channelId: CHANNEL_IDS.alarm,
        category: 'alarm',
        smallIcon: 'notification_icon',
        fullScreenAction: { launchActivity: 'default' },
        pressAction: { launchActivity: 'default' },
        loopSound: true,
        ongoing: true,
        autoCancel: false,
        timeoutAfter: 180_000,
      },
    });
  });

  it('posts no heads-up notification in the foreground', async () => {
    await createNotifier(createAdapterContext({ isForeground: true })).showAlarm(ALARM);

    expect(getDisplayedNotification()).toHaveProperty(
      'android.channelId',
      CHANNEL_IDS.foregroundAlarm
    );
    expect(getDisplayedNotification()).not.toHaveProperty('android.fullScreenAction');
  });

  it('has a Silence action that launches no activity', async () => {
    await createNotifier(createAdapterContext()).showAlarm(ALARM);

    expect(getDisplayedNotification()).toHaveProperty('android.actions', [
      { title: 'Silence', pressAction: { id: 'silence' } },
    ]);
  });

  it('escapes HTML in the title and the body', async () => {
    await createNotifier(createAdapterContext()).showAlarm({
      ...ALARM,
      title: '<b>Zoë',
      body: 'A&B',
    });

    expect(getDisplayedNotification()).toMatchObject({
      title: '&lt;b&gt;Zoë',
      body: 'A&amp;B',
      android: { style: { text: 'A&amp;B' } },
    });
  });
});

it('cancels the notification that showAlarm posted', async () => {
  const notifier = createNotifier(createAdapterContext());
  await notifier.showAlarm(ALARM);

  await notifier.cancelAlarm(ALARM.alarmId);

  expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall).toContainEqual([
    getDisplayedNotification()?.id,
  ]);
});

it.each([
  [true, CHANNEL_IDS.warning],
  [false, CHANNEL_IDS.update],
])('posts a notice with isAudible=%s on channel %s', async (isAudible, expectedChannelId) => {
  await createNotifier(createAdapterContext()).showNotice({ ...NOTICE, isAudible });

  expect(getDisplayedNotification()).toHaveProperty('android.channelId', expectedChannelId);
});

it.each([
  ['exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['only inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])(
  'schedules a notice that fires in Doze when %s alarms are permitted',
  async (_name, alarm, expectedType) => {
    setNotificationSettings({ alarm });

    await createNotifier(createAdapterContext()).scheduleNotice(NOTICE, 180_000);

    const trigger = nativeNotifee.createTriggerNotification.mock.lastCall?.[1];
    expect(trigger).toHaveProperty('alarmManager.type', expectedType);
  }
);

it('reports the tap that launched the app', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({
    notification: { data: { sosId: 'sos-1' } },
    pressAction: { id: 'default' },
  });

  const event = await new Promise((resolve) =>
    createNotifier(createAdapterContext()).onEvent(resolve)
  );

  expect(event).toEqual({ type: 'openSos', sosId: 'sos-1' });
});
