import './install-native-mocks';

import notifee, { type Event, EventType } from '@notifee/react-native';

import { createOsAdapters } from '../os-adapters';
import {
  ALARM,
  BUILD_CONFIG,
  createAdapterContext,
  getDisplayedNotification,
  nativeNotifee,
  NOTICE,
} from './native-mocks';

jest.useFakeTimers({ now: 0 });

const eventSources = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};
const cancelNotification = jest.spyOn(notifee, 'cancelNotification');
const cancelDisplayedNotification = jest.spyOn(notifee, 'cancelDisplayedNotification');

const createNotifier = () => createOsAdapters(createAdapterContext(), BUILD_CONFIG).notifier;

it('rejects showAlarm when the notification cannot be posted', async () => {
  nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('Post failed'));

  await expect(createNotifier().showAlarm(ALARM)).rejects.toThrow('Post failed');
});

describe('notices', () => {
  it('schedules a notice delayMs from now', async () => {
    await createNotifier().scheduleNotice(NOTICE, 180_000);

    expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: NOTICE.id },
      { timestamp: 180_000 },
    ]);
  });

  it('removes only the displayed notice when it reschedules', async () => {
    await createNotifier().scheduleNotice(NOTICE, 180_000);

    expect(cancelDisplayedNotification).toHaveBeenCalledWith(NOTICE.id);
    expect(cancelNotification).not.toHaveBeenCalled();
  });

  it('cancels a notice only after a pending post of it', async () => {
    const notifier = createNotifier();
    const calls: string[] = [];
    nativeNotifee.displayNotification.mockImplementationOnce(async () => {
      calls.push('display');
    });
    cancelNotification.mockImplementationOnce(async () => {
      calls.push('cancel');
    });

    await Promise.all([notifier.showNotice(NOTICE), notifier.cancelNotice(NOTICE.id)]);

    expect(calls).toEqual(['display', 'cancel']);
  });

  it('cancels all notifications after an earlier call has failed', async () => {
    const notifier = createNotifier();
    nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('Post failed'));
    await expect(notifier.showNotice(NOTICE)).rejects.toThrow('Post failed');

    await notifier.cancelAll();

    expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe.each(['foreground', 'background'] as const)('%s events', (source) => {
  const listener = jest.fn();

  const emitEvent = async (type: EventType, actionId: string) => {
    const event: Event = {
      type,
      detail: { notification: getDisplayedNotification(), pressAction: { id: actionId } },
    };
    await eventSources[source].mock.lastCall?.[0](event);
  };

  it('reports the Silence action', async () => {
    const notifier = createNotifier();
    notifier.onEvent(listener);
    await notifier.showAlarm(ALARM);

    await emitEvent(EventType.ACTION_PRESS, 'silence');

    expect(listener.mock.calls).toEqual([[{ type: 'silenceAlarm', alarmId: 'sos-1' }]]);
  });

  it('reports nothing for a tap on an alarm', async () => {
    const notifier = createNotifier();
    notifier.onEvent(listener);
    await notifier.showAlarm(ALARM);

    await emitEvent(EventType.PRESS, 'default');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing for a dismissed notice', async () => {
    const notifier = createNotifier();
    notifier.onEvent(listener);
    await notifier.showNotice({ ...NOTICE, sosId: 'sos-1' });

    await emitEvent(EventType.DISMISSED, 'default');

    expect(listener).not.toHaveBeenCalled();
  });

  it('buffers a tap on a notice until a listener subscribes', async () => {
    const notifier = createNotifier();
    await notifier.showNotice({ ...NOTICE, sosId: 'sos-1' });
    await emitEvent(EventType.PRESS, 'default');

    notifier.onEvent(listener);

    expect(listener.mock.calls).toEqual([[{ type: 'openSos', sosId: 'sos-1' }]]);
  });
});
