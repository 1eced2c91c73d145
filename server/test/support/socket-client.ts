import { once } from 'node:events';

import { type ClientOptions, WebSocket } from 'ws';

import { type ServerMessage, serverMessageSchema } from '../../src/realtime/schemas.js';
import type { SosEvent } from '../../src/sos/schemas.js';
import { waitUntil } from './async.js';

/** Opens a WebSocket that records its messages. Stopping the server closes it. */
export async function openSocket(baseUrl: string, options?: ClientOptions) {
  const webSocket = new WebSocket(`${baseUrl}/ws`, options);
  const messages: ServerMessage[] = [];
  let closeCode: number | undefined;

  webSocket.on('message', (data: Buffer) => {
    messages.push(serverMessageSchema.parse(JSON.parse(data.toString())));
  });
  webSocket.on('close', (code) => {
    closeCode = code;
  });
  await once(webSocket, 'open');

  function getMessages<Type extends ServerMessage['type']>(type: Type) {
    return messages.filter(
      (message): message is Extract<ServerMessage, { type: Type }> => message.type === type
    );
  }

  function getUpdatedEvents() {
    return getMessages('sos.updated').map((message) => message.event);
  }

  return {
    webSocket,
    messages,
    getMessages,
    getUpdatedEvents,
    sendAuth: (token: string) => {
      webSocket.send(JSON.stringify({ type: 'auth', token }));
    },
    waitForMessage: <Type extends ServerMessage['type']>(type: Type) =>
      waitUntil(() => getMessages(type)[0]),
    waitForEvent: ({ id, version }: Pick<SosEvent, 'id' | 'version'>) =>
      waitUntil(() => getUpdatedEvents().find((item) => item.id === id && item.version >= version)),
    waitForClose: () => waitUntil(() => closeCode),
  };
}
