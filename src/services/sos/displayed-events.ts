import type { SosEvent } from '@/api/types';
import type { Unsubscribe } from '@/lib/emitter';
import { applyQueuedActions } from '@/stores/action-queue/apply-actions';
import type { QueuedAction } from '@/stores/action-queue/store';

import type { ServiceContext } from '../context';

/** The server's events with the queued actions applied on top. */
export interface DisplayedEvents {
  /** Returns the same object until that event or the queue changes. */
  getEvent: (sosId: string) => SosEvent | undefined;
  getEvents: () => SosEvent[];
  subscribe: (listener: () => void) => Unsubscribe;
}

export const createDisplayedEvents = ({ stores, t }: ServiceContext): DisplayedEvents => {
  const cache = new WeakMap<SosEvent, { actions: QueuedAction[]; result: SosEvent }>();

  const applyQueue = (event: SosEvent): SosEvent => {
    const { actions } = stores.actionQueue.getState();
    const cached = cache.get(event);
    if (cached?.actions === actions) return cached.result;

    const result = applyQueuedActions(event, actions, {
      sessionId: stores.session.getState().sessionId,
      label: stores.preferences.getState().deviceLabel ?? t('defaultGuardLabel'),
    });
    cache.set(event, { actions, result });
    return result;
  };

  return {
    getEvent: (sosId) => {
      const event = stores.sos.getState().eventsById.get(sosId);
      return event && applyQueue(event);
    },
    getEvents: () => [...stores.sos.getState().eventsById.values()].map(applyQueue),
    subscribe: (listener) => {
      const unsubscribeFromEvents = stores.sos.subscribe(listener);
      const unsubscribeFromQueue = stores.actionQueue.subscribe(listener);
      return () => {
        unsubscribeFromEvents();
        unsubscribeFromQueue();
      };
    },
  };
};
