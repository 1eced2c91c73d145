import { expect } from 'vitest';

import { createGuardClient } from './support/api-clients.js';
import { runConcurrently, waitUntil } from './support/async.js';
import { test } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { openSocket } from './support/socket-client.js';

test('the first message is a snapshot of the active events', async ({ community, guard, sos }) => {
  await guard.resolveSos((await community.triggerSos()).id);

  const socket = await guard.connectSocket();

  expect(socket.messages[0]).toMatchObject({ type: 'snapshot', events: [sos], onDutyCount: 1 });
});

test('each kind of change is broadcast', async ({ server, guard, sos }) => {
  const socket = await guard.connectSocket();
  const changes = [
    () => server.integration.updateLocation(sos.id, { lat: 1, lng: 2, accuracyM: 3 }),
    () => guard.setState(sos.id, 'responding'),
    () => guard.withdrawResponse(sos.id),
    () => guard.setFlags(sos.id, { medicalNeeded: true }),
    () => guard.resolveSos(sos.id),
  ];

  for (const applyChange of changes) {
    const event = await getBody(applyChange());
    expect(await socket.waitForEvent(event)).toEqual(event);
  }
});

test('a change during the handshake is sent after the snapshot', async ({
  database,
  server,
  community,
  guard,
  sos,
}) => {
  const connectedSocket = await (await community.createGuard()).connectSocket();
  const socket = await openSocket(server.url);

  const cancelled = await database.holdLocks('LOCK communities', [], async () => {
    socket.sendAuth(guard.token);
    await database.waitUntilBlocked('FROM communities');
    return connectedSocket.waitForEvent(await getBody(server.integration.cancelSos(sos.id)));
  });

  await socket.waitForEvent(cancelled);
  expect(socket.messages.map((message) => message.type)).toEqual(['snapshot', 'sos.updated']);
});

test('an Origin header, which Android sends, is accepted', async ({ guard }) => {
  const socket = await guard.connectSocket({ origin: 'https://watchpost.example' });

  expect(socket.snapshot.events).toEqual([]);
});

test('a signed-out token closes with 4401', async ({ server, guard }) => {
  await guard.endSession();
  const socket = await openSocket(server.url);

  socket.sendAuth(guard.token);

  expect(await socket.waitForClose()).toBe(4401);
});

test('a missing auth message closes with 4408', async ({ startInstance }) => {
  const instance = await startInstance({ timings: { socketAuthTimeoutMs: 50 } });

  const socket = await openSocket(instance.url);

  expect(await socket.waitForClose()).toBe(4408);
});

test.for(['not json', 'null', '{"type":"auth"}'])(
  'the first message %s closes with 4400',
  async (message, { server }) => {
    const socket = await openSocket(server.url);

    socket.webSocket.send(message);

    expect(await socket.waitForClose()).toBe(4400);
  }
);

test('a second auth message is ignored', async ({ server, community, guard }) => {
  const socket = await guard.connectSocket();
  const otherCommunity = await server.createCommunity();

  socket.sendAuth((await otherCommunity.createGuard()).token);
  await otherCommunity.triggerSos();
  const sos = await socket.waitForEvent(await community.triggerSos());

  expect(socket.messages).toEqual([socket.snapshot, { type: 'sos.updated', event: sos }]);
});

test('a message above 1 KiB closes with 1009', async ({ guard }) => {
  const socket = await guard.connectSocket();

  socket.webSocket.send('x'.repeat(1025));

  expect(await socket.waitForClose()).toBe(1009);
});

test('a socket that answers pings stays open', async ({ startInstance, guard }) => {
  const instance = await startInstance({ timings: { heartbeatIntervalMs: 100 } });

  const socket = await createGuardClient(instance.url, guard).connectSocket();

  await expect.poll(() => socket.getMessages('heartbeat').length).toBeGreaterThan(4);
});

test('a socket that does not answer pings is dropped', async ({ startInstance, guard }) => {
  const instance = await startInstance({ timings: { heartbeatIntervalMs: 100 } });
  const socket = await openSocket(instance.url, { autoPong: false });

  socket.sendAuth(guard.token);

  expect(await socket.waitForClose()).toBe(1006);
});

test('a socket that does not read its messages is dropped', async ({
  database,
  startInstance,
  community,
  guard,
  sos,
}) => {
  // 1,000 responders make each update about 230 kB, which fills the kernel's socket buffers.
  await database.queryRows(
    `WITH session AS (
       INSERT INTO guard_sessions (community_id, pin_id, token_hash)
       SELECT $1, $2, uuid_send(gen_random_uuid()) FROM generate_series(1, 1000) RETURNING *
     )
     INSERT INTO responders (sos_id, session_id, community_id, label)
     SELECT $3, id, community_id, 'Guard' FROM session`,
    [community.id, community.pinId, sos.id]
  );
  const instance = await startInstance();
  const socket = await createGuardClient(instance.url, guard).connectSocket();

  socket.webSocket.pause();
  await waitUntil(async () => {
    await database.queryRows('UPDATE sos_events SET version = version + 1 WHERE id = $1', [sos.id]);
    return (await instance.getMetric('watchpost_open_sockets')) === 0;
  });
  socket.webSocket.resume();

  expect(await socket.waitForClose()).toBe(1006);
});

test('a failed read of a changed event closes the sockets with 1013', async ({
  database,
  guard,
  sos,
}) => {
  const socket = await guard.connectSocket();

  await database.queryRows(`
    UPDATE sos_events SET version = version + 1 WHERE id = '${sos.id}';
    DELETE FROM sos_events WHERE id = '${sos.id}'`);

  expect(await socket.waitForClose()).toBe(1013);
});

test('a change that the snapshot contains is not sent again', async ({
  database,
  server,
  community,
  guard,
  sos,
}) => {
  const connectedSocket = await guard.connectSocket();
  const socket = await openSocket(server.url);

  const movedSos = await database.holdLocks('LOCK communities', [], async () => {
    socket.sendAuth(guard.token);
    await database.waitUntilBlocked('FROM communities');
    const update = server.integration.updateLocation(sos.id, { lat: 1, lng: 2, accuracyM: 3 });
    return connectedSocket.waitForEvent(await getBody(update));
  });

  expect((await socket.waitForMessage('snapshot')).events).toEqual([movedSos]);
  const laterSos = await socket.waitForEvent(await community.triggerSos());
  expect(socket.getUpdatedEvents()).toEqual([laterSos]);
});

test('sockets that authenticate together each get their own result', async ({
  server,
  guard,
  sos,
}) => {
  const otherGuard = await (await server.createCommunity()).createGuard();
  const tokens = [guard.token, 'unknown', otherGuard.token, guard.token];
  const handshakes = await Promise.all(
    tokens.map(async (token) => ({ token, socket: await openSocket(server.url) }))
  );

  const results = await Promise.all(
    handshakes.map(async ({ token, socket }) => {
      socket.sendAuth(token);
      return token === 'unknown' ? socket.waitForClose() : socket.waitForMessage('snapshot');
    })
  );

  expect(results).toMatchObject([{ events: [sos] }, 4401, { events: [] }, { events: [sos] }]);
});

test('a socket connects while guard requests hold all of their connections', async ({
  database,
  guard,
  sos,
}) => {
  const { polls } = await database.holdLocks('LOCK push_devices', [], async () => {
    const polls = runConcurrently(20, guard.getSession);
    await database.waitUntilBlocked('push_devices');
    expect((await guard.connectSocket()).snapshot.events).toEqual([sos]);
    return { polls };
  });

  await polls;
});

test('a database failure during the handshake closes with 1013', async ({
  database,
  server,
  guard,
}) => {
  const socket = await openSocket(server.url);

  const closeCode = await database.holdLocks('LOCK sos_events', [], async () => {
    socket.sendAuth(guard.token);
    await database.waitUntilBlocked('event.id');
    await database.terminateBlockedConnections();
    return socket.waitForClose();
  });

  expect(closeCode).toBe(1013);
});
