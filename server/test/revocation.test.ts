import { expect } from 'vitest';

import { createGuardClient } from './support/api-clients.js';
import { test as baseTest } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { openSocket } from './support/socket-client.js';

const LOCK_EVENT = 'SELECT FROM sos_events WHERE id = $1 FOR UPDATE';

/** Holds a revocation before its commit until the request blocks on `sqlFragment`. */
const test = baseTest.extend(
  'sendDuringRevocation',
  async ({ database, server, community, guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    return async (sendRequest: () => Promise<unknown>, sqlFragment: string) => {
      const requests = await database.holdLocks(LOCK_EVENT, [sos.id], async () => {
        const revocation = server.integration.revokePin(community.pinId);
        await database.waitUntilBlocked('FROM sos_events');
        const request = sendRequest();
        await database.waitUntilBlocked(sqlFragment);
        return [request, revocation];
      });
      const [response] = await Promise.all(requests);
      return response;
    };
  }
);

test('sockets of the PIN close with 4403 on every instance', async ({
  server,
  startInstance,
  community,
  guard,
}) => {
  const otherInstance = await startInstance();
  const otherGuard = createGuardClient(otherInstance.url, await community.createGuard());
  const sockets = [await guard.connectSocket(), await otherGuard.connectSocket()];

  await server.integration.revokePin(community.pinId);

  for (const socket of sockets) {
    expect(await socket.waitForClose()).toBe(4403);
    expect(socket.messages.at(-1)).toEqual({ type: 'session.ended', reason: 'pin_revoked' });
  }
});

test('a revoked session gets no snapshot', async ({ server, community, guard }) => {
  await server.integration.revokePin(community.pinId);
  const socket = await openSocket(server.url);

  socket.sendAuth(guard.token);

  expect(await socket.waitForClose()).toBe(4403);
  expect(socket.messages).toEqual([{ type: 'session.ended', reason: 'pin_revoked' }]);
});

test("sessions of the community's other PINs stay active", async ({ server, community, guard }) => {
  const otherPin = await getBody(server.integration.issuePin(community.id));

  await server.integration.revokePin(otherPin.id);

  expect((await guard.getSession()).status).toBe(200);
});

test('responding records are removed and arrived records stay', async ({
  server,
  community,
  guard,
  sos,
}) => {
  await (await community.createGuard()).setState(sos.id, 'responding');
  await guard.setState(sos.id, 'responding');
  await guard.setState(sos.id, 'arrived');

  await server.integration.revokePin(community.pinId);

  expect((await server.integration.getSos(sos.id)).body.responders).toMatchObject([
    { sessionId: guard.sessionId, state: 'arrived' },
  ]);
});

test('revocation waits for a running write and removes its responder', async ({
  database,
  server,
  community,
  guard,
  sos,
}) => {
  const { write, revocation } = await database.holdLocks(LOCK_EVENT, [sos.id], async () => {
    const write = guard.setState(sos.id, 'responding');
    await database.waitUntilBlocked('FROM sos_events');
    const revocation = server.integration.revokePin(community.pinId);
    await database.waitUntilBlocked('WHERE pin_id');
    return { write, revocation };
  });

  expect([(await write).status, (await revocation).status]).toEqual([200, 200]);
  expect((await server.integration.getSos(sos.id)).body.responders).toEqual([]);
});

test('a write that authenticated during the revocation is refused', async ({
  server,
  guard,
  sos,
  sendDuringRevocation,
}) => {
  const response = await sendDuringRevocation(
    () => guard.resolveSos(sos.id),
    'FROM guard_sessions'
  );

  expect(response).toMatchObject({ status: 403, body: { code: 'pin_revoked' } });
  expect((await server.integration.getSos(sos.id)).body.status).toBe('active');
});

test('a sign-in that matched the PIN during the revocation is refused', async ({
  server,
  community,
  sendDuringRevocation,
}) => {
  const response = await sendDuringRevocation(
    () => server.createSession({ pin: community.pin }),
    'FROM guard_pins'
  );

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_pin' } });
});
