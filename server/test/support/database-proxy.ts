import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy in front of PostgreSQL that simulates outages without touching the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'refuse' | 'hang' = 'forward';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (mode === 'refuse') {
      client.destroy();
    } else if (mode === 'forward') {
      const port = Number(target.port || 5432);
      const upstream = trackSocket(connect({ host: target.hostname, port, noDelay: true }));
      client.on('close', () => upstream.destroy()).pipe(upstream);
      upstream.on('close', () => client.destroy()).pipe(client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    databaseUrl: proxyUrl.href,
    /** Closes current and new connections, as a stopped server does. */
    refuseConnections: () => {
      mode = 'refuse';
      destroySockets();
    },
    /** Stops all data without closing, as a network partition does. Current ones never recover. */
    hangConnections: () => {
      mode = 'hang';
      sockets.forEach((socket) => socket.unpipe());
    },
    forwardNewConnections: () => {
      mode = 'forward';
    },
    stop: () => {
      server.close();
      destroySockets();
    },
  };
}
