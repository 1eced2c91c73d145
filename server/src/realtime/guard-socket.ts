import { WebSocket } from 'ws';

import type { SessionIdentity } from '../sessions/queries.js';
import type { SessionEndReason } from '../sessions/schemas.js';
import type { ServerMessage } from './schemas.js';

/** A client signs out on `invalidToken` and `pinRevoked`, and reconnects on any other code. */
export const CLOSE_CODES = {
  goingAway: 1001,
  tryAgainLater: 1013,
  invalidMessage: 4400,
  invalidToken: 4401,
  pinRevoked: 4403,
  authTimeout: 4408,
} as const;

/** Unsent bytes, beyond the snapshot, at which a socket counts as too slow. */
const MAX_BACKLOG_BYTES = 1024 * 1024;
const TEXT_FRAME = { binary: false };

type Snapshot = Extract<ServerMessage, { type: 'snapshot' }>;

/** A message with its serialized form, which all of its recipients share. */
export interface EncodedMessage {
  message: ServerMessage;
  payload: Buffer;
}

export function encodeMessage(message: ServerMessage): EncodedMessage {
  return { message, payload: Buffer.from(JSON.stringify(message)) };
}

function isMessageSuperseded(message: ServerMessage, snapshot: Snapshot): boolean {
  if (message.type !== 'sos.updated') {
    return message.type === 'heartbeat';
  }
  const { id, version } = message.event;
  return snapshot.events.some((event) => event.id === id && event.version >= version);
}

/** One phone's connection. Its state is kept in fields, so that all sockets share listeners. */
export class GuardSocket extends WebSocket {
  /** Set once the socket is authenticated. */
  session: SessionIdentity | undefined;
  authTimer: NodeJS.Timeout | undefined;
  unansweredPingCount = 0;

  /** Messages that wait for the snapshot. Undefined once it is sent. */
  #deferredMessages: EncodedMessage[] | undefined = [];
  #maxBufferedBytes = MAX_BACKLOG_BYTES;

  sendSnapshot(snapshot: Snapshot): void {
    const deferredMessages = this.#deferredMessages ?? [];
    const encodedSnapshot = encodeMessage(snapshot);
    this.#deferredMessages = undefined;
    this.#maxBufferedBytes += encodedSnapshot.payload.length;

    this.sendMessage(encodedSnapshot);
    for (const deferred of deferredMessages) {
      if (!isMessageSuperseded(deferred.message, snapshot)) {
        this.sendMessage(deferred);
      }
    }
  }

  /** Terminates a slow socket instead of skipping a message: it reconnects to a new snapshot. */
  sendMessage(encoded: EncodedMessage): void {
    if (this.#deferredMessages) {
      this.#deferredMessages.push(encoded);
    } else if (this.bufferedAmount > this.#maxBufferedBytes) {
      this.terminate();
    } else {
      this.send(encoded.payload, TEXT_FRAME);
    }
  }

  endSession(reason: SessionEndReason): void {
    this.send(encodeMessage({ type: 'session.ended', reason }).payload, TEXT_FRAME);
    this.close(reason === 'pin_revoked' ? CLOSE_CODES.pinRevoked : CLOSE_CODES.invalidToken);
  }

  isOpen(): boolean {
    return this.readyState === WebSocket.OPEN;
  }
}
