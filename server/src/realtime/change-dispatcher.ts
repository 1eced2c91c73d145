import type { Logger } from 'pino';

import type { Queryable } from '../db/database.js';
import { getEvent } from '../sos/event-reads.js';
import type { Change, ChangeHandler } from './change-listener.js';
import { CLOSE_CODES, encodeMessage } from './guard-socket.js';
import type { Subscriptions } from './subscriptions.js';

type SosChange = Extract<Change, { type: 'sos_changed' }>;

/** Turns each committed change into messages for this instance's sockets. */
export function createChangeDispatcher(
  subscriptions: Subscriptions,
  logger: Logger
): ChangeHandler {
  /** By SOS id. Any number of changes during a read cause one further read. */
  const runningReads = new Map<string, { isOutdated: boolean }>();

  async function broadcastEvent(
    { sosId, communityId }: SosChange,
    connection: Queryable
  ): Promise<void> {
    const runningRead = runningReads.get(sosId);
    if (runningRead) {
      runningRead.isOutdated = true;
      return;
    }

    const read = { isOutdated: true };
    runningReads.set(sosId, read);
    try {
      while (read.isOutdated) {
        read.isOutdated = false;
        const event = await getEvent(connection, sosId);
        subscriptions.broadcastMessage(event.communityId, { type: 'sos.updated', event });
      }
    } catch (error) {
      // Each client then gets the change from its next snapshot or poll.
      logger.error({ err: error }, 'Reading a changed SOS event failed');
      for (const socket of subscriptions.getSockets(communityId)) {
        socket.close(CLOSE_CODES.tryAgainLater);
      }
    } finally {
      runningReads.delete(sosId);
    }
  }

  return (change, connection) => {
    if (!subscriptions.channels.has(change.communityId)) {
      return;
    }
    if (change.type === 'sos_changed') {
      void broadcastEvent(change, connection);
      return;
    }
    for (const socket of subscriptions.getSessionSockets(change.communityId, change.sessionId)) {
      if (change.type === 'session_ended') {
        socket.endSession(change.reason);
      } else {
        socket.sendMessage(encodeMessage({ type: 'drill', drillId: change.drillId }));
      }
    }
  };
}
