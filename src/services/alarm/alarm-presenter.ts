import type { SosEvent } from '@/api/types';
import { findResponder } from '@/lib/sos-rules';
import { pruneAlarmHistory } from '@/stores/alarm/history-store';
import { getAlarmQueue } from '@/stores/alarm/queue';
import type { CurrentAlarm, SosAlarm } from '@/stores/alarm/store';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { requestScreen } from '../navigation';
import { showClosureNotice } from '../notices';
import type { DisplayedEvents } from '../sos/displayed-events';
import { createTimer } from '../tasks/timer';

const INPUT_BLOCK_DURATION_MS = 700;

interface AlarmPresenter {
  /** Sounds the head of the queue. If the queue is empty, shows `fallback` instead. */
  showNextAlarm: (fallback: CurrentAlarm | null) => void;
}

/** Chooses the current alarm. A sounding SOS is never replaced, not even by an older one. */
export const startAlarmPresenter = (
  context: ServiceContext,
  displayedEvents: DisplayedEvents
): AlarmPresenter => {
  const { platform, stores } = context;
  const inputBlockTimer = createTimer(platform.scheduler);

  const getQueue = (): SosAlarm[] =>
    getAlarmQueue(stores.sos.getState().eventsById, stores.alarmHistory.getState());

  const unblockInput = (): void => stores.alarm.setState({ isInputBlocked: false });

  const showNextAlarm = (fallback: CurrentAlarm | null): void => {
    const queue = getQueue();
    const [head] = queue;
    if (!head) {
      stores.alarm.setState({ currentAlarm: fallback, queueLength: 0, isInputBlocked: false });
      return;
    }
    stores.alarm.setState(({ currentAlarm }) => ({
      currentAlarm: { ...head, status: 'sounding' },
      queueLength: queue.length,
      isInputBlocked: currentAlarm !== null,
      lastAlarmSosId: head.id,
    }));
    inputBlockTimer.schedule(unblockInput, INPUT_BLOCK_DURATION_MS);
  };

  const hasActiveResponse = (): boolean => {
    const { sessionId } = stores.session.getState();
    return displayedEvents
      .getEvents()
      .some((event) => event.status === 'active' && findResponder(event, sessionId));
  };

  /** Shows why the alarm of `event` ended, without replacing the detail of an active response. */
  const reportClosure = (event: SosEvent): void => {
    const isResponding = hasActiveResponse();
    if (!isResponding) requestScreen(stores, { screen: 'sos', sosId: event.id });
    if (isResponding || !stores.device.getState().isForeground) {
      showClosureNotice(context, event, { isAudible: false });
    }
  };

  const updateCurrentAlarm = (): void => {
    if (!stores.session.getState().isSignedIn) return;
    const { currentAlarm } = stores.alarm.getState();
    if (currentAlarm?.kind !== 'sos') {
      showNextAlarm(currentAlarm);
      return;
    }

    const queue = getQueue();
    if (queue.some(({ id }) => id === currentAlarm.id)) {
      stores.alarm.setState({ queueLength: queue.length });
      return;
    }

    const event = stores.sos.getState().eventsById.get(currentAlarm.id);
    const isClosed = event !== undefined && event.status !== 'active';
    showNextAlarm(isClosed || currentAlarm.status === 'sounding' ? null : currentAlarm);
    if (isClosed) reportClosure(event);
  };

  stores.sos.subscribe(({ eventsById }) => {
    updateCurrentAlarm();
    stores.alarmHistory.setState((state) => pruneAlarmHistory(state, eventsById));
  });
  onFieldChange(stores.alarmHistory, 'pushMessages', updateCurrentAlarm);
  updateCurrentAlarm();

  return { showNextAlarm };
};
