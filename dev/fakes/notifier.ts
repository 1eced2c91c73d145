import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/platform/clock';
import type { AlarmNotification, Notice, NotificationEvent, Notifier } from '@/platform/notifier';

export interface FakeNotifier extends Notifier {
  displayedAlarms: Map<string, AlarmNotification>;
  displayedNotices: Map<string, Notice>;
  /** `dueTime` is monotonic. */
  scheduledNotices: Map<string, { notice: Notice; dueTime: number }>;
  alarmLog: AlarmNotification[];
  noticeLog: Notice[];
  emitEvent: (event: NotificationEvent) => void;
}

export const createFakeNotifier = (clock: Clock): FakeNotifier => {
  const events = createEmitter<NotificationEvent>();
  const notifier: FakeNotifier = {
    displayedAlarms: new Map(),
    displayedNotices: new Map(),
    scheduledNotices: new Map(),
    alarmLog: [],
    noticeLog: [],
    emitEvent: events.emit,
    onEvent: events.subscribe,
    showAlarm: async (notification) => {
      notifier.displayedAlarms.set(notification.alarmId, notification);
      notifier.alarmLog.push(notification);
    },
    cancelAlarm: async (alarmId) => {
      notifier.displayedAlarms.delete(alarmId);
    },
    showNotice: async (notice) => {
      notifier.displayedNotices.set(notice.id, notice);
      notifier.noticeLog.push(notice);
    },
    scheduleNotice: async (notice, delayMs) => {
      notifier.displayedNotices.delete(notice.id);
      notifier.scheduledNotices.set(notice.id, {
        notice,
        dueTime: clock.getMonotonicTime() + delayMs,
      });
    },
    cancelNotice: async (noticeId) => {
      notifier.displayedNotices.delete(noticeId);
      notifier.scheduledNotices.delete(noticeId);
    },
    cancelAll: async () => {
      notifier.displayedAlarms.clear();
      notifier.displayedNotices.clear();
      notifier.scheduledNotices.clear();
    },
  };
  return notifier;
};
