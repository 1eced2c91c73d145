import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Queryable } from '../db/database.js';
import { countOnDutyByCommunity } from '../sessions/on-duty-queries.js';
import type { GuardSocket } from './guard-socket.js';
import type { Subscriptions } from './subscriptions.js';

const MAX_UNANSWERED_PINGS = 2;

function pingSocket(socket: GuardSocket): void {
  if (socket.unansweredPingCount >= MAX_UNANSWERED_PINGS) {
    socket.terminate();
  } else {
    socket.unansweredPingCount += 1;
    socket.ping();
  }
}

async function broadcastHeartbeats(subscriptions: Subscriptions): Promise<void> {
  for (const [communityId, { sockets, onDutyCount }] of [...subscriptions.channels]) {
    const serverTime = new Date().toISOString();
    subscriptions.broadcastMessage(communityId, { type: 'heartbeat', onDutyCount, serverTime });
    sockets.forEach(pingSocket);
    // An SOS must not wait until every socket of the instance has been written to.
    await yieldToEventLoop();
  }
}

/** Sends the heartbeats even if counting fails, since phones reconnect when they miss one. */
export async function sendHeartbeats(
  subscriptions: Subscriptions,
  database: Queryable
): Promise<void> {
  try {
    const communityIds = [...subscriptions.channels.keys()];
    subscriptions.updateOnDutyCounts(await countOnDutyByCommunity(database, communityIds));
  } finally {
    await broadcastHeartbeats(subscriptions);
  }
}
