import type { ServerContext } from '../context.js';
import { countOnDutyByCommunity } from '../sessions/on-duty-queries.js';
import {
  findSessionsByTokenHashes,
  getEndReasons,
  type SessionIdentity,
} from '../sessions/queries.js';
import { hashToken } from '../sessions/tokens.js';
import { listActiveEventsOfCommunities } from '../sos/event-reads.js';
import { CLOSE_CODES, type GuardSocket } from './guard-socket.js';
import type { Subscriptions } from './subscriptions.js';

const MAX_BATCH_SIZE = 100;

interface Handshake {
  socket: GuardSocket;
  token: string;
}

interface Subscriber {
  socket: GuardSocket;
  session: SessionIdentity;
}

async function subscribeSockets(
  { databases }: ServerContext,
  subscriptions: Subscriptions,
  handshakes: Handshake[]
): Promise<Subscriber[]> {
  const tokenHashes = handshakes.map(({ token }) => hashToken(token));
  const sessions = await findSessionsByTokenHashes(databases.handshake, tokenHashes);

  const subscribers: Subscriber[] = [];
  for (const [index, { socket }] of handshakes.entries()) {
    const session = sessions[index];
    if (!session) {
      socket.close(CLOSE_CODES.invalidToken);
    } else if (socket.isOpen()) {
      subscriptions.addSocket(socket, session);
      subscribers.push({ socket, session });
    }
  }
  return subscribers;
}

async function sendSnapshots(
  { databases, activityTracker }: ServerContext,
  subscriptions: Subscriptions,
  subscribers: Subscriber[]
): Promise<void> {
  const sessionIds = subscribers.map(({ session }) => session.id);
  const communityIds = subscribers.map(({ session }) => session.communityId);
  const counts = await countOnDutyByCommunity(databases.handshake, communityIds, sessionIds);
  const events = await listActiveEventsOfCommunities(databases.handshake, communityIds);
  const endReasons = await getEndReasons(databases.handshake, sessionIds);
  const serverTime = new Date().toISOString();

  subscriptions.updateOnDutyCounts(counts);
  for (const { socket, session } of subscribers) {
    const endReason = endReasons.get(session.id);
    if (endReason) {
      socket.endSession(endReason);
    } else {
      activityTracker.recordActivity(session.id);
      socket.sendSnapshot({
        type: 'snapshot',
        events: events.filter((event) => event.communityId === session.communityId),
        onDutyCount: counts.get(session.communityId) ?? 0,
        serverTime,
      });
    }
  }
}

/**
 * Returns a function that enqueues a socket, which then gets its snapshot or is closed.
 *
 * After a restart every phone polls until its socket reconnects, so handshakes must not slow down
 * under that load. They have their own connection, and run in batches that grow with the queue.
 */
export function createHandshakeQueue(
  context: ServerContext,
  subscriptions: Subscriptions
): (handshake: Handshake) => void {
  const queue: Handshake[] = [];
  let isProcessing = false;

  async function processQueue(): Promise<void> {
    isProcessing = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        // In this order, each change and each session's end is either read or notified.
        const subscribers = await subscribeSockets(context, subscriptions, batch);
        await sendSnapshots(context, subscriptions, subscribers);
      } catch (error) {
        context.logger.warn({ err: error }, 'Socket authentication failed');
        // The waiting sockets close too, or each batch would add another timeout.
        for (const { socket } of [...batch, ...queue.splice(0)]) {
          socket.close(CLOSE_CODES.tryAgainLater);
        }
      }
    }
    isProcessing = false;
  }

  return (handshake) => {
    queue.push(handshake);
    if (!isProcessing) {
      void processQueue();
    }
  };
}
