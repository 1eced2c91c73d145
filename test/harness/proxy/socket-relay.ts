import { type IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import type { SosEvent } from '@/api/types';

import type { ProxyContext } from './context';
import { createSocketLink, type SocketLink } from './socket-link';

export interface SocketRelay {
  handleUpgrade: (request: IncomingMessage, socket: Socket, head: Buffer) => void;
  /** The phone's open WebSockets. */
  links: ReadonlySet<SocketLink>;
  /** Returns the number of connections that requested an upgrade and are still open. */
  getSocketCount: () => number;
  /** Whether no upgrade waits for the server, and every link has the versions of `events`. */
  isIdle: (events: SosEvent[]) => boolean;
}

export const createSocketRelay = (context: ProxyContext): SocketRelay => {
  const { clientAddress, clock, network, serverUrl } = context;
  const socketServer = new WebSocketServer({ noServer: true });
  const links = new Set<SocketLink>();
  const connections = new Set<Socket>();
  const serverSockets = new Set<WebSocket>();

  const forwardUpgrade: SocketRelay['handleUpgrade'] = (request, socket, head) => {
    const serverSocket = new WebSocket(`${serverUrl}${request.url ?? ''}`, {
      headers: { 'x-forwarded-for': clientAddress },
    });
    serverSockets.add(serverSocket);
    serverSocket.on('error', () => socket.destroy());
    serverSocket.on('close', () => serverSockets.delete(serverSocket));
    socket.on('close', () => serverSocket.terminate());
    serverSocket.on('open', () =>
      socketServer.handleUpgrade(request, socket, head, (phoneSocket) => {
        const link = createSocketLink(context, phoneSocket, serverSocket);
        links.add(link);
        socket.on('close', () => links.delete(link));
      })
    );
  };

  const handleUpgrade: SocketRelay['handleUpgrade'] = (request, socket, head) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.on('end', () => socket.end());

    const fault = network.handleRequest({
      route: [request.method, request.url].join(' '),
      body: undefined,
      time: clock.getMonotonicTime(),
    });
    switch (fault?.type) {
      case undefined:
        forwardUpgrade(request, socket, head);
        break;
      case 'refuse':
      case 'loseResponse':
      case 'delayRequest':
        socket.destroy();
        break;
      case 'stall':
      case 'delayResponse':
        break;
      case 'respond': {
        const response = new ServerResponse(request);
        response.assignSocket(socket);
        response.writeHead(fault.status, fault.headers).end(fault.body);
      }
    }
  };

  return {
    handleUpgrade,
    links,
    getSocketCount: () => connections.size,
    isIdle: (events) =>
      [...serverSockets].every(({ readyState }) => readyState === WebSocket.OPEN) &&
      [...links].every((link) => link.isIdle(events)),
  };
};
