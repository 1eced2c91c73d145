import type { Responder, SosEvent } from '@/api/types';
import { findResponder } from '@/lib/sos-rules';

import type { QueuedAction } from './store';

export type GuardIdentity = Pick<Responder, 'sessionId' | 'label'>;

const applyAction = (event: SosEvent, action: QueuedAction, guard: GuardIdentity): SosEvent => {
  if (action.sosId !== event.id || event.status !== 'active') return event;
  const { createdAt } = action;
  const ownResponder = findResponder(event, guard.sessionId);

  switch (action.type) {
    case 'respond': {
      if (ownResponder) return event;
      const responder: Responder = {
        ...guard,
        state: 'responding',
        lat: null,
        lng: null,
        startedAt: createdAt,
        updatedAt: createdAt,
        arrivedAt: null,
      };
      return { ...event, responders: [...event.responders, responder] };
    }
    case 'arrive': {
      if (ownResponder?.state !== 'responding') return event;
      const arrived: Responder = { ...ownResponder, state: 'arrived', arrivedAt: createdAt };
      const responders = event.responders.map((item) => (item === ownResponder ? arrived : item));
      return { ...event, responders };
    }
    case 'withdraw':
      if (ownResponder?.state !== 'responding') return event;
      return { ...event, responders: event.responders.filter((item) => item !== ownResponder) };
    case 'setFlag':
      return { ...event, [action.flag]: action.value };
    case 'resolve':
      return {
        ...event,
        status: 'resolved',
        resolvedAt: createdAt,
        resolvedBySessionId: guard.sessionId,
        resolvedByLabel: guard.label,
        resolveNote: action.note,
      };
  }
};

/** Returns `event` as it will be once `actions` are confirmed, or `event` itself if none applies. */
export const applyQueuedActions = (
  event: SosEvent,
  actions: QueuedAction[],
  guard: GuardIdentity
): SosEvent => actions.reduce((result, action) => applyAction(result, action, guard), event);

/** Whether `event` already shows the result of `action`, as after a lost response. */
export const isActionApplied = (
  event: SosEvent,
  action: QueuedAction,
  sessionId: string
): boolean => {
  const ownResponder = findResponder(event, sessionId);
  switch (action.type) {
    case 'respond':
      return ownResponder !== undefined;
    case 'arrive':
      return ownResponder?.state === 'arrived';
    case 'withdraw':
      return ownResponder === undefined;
    case 'setFlag':
      return event[action.flag] === action.value;
    case 'resolve':
      return event.resolvedBySessionId === sessionId;
  }
};
