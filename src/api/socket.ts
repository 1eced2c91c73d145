import { z } from 'zod/v3';

import { parseJson } from '@/lib/json';
import type { Scheduler } from '@/platform/scheduler';

import { serverMessageSchema } from './response-schemas';
import type { ClientMessage, ServerMessage, SessionEndReason } from './types';

/** The timeout from the start of the connection attempt to the server's first message. */
const HANDSHAKE_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 10 s. React Native exposes neither ping nor pong. */
const HEARTBEAT_TIMEOUT_MS = 15_000;

const END_REASON_BY_CLOSE_CODE: Partial<Record<number, SessionEndReason>> = {
  4401: 'expired',
  4403: 'revoked',
};

const knownMessageTypes = new Set<string>(
  serverMessageSchema.options.map((option) => option.shape.type.value)
);

/** A message type that a newer server has added. */
const unknownMessageSchema = z.object({
  type: z.string().refine((type) => !knownMessageTypes.has(type)),
});

interface SocketOptions {
  apiUrl: string;
  token: string;
  scheduler: Scheduler;
  onMessage: (message: ServerMessage) => void;
  /** Called once, unless the caller closed the socket. `endReason` is null for a network error. */
  onClose: (endReason: SessionEndReason | null) => void;
}

export type CloseSocket = () => void;

/** Makes one connection attempt, and closes the socket on a timeout or an invalid message. */
export const openSocket = (options: SocketOptions): CloseSocket => {
  const { apiUrl, token, scheduler, onMessage, onClose } = options;
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
  let isClosed = false;

  const closeSocket = (): void => {
    isClosed = true;
    cancelTimeout();
    socket.close();
  };

  const reportClose = (endReason: SessionEndReason | null = null): void => {
    if (isClosed) return;
    closeSocket();
    onClose(endReason);
  };

  let cancelTimeout = scheduler.setTimeout(() => reportClose(), HANDSHAKE_TIMEOUT_MS);

  socket.onopen = (): void => {
    // React Native ignores close() before the socket is open.
    if (isClosed) socket.close();
    else socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientMessage));
  };

  socket.onmessage = ({ data }: MessageEvent<unknown>): void => {
    if (isClosed) return;
    cancelTimeout();
    cancelTimeout = scheduler.setTimeout(() => reportClose(), HEARTBEAT_TIMEOUT_MS);

    const payload = parseJson(String(data));
    const message = serverMessageSchema.safeParse(payload);
    if (message.success) onMessage(message.data);
    else if (!unknownMessageSchema.safeParse(payload).success) reportClose();
  };

  socket.onerror = (): void => reportClose();
  socket.onclose = ({ code }): void => reportClose(END_REASON_BY_CLOSE_CODE[code]);

  return closeSocket;
};
