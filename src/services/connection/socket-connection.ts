import { type CloseSocket, openSocket } from '@/api/socket';
import type { ServerMessage, SessionEndReason } from '@/api/types';
import { getBackoffDelayMs } from '@/lib/backoff';
import type { Platform } from '@/platform/platform';

import type { AppConfig } from '../context';
import { createTimer } from '../tasks/timer';

interface SocketContext {
  config: Pick<AppConfig, 'apiUrl'>;
  platform: Pick<Platform, 'scheduler'>;
}

interface SocketListeners {
  onMessage: (message: ServerMessage) => void;
  onClose: (endReason: SessionEndReason | null) => void;
}

interface SocketConnection {
  /** Replaces the current socket, and reconnects without limit until `disconnect`. */
  connect: (token: string) => void;
  disconnect: () => void;
}

export const createSocketConnection = (
  { config, platform: { scheduler } }: SocketContext,
  listeners: SocketListeners
): SocketConnection => {
  const reconnectTimer = createTimer(scheduler);
  let closeSocket: CloseSocket | undefined;
  let retryCount = 0;

  const disconnectSocket = (): void => {
    reconnectTimer.cancel();
    closeSocket?.();
    closeSocket = undefined;
  };

  const connectSocket = (token: string): void => {
    disconnectSocket();
    closeSocket = openSocket({
      apiUrl: config.apiUrl,
      token,
      scheduler,
      onMessage: (message) => {
        retryCount = 0;
        listeners.onMessage(message);
      },
      onClose: (endReason) => {
        reconnectTimer.schedule(() => connectSocket(token), getBackoffDelayMs(retryCount));
        retryCount += 1;
        listeners.onClose(endReason);
      },
    });
  };

  return { connect: connectSocket, disconnect: disconnectSocket };
};
