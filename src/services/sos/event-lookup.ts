import type { ApiClient } from '@/api/client';
import { hasProblemCode } from '@/api/errors';
import { getSosEvent } from '@/api/sos';
import type { SosEvent } from '@/api/types';
import { onFieldChange } from '@/stores/on-field-change';
import { mergeEvents, removeEvents } from '@/stores/sos/transitions';

import type { ServiceContext } from '../context';
import { createServerTask } from '../tasks/server-task';

export interface EventLookup {
  /** Merges a complete list of active events, and fetches the cached active events it lacks. */
  applyActiveEvents: (events: SosEvent[]) => void;
  /** Fetches an event into the store, or removes it on a 404. Rejects on any other failure. */
  fetchEvent: (sosId: string) => Promise<void>;
}

/** Fetches by id the events of push messages, and those that left the active list. */
export const startEventLookup = (context: ServiceContext): EventLookup => {
  const { stores } = context;
  let unlistedSosIds = new Set<string>();

  const fetchEvent = async (client: ApiClient, sosId: string): Promise<void> => {
    try {
      const event = await getSosEvent(client, sosId);
      stores.sos.setState((state) => mergeEvents(state, [event]));
    } catch (error) {
      if (!hasProblemCode(error, 'not_found')) throw error;
      stores.sos.setState((state) => removeEvents(state, [sosId]));
      stores.alarmHistory.setState(({ pushMessages }) => ({
        pushMessages: pushMessages.filter((message) => message.sosId !== sosId),
      }));
    }
    unlistedSosIds.delete(sosId);
  };

  const lookupTask = createServerTask(context, 'fetchEvents', async (client) => {
    const pushedSosIds = stores.alarmHistory.getState().pushMessages.map(({ sosId }) => sosId);
    const sosIds = [...pushedSosIds, ...unlistedSosIds];
    await Promise.all(sosIds.map((sosId) => fetchEvent(client, sosId)));
  });
  onFieldChange(stores.alarmHistory, 'pushMessages', lookupTask.run);

  const applyActiveEvents = (events: SosEvent[]): void => {
    stores.sos.setState((state) => mergeEvents(state, events));
    // The list may be older than the store, so absence from it does not prove closure.
    const listedSosIds = new Set(events.map(({ id }) => id));
    unlistedSosIds = new Set(
      [...stores.sos.getState().eventsById.values()]
        .filter(({ id, status }) => status === 'active' && !listedSosIds.has(id))
        .map(({ id }) => id)
    );
    lookupTask.run();
  };

  return { applyActiveEvents, fetchEvent: (sosId) => fetchEvent(context.client, sosId) };
};
