import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Server, Socket } from 'node:net';

const CLIENT_SOCKET_CHANNEL = 'net.client.socket';

interface ConnectionTracker {
  /** Whether no connection is opening or closing, and each end has read all that was written. */
  isIdle: () => boolean;
  /** Destroys every accepted connection. */
  close: () => void;
}

/** The remote port of each client socket of this process, or undefined while it connects. */
const remotePorts = new Map<Socket, number | undefined>();
let trackerCount = 0;

const trackClientSocket = (message: unknown): void => {
  const { socket } = message as { socket: Socket };
  remotePorts.set(socket, undefined);
  socket.once('connect', () => remotePorts.set(socket, socket.remotePort));
  socket.once('close', () => remotePorts.delete(socket));
};

const getClientSockets = (port: number): Socket[] =>
  [...remotePorts.keys()].filter((socket) => (remotePorts.get(socket) ?? port) === port);

const hasDelivered = (sender: Socket, receiver: Socket): boolean =>
  sender.readyState === 'open' && sender.bytesWritten === receiver.bytesRead;

/** Observes both ends of the connections that this process makes to its own `server` on `port`. */
export const trackConnections = (server: Server, port: number): ConnectionTracker => {
  const acceptedSockets = new Set<Socket>();
  server.on('connection', (socket) => {
    acceptedSockets.add(socket);
    socket.once('close', () => acceptedSockets.delete(socket));
  });
  if (trackerCount === 0) subscribe(CLIENT_SOCKET_CHANNEL, trackClientSocket);
  trackerCount += 1;

  const isConnectionIdle = (client: Socket): boolean => {
    const accepted = [...acceptedSockets].find(({ remotePort }) => remotePort === client.localPort);
    return !!accepted && hasDelivered(client, accepted) && hasDelivered(accepted, client);
  };

  return {
    isIdle: () => {
      const clientSockets = getClientSockets(port);
      return clientSockets.length === acceptedSockets.size && clientSockets.every(isConnectionIdle);
    },
    close: () => {
      trackerCount -= 1;
      if (trackerCount === 0) unsubscribe(CLIENT_SOCKET_CHANNEL, trackClientSocket);
      for (const socket of acceptedSockets) socket.destroy();
    },
  };
};
