import type { EventEmitter } from 'node:events';

import type { RawData } from 'ws';

import type { ServerContext } from '../context.js';
import { parseJson } from '../lib/json.js';
import { CLOSE_CODES, type GuardSocket } from './guard-socket.js';
import { createHandshakeQueue } from './handshake.js';
import { clientMessageSchema } from './schemas.js';
import type { Subscriptions } from './subscriptions.js';

function closeUnauthenticatedSocket(socket: GuardSocket): void {
  socket.close(CLOSE_CODES.authTimeout);
}

function clearAuthTimer(socket: GuardSocket): void {
  clearTimeout(socket.authTimer);
  socket.authTimer = undefined;
}

/** The listeners receive their socket as `this`, so an open socket retains no closure. */
export function createConnectionHandler(
  context: ServerContext,
  subscriptions: Subscriptions,
  isListening: () => boolean
): (socket: GuardSocket) => void {
  const { timings, logger, activityTracker } = context;
  const enqueueHandshake = createHandshakeQueue(context, subscriptions);

  function handleFirstMessage(this: GuardSocket, data: RawData): void {
    clearAuthTimer(this);
    // With the default `binaryType`, ws delivers every message as one Buffer.
    const message = parseJson(clientMessageSchema, (data as Buffer).toString());
    if (!message) {
      this.close(CLOSE_CODES.invalidMessage);
      return;
    }
    enqueueHandshake({ socket: this, token: message.token });
  }

  function handlePong(this: GuardSocket): void {
    this.unansweredPingCount = 0;
    if (this.session) {
      activityTracker.recordActivity(this.session.id);
    }
  }

  function handleClose(this: GuardSocket): void {
    clearAuthTimer(this);
    subscriptions.removeSocket(this);
  }

  /** ws has already started to close the socket. */
  function handleError(error: Error): void {
    logger.debug({ err: error }, 'Socket protocol error');
  }

  return (socket) => {
    socket.on('error', handleError);
    if (!isListening()) {
      socket.close(CLOSE_CODES.tryAgainLater);
      return;
    }
    socket.authTimer = setTimeout(closeUnauthenticatedSocket, timings.socketAuthTimeoutMs, socket);
    // The types of ws declare `this` as WebSocket, also for a subclass.
    const emitter: EventEmitter = socket;
    emitter.once('message', handleFirstMessage).on('pong', handlePong).on('close', handleClose);
  };
}
