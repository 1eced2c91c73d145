import type { SosEvent } from '@/api/types';
import { getUnattendedTime } from '@/lib/sos-rules';
import type { CancelTimeout } from '@/platform/scheduler';
import { hasSirenEnded } from '@/stores/alarm/history-store';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';
import type { DisplayedEvents } from '../sos/displayed-events';
import { createTimer, getDelayUntilNext } from '../tasks/timer';

const REMINDER_INTERVAL_MS = 2 * 60_000;
const MAX_REMINDER_COUNT = 5;

const getNoticeId = (sosId: string): string => `reminder-${sosId}`;

/** After this phone's siren has ended, reminds the guard of each SOS that nobody responds to. */
export const startUnattendedReminders = (
  context: ServiceContext,
  displayedEvents: DisplayedEvents
): void => {
  const { platform, serverClock, stores, t } = context;
  const responderExpiryTimer = createTimer(platform.scheduler);
  const reminderTimeouts = new Map<string, CancelTimeout>();

  const getReminderCount = (sosId: string): number =>
    stores.warnings.getState().reminderCounts.find((entry) => entry.sosId === sosId)?.count ?? 0;

  const setReminderCount = (sosId: string, count: number): void =>
    stores.warnings.setState(({ reminderCounts }) => {
      const otherCounts = reminderCounts.filter((entry) => entry.sosId !== sosId);
      return { reminderCounts: count === 0 ? otherCounts : [...otherCounts, { sosId, count }] };
    });

  const scheduleReminder = (event: SosEvent): void => {
    const cancelTimeout = platform.scheduler.setTimeout(
      () => showReminder(event),
      REMINDER_INTERVAL_MS
    );
    reminderTimeouts.set(event.id, cancelTimeout);
  };

  const showReminder = (event: SosEvent): void => {
    const count = getReminderCount(event.id);
    if (count >= MAX_REMINDER_COUNT) return;
    setReminderCount(event.id, count + 1);
    showNotice(context, {
      id: getNoticeId(event.id),
      title: t('reminder.title', { personName: event.personName }),
      body: t('reminder.body'),
      isAudible: true,
      sosId: event.id,
    });
    scheduleReminder(event);
  };

  const stopReminders = (sosId: string): void => {
    reminderTimeouts.get(sosId)?.();
    reminderTimeouts.delete(sosId);
    if (getReminderCount(sosId) === 0) return;
    setReminderCount(sosId, 0);
    cancelNotice(context, getNoticeId(sosId));
  };

  const updateReminders = (): void => {
    const { sessionId } = stores.session.getState();
    const history = stores.alarmHistory.getState();
    const now = serverClock.getTime();
    const eventsWithEndedSiren = displayedEvents
      .getEvents()
      .filter(({ id, status }) => status === 'active' && hasSirenEnded(history, id))
      .map((event) => ({ event, unattendedTime: getUnattendedTime(event, sessionId) }));

    const obsoleteSosIds = new Set(reminderTimeouts.keys());
    for (const { event, unattendedTime } of eventsWithEndedSiren) {
      if (unattendedTime > now) continue;
      obsoleteSosIds.delete(event.id);
      if (!reminderTimeouts.has(event.id)) scheduleReminder(event);
    }
    obsoleteSosIds.forEach(stopReminders);

    const unattendedTimes = eventsWithEndedSiren.map(({ unattendedTime }) => unattendedTime);
    responderExpiryTimer.schedule(updateReminders, getDelayUntilNext(unattendedTimes, now));
  };

  displayedEvents.subscribe(updateReminders);
  serverClock.onSync(updateReminders);
  onFieldChange(stores.alarm, 'currentAlarm', updateReminders);
  updateReminders();
};
