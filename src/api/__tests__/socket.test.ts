import { systemScheduler } from '@/platform/system-time';

import { openSocket } from '../socket';

jest.useFakeTimers();

const HEARTBEAT = { type: 'heartbeat', onDutyCount: 2, serverTime: '2030-03-14T21:00:00.000Z' };

/** The stub emits no event by itself, like React Native's WebSocket on a dead connection. */
const setUpSocket = (apiUrl = 'https://watchpost.example') => {
  const socket = {
    close: jest.fn(),
    send: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onerror: jest.fn(),
    onclose: jest.fn(),
  };
  const WebSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket });
  const listeners = { onMessage: jest.fn(), onClose: jest.fn() };
  const closeSocket = openSocket({
    apiUrl,
    token: 'secret',
    scheduler: systemScheduler,
    ...listeners,
  });
  const receiveMessage = (message: object) => {
    socket.onmessage({ data: JSON.stringify(message) });
  };
  return { ...listeners, closeSocket, receiveMessage, socket, WebSocket };
};

describe('openSocket', () => {
  it.each([
    ['https://watchpost.example/api', 'wss://watchpost.example/api/ws'],
    ['http://localhost:3000', 'ws://localhost:3000/ws'],
  ])('connects from %s to %s', (apiUrl, expectedUrl) => {
    expect(setUpSocket(apiUrl).WebSocket).toHaveBeenCalledWith(expectedUrl);
  });

  it('sends the token as its first message', () => {
    const { socket } = setUpSocket();

    socket.onopen();

    expect(socket.send.mock.calls).toEqual([['{"type":"auth","token":"secret"}']]);
  });

  it('reports a close when no message has arrived after 10 s', () => {
    const { onClose, socket } = setUpSocket();
    socket.onopen();

    jest.advanceTimersByTime(10_000);

    expect(onClose).toHaveBeenCalledWith(null);
  });

  it('closes a superseded socket that opens later, without sending the token', () => {
    const { closeSocket, socket } = setUpSocket();
    closeSocket();
    socket.close.mockClear();

    socket.onopen();

    expect(socket.close).toHaveBeenCalled();
    expect(socket.send).not.toHaveBeenCalled();
  });

  it('reports nothing after the caller has closed it', () => {
    const { closeSocket, onClose, onMessage, receiveMessage, socket } = setUpSocket();
    closeSocket();

    receiveMessage(HEARTBEAT);
    socket.onclose({ code: 4401 });
    jest.advanceTimersByTime(60_000);

    expect(onMessage).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('reports an error and the close that follows it once', () => {
    const { onClose, socket } = setUpSocket();

    socket.onerror();
    socket.onclose({ code: 1006 });

    expect(onClose.mock.calls).toEqual([[null]]);
  });

  it("ignores a newer server's message types and fields", () => {
    const { onClose, onMessage, receiveMessage } = setUpSocket();

    receiveMessage({ type: 'community.renamed' });
    receiveMessage({ ...HEARTBEAT, region: 'za' });

    expect(onMessage.mock.calls).toEqual([[HEARTBEAT]]);
    expect(onClose).not.toHaveBeenCalled();
  });

  it.each(['<html>', 'null', '{"type":"sos.updated","event":{"id":"sos-1"}}'])(
    'closes on the invalid message %s, which may hide an SOS',
    (data) => {
      const { onClose, socket } = setUpSocket();

      socket.onmessage({ data });

      expect(onClose).toHaveBeenCalledWith(null);
    }
  );
});
