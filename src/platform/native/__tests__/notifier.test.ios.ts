import './install-native-mocks';

import { IOSNotificationSetting } from '@notifee/react-native';
import {
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  type Notification,
} from 'expo-notifications';

import { createNotifier } from '../ios/notifier';
import {
  ALARM,
  createAdapterContext,
  getDisplayedNotification,
  nativeNotifee,
  NOTICE,
  setNotificationSettings,
} from './native-mocks';

jest.useFakeTimers({ now: 0 });

const getTriggerCalls = () => nativeNotifee.createTriggerNotification.mock.calls;

beforeEach(() => {
  jest.mocked(getPresentedNotificationsAsync).mockResolvedValue([]);
});

describe('showAlarm', () => {
  it('posts a critical alert at full volume where that is granted', async () => {
    await createNotifier(createAdapterContext()).showAlarm(ALARM);

    expect(getDisplayedNotification()).toMatchObject({
      ios: { sound: 'siren.wav', critical: true, criticalVolume: 1, interruptionLevel: 'critical' },
    });
  });

  it.each([IOSNotificationSetting.DISABLED, IOSNotificationSetting.NOT_SUPPORTED])(
    'posts a time-sensitive notification when criticalAlert=%i',
    async (criticalAlert) => {
      setNotificationSettings({ criticalAlert });

      await createNotifier(createAdapterContext()).showAlarm(ALARM);

      expect(getDisplayedNotification()).toMatchObject({
        ios: { sound: 'siren.wav', interruptionLevel: 'timeSensitive' },
      });
      expect(getDisplayedNotification()).not.toHaveProperty('ios.critical');
    }
  );

  it.each([
    [180_000, [30_000, 60_000, 90_000, 120_000, 150_000]],
    [60_000, [30_000]],
  ])('repeats every 30 s within durationMs=%i', async (durationMs, expectedTimestamps) => {
    await createNotifier(createAdapterContext()).showAlarm({ ...ALARM, durationMs });

    expect(getTriggerCalls().map(([, { timestamp }]) => timestamp)).toEqual(expectedTimestamps);
  });

  it('sounds without a banner in the foreground', async () => {
    await createNotifier(createAdapterContext()).showAlarm(ALARM);

    expect(getDisplayedNotification()).toMatchObject({
      ios: { foregroundPresentationOptions: { banner: false, list: true, sound: true } },
    });
  });

  it('uses a category with a Silence action', async () => {
    await createNotifier(createAdapterContext()).showAlarm(ALARM);

    expect(getDisplayedNotification()).toHaveProperty('ios.categoryId', 'alarm');
    expect(nativeNotifee.setNotificationCategories.mock.lastCall).toMatchObject([
      [{ id: 'alarm', actions: [{ id: 'silence', title: 'Silence' }] }],
    ]);
  });
});

describe('cancelAlarm', () => {
  it('cancels the displayed notification and every repeat', async () => {
    const notifier = createNotifier(createAdapterContext());
    await notifier.showAlarm(ALARM);
    const ids = [getDisplayedNotification()?.id, ...getTriggerCalls().map(([{ id }]) => id)];

    await notifier.cancelAlarm(ALARM.alarmId);

    expect(new Set(ids).size).toBe(6);
    expect(nativeNotifee.cancelAllNotificationsWithIds).toHaveBeenCalledWith(ids);
  });

  it('dismisses the push notifications of that alarm only', async () => {
    const pushNotifications = ['sos-1', 'sos-2'].map((sosId) => ({
      request: { identifier: `push-${sosId}`, content: { data: { sosId, personName: 'Ana' } } },
    }));
    jest
      .mocked(getPresentedNotificationsAsync)
      .mockResolvedValue(pushNotifications as unknown as Notification[]);

    await createNotifier(createAdapterContext()).cancelAlarm('sos-1');

    expect(jest.mocked(dismissNotificationAsync).mock.calls).toEqual([['push-sos-1']]);
  });

  it('cancels the local notifications when listing the push notifications fails', async () => {
    jest.mocked(getPresentedNotificationsAsync).mockRejectedValue(new Error('List failed'));

    await expect(createNotifier(createAdapterContext()).cancelAlarm('sos-1')).rejects.toThrow();

    expect(nativeNotifee.cancelAllNotificationsWithIds).toHaveBeenCalled();
  });
});

describe('showNotice', () => {
  it('plays an audible notice as a critical alert', async () => {
    await createNotifier(createAdapterContext()).showNotice(NOTICE);

    expect(getDisplayedNotification()).toMatchObject({
      ios: { sound: 'warning.wav', critical: true },
    });
  });

  it('sets no sound on an inaudible notice', async () => {
    await createNotifier(createAdapterContext()).showNotice({ ...NOTICE, isAudible: false });

    expect(getDisplayedNotification()).not.toHaveProperty('ios.sound');
  });
});
