import { expect } from 'vitest';

import { createGuardClient } from './support/api-clients.js';
import { runConcurrently } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';
import { countStatuses } from './support/http-client.js';

/** Six guards, alternating between two instances on one database. */
const test = baseTest.extend('guards', async ({ server, startInstance, community }) => {
  const otherInstance = await startInstance();
  return runConcurrently(6, async (index) =>
    createGuardClient((index % 2 ? server : otherInstance).url, await community.createGuard())
  );
});

test('a trigger reaches the sockets of both instances', async ({ community, guards }) => {
  const sockets = await Promise.all(guards.map((guard) => guard.connectSocket()));

  const sos = await community.triggerSos();

  for (const socket of sockets) {
    expect(await socket.waitForEvent(sos)).toEqual(sos);
  }
});

test('exactly one of concurrent resolves and a cancellation succeeds', async ({
  server,
  guards,
  sos,
}) => {
  const responses = await Promise.all([
    ...guards.map((guard) => guard.resolveSos(sos.id)),
    server.integration.cancelSos(sos.id),
  ]);

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 6 });
  expect((await server.integration.getSos(sos.id)).body.version).toBe(2);
});

test('the event names the guard whose concurrent resolve succeeded', async ({
  server,
  guards,
  sos,
}) => {
  const responses = await Promise.all(guards.map((guard) => guard.resolveSos(sos.id)));

  const { resolvedBySessionId } = (await server.integration.getSos(sos.id)).body;
  expect(responses.map((response) => response.status)).toEqual(
    guards.map((guard) => (guard.sessionId === resolvedBySessionId ? 200 : 409))
  );
});

test('concurrent updates of different flags both apply', async ({ server, guards, sos }) => {
  await Promise.all(
    guards.map((guard, index) =>
      guard.setFlags(sos.id, index % 2 ? { medicalNeeded: true } : { policeNeeded: true })
    )
  );

  expect((await server.integration.getSos(sos.id)).body).toMatchObject({
    version: 3,
    medicalNeeded: true,
    policeNeeded: true,
  });
});

test('concurrent responses each get their own version', async ({ guards, sos }) => {
  const responses = await Promise.all(guards.map((guard) => guard.setState(sos.id, 'responding')));

  const events = responses.map(({ body }) => body).sort((a, b) => a.version - b.version);
  expect(events.map((event) => event.version)).toEqual([2, 3, 4, 5, 6, 7]);
  expect(events.map((event) => event.responders.length)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('every socket receives the last of many concurrent changes', async ({
  guard,
  guards,
  sos,
}) => {
  const sockets = await Promise.all(guards.map((item) => item.connectSocket()));

  await Promise.all(
    guards.map(async (responder) => {
      await responder.setState(sos.id, 'responding');
      await runConcurrently(10, (index) => responder.sendPosition(sos.id, { lat: index, lng: 0 }));
    })
  );

  const { body: expected } = await guard.getSos(sos.id);
  expect(expected.version).toBe(1 + 6 * 11);
  for (const socket of sockets) {
    expect(await socket.waitForEvent(expected)).toEqual(expected);
  }
});

test('revocation during writes to several events does not deadlock', async ({
  server,
  community,
  guards,
}) => {
  const events = await runConcurrently(4, () => community.triggerSos());
  await Promise.all(
    guards.flatMap((guard) => events.map(({ id }) => guard.setState(id, 'responding')))
  );

  const writes = guards.flatMap((guard) => [
    guard.updateSession({ deviceLabel: 'Renamed', pushDeviceId: 'shared-device' }),
    ...events.map(({ id }) => guard.sendPosition(id, { lat: 1, lng: 2 })),
  ]);
  await Promise.race(writes);
  const responses = await Promise.all([...writes, server.integration.revokePin(community.pinId)]);

  expect(responses.filter(({ status }) => ![200, 204, 403].includes(status))).toEqual([]);
});
