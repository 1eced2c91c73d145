import { AndroidImportance } from '@notifee/react-native';
import type { TFunction } from 'i18next';

import { DUTY_CHANNEL_ID, GuardAlarm } from '../../../../modules/guard-alarm';

/** Android fixes a channel's sound and importance at creation, so a change needs a new id. */
export const CHANNEL_IDS = {
  alarm: 'sos_alarm_v1',
  foregroundAlarm: 'sos_alarm_foreground_v1',
  warning: 'warning_v1',
  update: 'update_v1',
  duty: DUTY_CHANNEL_ID,
};

/** notifee must not create these: silent mode mutes the stream that its channels use. */
export const createChannels = (t: TFunction<'notifications'>): void => {
  const createChannel = (
    key: keyof typeof CHANNEL_IDS,
    importance: AndroidImportance,
    soundName: 'siren' | 'warning' | null
  ): void =>
    GuardAlarm.createChannel(CHANNEL_IDS[key], t(`channels.${key}`), importance, soundName);

  createChannel('alarm', AndroidImportance.HIGH, 'siren');
  createChannel('foregroundAlarm', AndroidImportance.DEFAULT, 'siren');
  createChannel('warning', AndroidImportance.HIGH, 'warning');
  createChannel('update', AndroidImportance.DEFAULT, null);
  createChannel('duty', AndroidImportance.LOW, null);
};
