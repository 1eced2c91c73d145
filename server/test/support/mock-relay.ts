import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';

interface RelayNotification {
  notif_id: string;
  tokens: string[];
  collapse_id: string;
  expiration: number;
  message: string;
  data: { body: Record<string, string> };
}

type RelayHandler = (notifications: RelayNotification[], response: ServerResponse) => void;

/** Answers 200, with a log entry for each device id in `errorsByToken`. */
export function createResultHandler(errorsByToken: Record<string, string> = {}): RelayHandler {
  return (notifications, response) => {
    const logs = notifications.flatMap(({ notif_id, tokens: [token = ''] }) => {
      const error = errorsByToken[token];
      return error ? { notif_id, type: 'failed-push', platform: 'ios', token: '****', error } : [];
    });
    response.end(JSON.stringify({ counts: notifications.length, logs, success: 'ok' }));
  };
}

/** A stand-in for gorush's `POST /api/push`. */
export async function startMockRelay() {
  const batches: RelayNotification[][] = [];
  let handler: RelayHandler | undefined = createResultHandler();

  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      response.writeHead(404).end();
      return;
    }
    void readJson(request).then((body) => {
      const { notifications } = body as { notifications: RelayNotification[] };
      batches.push(notifications);
      handler?.(notifications, response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    config: { url: `http://127.0.0.1:${port}`, topic: 'com.example.watchpost' },
    batches,
    getNotifications: () => batches.flat(),
    getTokens: () => batches.flat().flatMap((notification) => notification.tokens),
    setHandler: (newHandler: RelayHandler) => {
      handler = newHandler;
    },
    stallRequests: () => {
      handler = undefined;
    },
    stop: () => {
      server.close().closeAllConnections();
    },
  };
}
