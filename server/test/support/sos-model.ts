import type { ErrorCode } from '../../src/errors.js';

type Outcome = ErrorCode | 'success';

export type Action =
  | { type: 'respond' | 'arrive' | 'withdraw' | 'resolve' | 'receipt' | 'signOut' }
  | { type: 'trigger' | 'cancel' | 'revoke' }
  | { type: 'position' | 'personLocation'; lat: number }
  | { type: 'flag'; flag: 'medicalNeeded' | 'policeNeeded'; value: boolean };

interface ModelEvent {
  status: 'active' | 'resolved' | 'cancelled';
  lat: number | null;
  medicalNeeded: boolean;
  policeNeeded: boolean;
  resolvedBySessionId: string | null;
  responders: { sessionId: string; state: 'responding' | 'arrived'; lat: number | null }[];
}

/** The product's rules for one community with one PIN, written without the server's code. */
export class SosModel {
  readonly events = new Map<string, ModelEvent>();
  readonly #sessionIds: string[];
  readonly #sessionErrors = new Map<string, ErrorCode>();

  constructor(sessionIds: string[]) {
    this.#sessionIds = sessionIds;
  }

  applyAction(action: Action, sosId: string, sessionId: string): Outcome {
    const isGuardAction = !['trigger', 'cancel', 'revoke', 'personLocation'].includes(action.type);
    const sessionError = this.#sessionErrors.get(sessionId);
    if (isGuardAction && sessionError) {
      return sessionError;
    }
    if (action.type === 'signOut') {
      return this.#endSessions([sessionId], 'invalid_token');
    }
    if (action.type === 'revoke') {
      return this.#endSessions(this.#sessionIds, 'pin_revoked');
    }
    if ('lat' in action && Math.abs(action.lat) > 90) {
      return 'validation_failed';
    }

    const event = this.events.get(sosId);
    if (!event) {
      return action.type === 'trigger' ? this.#createEvent(sosId) : 'not_found';
    }
    if (action.type === 'receipt' || (action.type === 'cancel' && event.status === 'cancelled')) {
      return 'success';
    }
    return event.status === 'active' ? changeActiveEvent(event, action, sessionId) : 'sos_closed';
  }

  #createEvent(sosId: string): Outcome {
    this.events.set(sosId, {
      status: 'active',
      lat: null,
      medicalNeeded: false,
      policeNeeded: false,
      resolvedBySessionId: null,
      responders: [],
    });
    return 'success';
  }

  #endSessions(sessionIds: string[], error: ErrorCode): Outcome {
    for (const sessionId of sessionIds) {
      this.#sessionErrors.set(sessionId, this.#sessionErrors.get(sessionId) ?? error);
    }
    for (const event of this.events.values()) {
      event.responders = event.responders.filter(
        ({ sessionId, state }) =>
          event.status !== 'active' || state === 'arrived' || !sessionIds.includes(sessionId)
      );
    }
    return 'success';
  }
}

function changeActiveEvent(event: ModelEvent, action: Action, sessionId: string): Outcome {
  const responder = event.responders.find((item) => item.sessionId === sessionId);
  switch (action.type) {
    case 'respond':
      if (!responder) {
        event.responders.push({ sessionId, state: 'responding', lat: null });
      }
      break;
    case 'arrive':
    case 'position':
      if (!responder) {
        return 'invalid_transition';
      }
      Object.assign(responder, 'lat' in action ? { lat: action.lat } : { state: 'arrived' });
      break;
    case 'withdraw':
      if (responder?.state === 'arrived') {
        return 'invalid_transition';
      }
      event.responders = event.responders.filter((item) => item !== responder);
      break;
    case 'flag':
      event[action.flag] = action.value;
      break;
    case 'personLocation':
      event.lat = action.lat;
      break;
    case 'resolve':
      event.status = 'resolved';
      event.resolvedBySessionId = sessionId;
      break;
    case 'cancel':
      event.status = 'cancelled';
      break;
  }
  return 'success';
}
