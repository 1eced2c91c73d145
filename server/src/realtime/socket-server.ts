import { once } from 'node:events';

import { WebSocketServer } from 'ws';

import type { ServerContext } from '../context.js';
import type { UpgradeHandler } from '../http/http-server.js';
import { startPeriodicTask } from '../lib/periodic-task.js';
import { createChangeDispatcher } from './change-dispatcher.js';
import { startChangeListener } from './change-listener.js';
import { createConnectionHandler } from './connection-handler.js';
import { CLOSE_CODES, GuardSocket } from './guard-socket.js';
import { sendHeartbeats } from './heartbeat.js';
import { Subscriptions } from './subscriptions.js';

/** A client's only message is `auth`, which takes about 70 bytes. */
const MAX_MESSAGE_BYTES = 1024;

interface SocketServer {
  handleUpgrade: UpgradeHandler;
  /** Whether this instance currently receives PostgreSQL's notifications. */
  isListening: () => boolean;
  stop: () => Promise<void>;
}

/** Keeps a socket open only while this instance can deliver every change to it. */
export async function startSocketServer(context: ServerContext): Promise<SocketServer> {
  const { timings, logger, metrics } = context;
  const subscriptions = new Subscriptions(metrics.openSockets);
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_MESSAGE_BYTES,
    WebSocket: GuardSocket,
  });

  function closeSockets(code: number): void {
    for (const socket of server.clients) {
      socket.close(code);
    }
  }

  async function drainSockets(): Promise<void> {
    const deadlineTimer = setTimeout(() => {
      for (const socket of server.clients) {
        socket.terminate();
      }
    }, timings.drainTimeoutMs);
    server.close();
    closeSockets(CLOSE_CODES.goingAway);
    await once(server, 'close');
    clearTimeout(deadlineTimer);
  }

  const listener = await startChangeListener(context, {
    onChange: createChangeDispatcher(subscriptions, logger),
    onDisconnect: () => {
      closeSockets(CLOSE_CODES.tryAgainLater);
    },
  });
  const isListening = (): boolean => listener.getConnection() !== undefined;
  const handleConnection = createConnectionHandler(context, subscriptions, isListening);

  const heartbeatTask = startPeriodicTask({
    name: 'send heartbeats',
    intervalMs: timings.heartbeatIntervalMs,
    logger,
    run: async () => {
      const connection = listener.getConnection();
      if (connection) {
        await sendHeartbeats(subscriptions, connection);
      }
    },
  });

  return {
    handleUpgrade: (request, stream, head) => {
      server.handleUpgrade(request, stream, head, handleConnection);
    },
    isListening,
    stop: async () => {
      await Promise.all([drainSockets(), heartbeatTask.stop(), listener.stop()]);
    },
  };
}
