import type { ServerContext } from '../context.js';
import { findSessionByTokenHash, getSessionDetails } from '../sessions/queries.js';
import { hashToken } from '../sessions/tokens.js';
import { listActiveEvents } from '../sos/event-reads.js';
import { CLOSE_CODES, type GuardSocket } from './guard-socket.js';
import type { Subscriptions } from './subscriptions.js';

/** Subscribes `socket` to the community of `token` and sends its snapshot, or closes it. */
export async function authenticateSocket(
  { databases, activityTracker }: ServerContext,
  subscriptions: Subscriptions,
  socket: GuardSocket,
  token: string
): Promise<void> {
  if (!socket.isOpen()) {
    return;
  }
  const session = await findSessionByTokenHash(databases.guard, hashToken(token));
  if (!session) {
    socket.close(CLOSE_CODES.invalidToken);
    return;
  }
  if (!socket.isOpen()) {
    return;
  }

  // Subscribe first: each change, and the session's end, is then either read below or notified.
  const channel = subscriptions.addSocket(socket, session);
  const { endReason, onDutyCount } = await getSessionDetails(databases.guard, session.id);
  if (endReason) {
    socket.endSession(endReason);
    return;
  }
  const events = await listActiveEvents(databases.guard, session.communityId);
  const serverTime = new Date().toISOString();

  channel.onDutyCount = onDutyCount;
  activityTracker.recordActivity(session.id);
  socket.sendSnapshot({ type: 'snapshot', events, onDutyCount, serverTime });
}
