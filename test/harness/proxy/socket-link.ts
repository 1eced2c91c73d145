import { WebSocket } from 'ws';

import type { ServerMessage, SosEvent } from '@/api/types';
import { createTimer } from '@/services/tasks/timer';

import type { ProxyContext } from './context';

const HEARTBEAT_INTERVAL_MS = 10_000;
/** Codes that report a missing close frame or status, and cannot be sent. */
const RESERVED_CLOSE_CODES = [1005, 1006];

/** One WebSocket of the phone, joined to one WebSocket to the server. */
export interface SocketLink {
  /** Whether the server has sent its snapshot and still holds the socket open. */
  isSubscribed: () => boolean;
  /** Whether this socket has received its snapshot and the current version of `events`. */
  isIdle: (events: SosEvent[]) => boolean;
  /** Buffers everything that the server sends, without closing the socket. */
  stall: () => void;
  /** Delivers what `stall` buffered. */
  resume: () => void;
  /** Sends `message` to the phone as the server would, even while stalled. */
  sendMessage: (message: unknown) => void;
  /** Closes the phone's socket with `code`, or without a close frame. */
  close: (code?: number) => void;
}

export const createSocketLink = (
  { scheduler, virtualTime }: ProxyContext,
  phoneSocket: WebSocket,
  serverSocket: WebSocket
): SocketLink => {
  const heartbeatTimer = createTimer(scheduler);
  const receivedVersions = new Map<string, number>();
  let bufferedDeliveries: (() => void)[] | null = null;
  let hasSnapshot = false;

  const dispatchDelivery = (delivery: () => void): void => {
    if (bufferedDeliveries) bufferedDeliveries.push(delivery);
    else delivery();
  };

  const relayMessage = (message: ServerMessage): void => {
    const json = JSON.stringify(message);
    const mappedJson = virtualTime?.mapTimestamps(json) ?? json;
    dispatchDelivery(() => phoneSocket.send(mappedJson));
  };

  const scheduleHeartbeat = (onDutyCount: number): void =>
    heartbeatTimer.schedule(() => {
      relayMessage({ type: 'heartbeat', onDutyCount, serverTime: new Date().toISOString() });
      scheduleHeartbeat(onDutyCount);
    }, HEARTBEAT_INTERVAL_MS);

  const closeLink = (code?: number): void => {
    if (code === undefined || RESERVED_CLOSE_CODES.includes(code)) phoneSocket.terminate();
    else phoneSocket.close(code);
  };

  const hasReceived = ({ id, status, version }: SosEvent): boolean => {
    const receivedVersion = receivedVersions.get(id);
    return receivedVersion === undefined ? status !== 'active' : receivedVersion >= version;
  };

  serverSocket.on('message', (data: Buffer) => {
    const message = JSON.parse(data.toString()) as ServerMessage;
    if (message.type === 'sos.updated') {
      receivedVersions.set(message.event.id, message.event.version);
    }
    if (message.type === 'snapshot') {
      hasSnapshot = true;
      for (const { id, version } of message.events) receivedVersions.set(id, version);
      // The server's heartbeats follow real time, so the link replaces them with its own.
      if (virtualTime) scheduleHeartbeat(message.onDutyCount);
    }
    if (!virtualTime || message.type !== 'heartbeat') relayMessage(message);
  });
  serverSocket.on('close', (code) => {
    heartbeatTimer.cancel();
    dispatchDelivery(() => closeLink(code));
  });
  phoneSocket.on('message', (data: Buffer) => serverSocket.send(data.toString()));

  return {
    isSubscribed: () => hasSnapshot && serverSocket.readyState !== WebSocket.CLOSED,
    isIdle: (events) =>
      serverSocket.readyState === WebSocket.CLOSED ||
      (serverSocket.readyState === WebSocket.OPEN && hasSnapshot && events.every(hasReceived)),
    stall: () => {
      bufferedDeliveries ??= [];
    },
    resume: () => {
      for (const delivery of bufferedDeliveries ?? []) delivery();
      bufferedDeliveries = null;
    },
    sendMessage: (message) => phoneSocket.send(JSON.stringify(message)),
    close: closeLink,
  };
};
