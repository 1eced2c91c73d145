import { createHash } from 'node:crypto';

import { expect } from 'vitest';

import { test } from './support/fixtures.js';

test('an active PIN creates a session', async ({ server, community }) => {
  const response = await server.createSession({ pin: community.pin });

  expect(response).toMatchObject({ status: 201, body: { communityName: community.name } });
});

test('phones that share a PIN get separate sessions', async ({ community, guard }) => {
  const otherGuard = await community.createGuard();

  expect(otherGuard.sessionId).not.toBe(guard.sessionId);
  expect(otherGuard.token).not.toBe(guard.token);
});

test('a token has 256 bits', ({ guard }) => {
  expect(Buffer.from(guard.token, 'base64url')).toHaveLength(32);
});

test('a token is stored as SHA-256', async ({ database, guard }) => {
  const rows = await database.queryRows('SELECT token_hash FROM guard_sessions WHERE id = $1', [
    guard.sessionId,
  ]);

  expect(rows).toEqual([{ token_hash: createHash('sha256').update(guard.token).digest() }]);
});

test('wrong, revoked and unsubscribed PINs get the same response', async ({ server }) => {
  const revoked = await server.createCommunity();
  await server.integration.revokePin(revoked.pinId);
  const unsubscribed = await server.createCommunity();
  await server.integration.upsertCommunity(unsubscribed.id, {
    name: 'A',
    subscriptionActive: false,
  });

  const wrongResponse = await server.createSession({ pin: '000000' });
  const revokedResponse = await server.createSession({ pin: revoked.pin });
  const unsubscribedResponse = await server.createSession({ pin: unsubscribed.pin });

  expect(wrongResponse).toMatchObject({ status: 401, body: { code: 'invalid_pin' } });
  expect(revokedResponse.body).toEqual(wrongResponse.body);
  expect(unsubscribedResponse.body).toEqual(wrongResponse.body);
});

test('a matching lookup key alone does not sign in', async ({ database, server, community }) => {
  await database.queryRows('UPDATE guard_pins SET pin_hash = sha256(pin_hash) WHERE id = $1', [
    community.pinId,
  ]);

  expect(await server.createSession({ pin: community.pin })).toMatchObject({ status: 401 });
});

test.for(['12345', '1234567', '12345a', '123456\n', '١٢٣٤٥٦', 123456, null])(
  'the malformed PIN %j is a validation error',
  async (pin, { server }) => {
    expect(await server.createSession({ pin })).toMatchObject({
      status: 400,
      body: { code: 'validation_failed', detail: 'pin: must be a string of 6 ASCII digits' },
    });
  }
);

test('a guard on duty still gets an SOS after the subscription ends', async ({
  server,
  community,
  guard,
}) => {
  await server.integration.upsertCommunity(community.id, { name: 'A', subscriptionActive: false });
  const socket = await guard.connectSocket();

  const sos = await community.triggerSos();

  expect(await socket.waitForEvent(sos)).toEqual(sos);
});
