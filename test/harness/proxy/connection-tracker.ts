import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Server, Socket } from 'node:net';

const CLIENT_SOCKET_CHANNEL = 'net.client.socket';

interface ConnectionTracker {
  /** Whether no connection is opening or closing, and each end has read all that was written. */
  isIdle: () => boolean;
  /** Destroys every accepted connection. */
  close: () => void;
}

const hasDelivered = (sender: Socket, receiver: Socket): boolean =>
  sender.readyState === 'open' && sender.bytesWritten === receiver.bytesRead;

/** Observes both ends of the connections that this process makes to its own `server` on `port`. */
export const trackConnections = (server: Server, port: number): ConnectionTracker => {
  const clientSockets = new Set<Socket>();
  const acceptedSockets = new Set<Socket>();

  const trackSocket = (sockets: Set<Socket>, socket: Socket): void => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  };

  const trackClientSocket = (message: unknown): void => {
    const { socket } = message as { socket: Socket };
    trackSocket(clientSockets, socket);
    socket.once('connect', () => {
      if (socket.remotePort !== port) clientSockets.delete(socket);
    });
  };

  const isConnectionIdle = (client: Socket): boolean => {
    const accepted = [...acceptedSockets].find(({ remotePort }) => remotePort === client.localPort);
    return !!accepted && hasDelivered(client, accepted) && hasDelivered(accepted, client);
  };

  subscribe(CLIENT_SOCKET_CHANNEL, trackClientSocket);
  server.on('connection', (socket) => trackSocket(acceptedSockets, socket));

  return {
    isIdle: () =>
      clientSockets.size === acceptedSockets.size && [...clientSockets].every(isConnectionIdle),
    close: () => {
      unsubscribe(CLIENT_SOCKET_CHANNEL, trackClientSocket);
      for (const socket of acceptedSockets) socket.destroy();
    },
  };
};
