import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import { ConfigError } from '../config.js';
import type { ServerContext } from '../context.js';

/** Longer than the 60 s after which common proxies close an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Every phone reconnects at once after a restart. */
const LISTEN_BACKLOG = 4096;
const DRAIN_POLL_INTERVAL_MS = 20;

export type UpgradeHandler = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

interface HttpServer {
  port: number;
  stop: () => Promise<void>;
}

export async function startHttpServer(
  { config, timings }: ServerContext,
  handleRequest: RequestListener,
  handleUpgrade: UpgradeHandler
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
  server.on('upgrade', handleUpgrade);
  server.listen({ host: config.host, port: config.port, backlog: LISTEN_BACKLOG });
  await once(server, 'listening').catch((error: unknown) => {
    throw new ConfigError(`Cannot listen (${String(error)}): free the port, or set PORT or HOST.`);
  });

  async function drainConnections(): Promise<void> {
    // `close` keeps a connection open after the request that it was serving has finished.
    const pollTimer = setInterval(() => {
      server.closeIdleConnections();
    }, DRAIN_POLL_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => {
      server.closeAllConnections();
    }, timings.drainTimeoutMs);
    await once(server.close(), 'close');
    clearInterval(pollTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop: drainConnections };
}
