import type { EventsById } from '../sos/store';
import { type AlarmHistoryState, hasSirenEnded } from './history-store';
import type { SosAlarm } from './store';

/** Returns the SOS events whose siren has not ended: oldest first, then those known only by push. */
export const getAlarmQueue = (eventsById: EventsById, history: AlarmHistoryState): SosAlarm[] => {
  const eventAlarms = [...eventsById.values()]
    .filter((event) => event.status === 'active' && !hasSirenEnded(history, event.id))
    .sort((first, second) => Date.parse(first.triggeredAt) - Date.parse(second.triggeredAt))
    .map(({ id, personName }): SosAlarm => ({ kind: 'sos', id, personName }));
  const pushAlarms = history.pushMessages
    .filter(({ sosId }) => !eventsById.has(sosId) && !hasSirenEnded(history, sosId))
    .map(({ sosId, personName }): SosAlarm => ({ kind: 'sos', id: sosId, personName }));
  return [...eventAlarms, ...pushAlarms];
};
