import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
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

/**
 * Node emits `upgrade` instead of `request` for every protocol, including the h2c that Java's
 * HttpClient offers by default. This returns the connection to `server` without the Upgrade header.
 */
function declineUpgrade(
  server: Server,
  request: IncomingMessage,
  stream: Duplex,
  head: Buffer
): void {
  const { method = '', url = '', httpVersion, headersDistinct } = request;
  const headerLines = Object.entries(headersDistinct)
    .filter(([name]) => name !== 'upgrade')
    .flatMap(([name, values = []]) => values.map((value) => `${name}: ${value}\r\n`));
  const headerSection = `${method} ${url} HTTP/${httpVersion}\r\n${headerLines.join('')}\r\n`;
  stream.unshift(Buffer.concat([Buffer.from(headerSection, 'latin1'), head]));
  server.emit('connection', stream);
}

export async function startHttpServer(
  { config, timings }: ServerContext,
  handleRequest: RequestListener,
  handleWebSocketUpgrade: UpgradeHandler
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
  server.on('upgrade', (request, stream, head) => {
    if (request.headers.upgrade?.toLowerCase() === 'websocket') {
      handleWebSocketUpgrade(request, stream, head);
    } else {
      declineUpgrade(server, request, stream, head);
    }
  });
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
