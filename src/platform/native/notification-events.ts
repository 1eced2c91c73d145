import notifee, { type Event, type EventDetail, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createEmitter } from '@/lib/emitter';

import type { Logger } from '../logger';
import type { NotificationEvent, Notifier } from '../notifier';

export const SILENCE_ACTION_ID = 'silence';

const parsePress = ({ notification, pressAction }: EventDetail): NotificationEvent | null => {
  const { alarmId, sosId } = notification?.data ?? {};
  if (pressAction?.id === SILENCE_ACTION_ID && typeof alarmId === 'string') {
    return { type: 'silenceAlarm', alarmId };
  }
  return typeof sosId === 'string' ? { type: 'openSos', sosId } : null;
};

/** Registers notifee's handlers, and buffers their events until the first listener subscribes. */
export const registerNotificationHandlers = (logger: Logger): Notifier['onEvent'] => {
  const events = createEmitter<NotificationEvent>();
  const bufferedEvents: NotificationEvent[] = [];
  const stopBuffering = events.subscribe((event) => bufferedEvents.push(event));

  const handlePress = (detail: EventDetail | null): void => {
    const event = detail && parsePress(detail);
    if (event) events.emit(event);
  };

  const handleEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) handlePress(detail);
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS replays the press that launched the app. Android drops it if JavaScript is not yet running.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(handlePress)
      .catch((error: unknown) => logger.warn('getInitialNotification failed', error));
  }

  return (listener) => {
    stopBuffering();
    for (const event of bufferedEvents.splice(0)) listener(event);
    return events.subscribe(listener);
  };
};
