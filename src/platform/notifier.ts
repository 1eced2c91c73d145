import type { Unsubscribe } from '@/lib/emitter';

export interface AlarmNotification {
  /** The SOS id or the drill id. */
  alarmId: string;
  title: string;
  body: string;
  durationMs: number;
}

/** A notification other than an alarm. */
export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Whether it plays the warning sound, on a silenced phone too. */
  isAudible: boolean;
  /** The event that a tap opens. */
  sosId?: string;
}

export type NotificationEvent =
  { type: 'silenceAlarm'; alarmId: string } | { type: 'openSos'; sosId: string };

/** Local notifications. Every `title` and `body` is plain text. */
export interface Notifier {
  /** A tap only opens the app: the Alarm screen follows the alarm store. */
  showAlarm: (notification: AlarmNotification) => Promise<void>;
  /** Removes the displayed, scheduled and remote notifications of `alarmId`. Idempotent. */
  cancelAlarm: (alarmId: string) => Promise<void>;
  showNotice: (notice: Notice) => Promise<void>;
  /**
   * Has the operating system show `notice` after `delayMs`, even if the process has ended. It
   * replaces a scheduled notice, and removes a displayed one, with the same id.
   */
  scheduleNotice: (notice: Notice, delayMs: number) => Promise<void>;
  /** Removes the notice, whether displayed or scheduled. Idempotent. */
  cancelNotice: (noticeId: string) => Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAll: () => Promise<void>;
  /** Reports taps and actions from the foreground, the background and a cold start. */
  onEvent: (listener: (event: NotificationEvent) => void) => Unsubscribe;
}
