import type { Gauge } from 'prom-client';

import type { SessionIdentity } from '../sessions/queries.js';
import { encodeMessage, type GuardSocket } from './guard-socket.js';
import type { ServerMessage } from './schemas.js';

interface CommunityChannel {
  sockets: Set<GuardSocket>;
  /** The last count that was read. A heartbeat repeats it when counting fails. */
  onDutyCount: number;
}

/** The authenticated sockets of this instance, by community id. */
export class Subscriptions {
  readonly #channels = new Map<string, CommunityChannel>();
  readonly #socketGauge: Gauge;

  constructor(socketGauge: Gauge) {
    this.#socketGauge = socketGauge;
  }

  /** Has an entry only for a community with at least one socket. */
  get channels(): ReadonlyMap<string, CommunityChannel> {
    return this.#channels;
  }

  addSocket(socket: GuardSocket, session: SessionIdentity): void {
    const { communityId } = session;
    const channel = this.#channels.get(communityId) ?? { sockets: new Set(), onDutyCount: 0 };
    socket.session = session;
    channel.sockets.add(socket);
    this.#channels.set(communityId, channel);
    this.#socketGauge.inc();
  }

  removeSocket(socket: GuardSocket): void {
    if (!socket.session) {
      return;
    }
    const { communityId } = socket.session;
    const sockets = this.#channels.get(communityId)?.sockets;
    sockets?.delete(socket);
    if (sockets?.size === 0) {
      this.#channels.delete(communityId);
    }
    this.#socketGauge.dec();
  }

  updateOnDutyCounts(countsByCommunityId: Map<string, number>): void {
    for (const [communityId, count] of countsByCommunityId) {
      const channel = this.#channels.get(communityId);
      if (channel) {
        channel.onDutyCount = count;
      }
    }
  }

  getSockets(communityId: string): Iterable<GuardSocket> {
    return this.#channels.get(communityId)?.sockets ?? [];
  }

  getSessionSockets(communityId: string, sessionId: string): GuardSocket[] {
    return [...this.getSockets(communityId)].filter((socket) => socket.session?.id === sessionId);
  }

  broadcastMessage(communityId: string, message: ServerMessage): void {
    const encoded = encodeMessage(message);
    for (const socket of this.getSockets(communityId)) {
      socket.sendMessage(encoded);
    }
  }
}
