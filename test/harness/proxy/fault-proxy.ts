import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { SosEvent } from '@/api/types';

import { trackConnections } from './connection-tracker';
import type { ProxyContext } from './context';
import { createHttpRelay } from './http-relay';
import { createSocketRelay, type SocketRelay } from './socket-relay';

const HOST = '127.0.0.1';

export interface FaultProxy extends Pick<SocketRelay, 'getSocketCount' | 'links'> {
  url: string;
  /** Returns the number of requests other than GET that reached the server. */
  getWriteCount: () => number;
  /** Whether nothing is in transit, given that `events` is the server's current state. */
  isIdle: (events: SosEvent[]) => boolean;
  close: () => Promise<void>;
}

/** Relays one app process's HTTP and WebSocket traffic on loopback, with its network's faults. */
export const startFaultProxy = async (context: ProxyContext): Promise<FaultProxy> => {
  const httpRelay = createHttpRelay(context);
  const socketRelay = createSocketRelay(context);
  const server = createServer({ keepAliveTimeout: 0 }, httpRelay.handleRequest);
  server.on('upgrade', socketRelay.handleUpgrade);
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  const connections = trackConnections(server, port);

  return {
    url: `http://${HOST}:${port}`,
    links: socketRelay.links,
    getSocketCount: socketRelay.getSocketCount,
    getWriteCount: httpRelay.getWriteCount,
    isIdle: (events) => connections.isIdle() && httpRelay.isIdle() && socketRelay.isIdle(events),
    close: async () => {
      server.close();
      connections.close();
      await once(server, 'close');
    },
  };
};
