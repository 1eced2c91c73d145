import { randomUUID } from 'node:crypto';

import { describe, expect, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../dev/database.js';
import { DEVELOPMENT_SECRETS } from '../dev/secrets.js';
import { createPinHasher } from '../src/pins/pin-hasher.js';
import { issuePin } from '../src/pins/service.js';
import { runConcurrently } from './support/async.js';
import { test } from './support/fixtures.js';
import { countStatuses, getBody } from './support/http-client.js';

test('an issued PIN is active and has its label', async ({ server, community }) => {
  const response = await server.integration.issuePin(community.id, { label: ' Night shift ' });

  expect(response).toMatchObject({ status: 201, body: { label: 'Night shift', status: 'active' } });
});

test('issuing a PIN for an unknown community is 404', async ({ server }) => {
  expect((await server.integration.issuePin('unknown')).status).toBe(404);
});

test('listing the PINs of an unknown community is 404', async ({ server }) => {
  expect((await server.integration.listPins('unknown')).status).toBe(404);
});

test('the list shows each PIN with its active sessions', async ({ server, community }) => {
  await community.createGuard({ deviceLabel: 'Gate 1' });
  await (await community.createGuard({ deviceLabel: 'Signed out' })).endSession();
  const newerPin = await server.integration.issuePin(community.id);

  const { body } = await server.integration.listPins(community.id);

  expect(body.pins).toMatchObject([
    { id: newerPin.body.id, sessions: [] },
    { id: community.pinId, sessions: [{ deviceLabel: 'Gate 1' }] },
  ]);
});

test('revoking twice returns the same PIN', async ({ server, community }) => {
  const first = await server.integration.revokePin(community.pinId);
  const second = await server.integration.revokePin(community.pinId);

  expect(first).toMatchObject({ status: 200, body: { status: 'revoked' } });
  expect(second.body).toEqual(first.body);
});

test('revoking an unknown id is 404', async ({ server }) => {
  expect((await server.integration.revokePin(randomUUID())).status).toBe(404);
});

test('revoking a malformed id is 404', async ({ server }) => {
  expect((await server.integration.revokePin('not-a-uuid')).status).toBe(404);
});

test('issuing retries when the lookup key is in use', async ({ database, server, community }) => {
  const pool = openDatabase(database.url);
  onTestFinished(pool.close);
  const hasher = createPinHasher(DEVELOPMENT_SECRETS.PIN_PEPPER);
  const usedLookupKey = hasher.computeLookupKey(community.pin);
  vi.spyOn(hasher, 'computeLookupKey').mockReturnValueOnce(usedLookupKey);

  const { pin } = await issuePin(pool, hasher, { communityId: community.id, label: null });

  expect((await server.createSession({ pin })).status).toBe(201);
});

describe('with 9,999 active PINs', () => {
  test.beforeEach(async ({ database, community }) => {
    await database.queryRows(
      `INSERT INTO guard_pins (community_id, lookup_key, pin_salt, pin_hash)
       SELECT $1, key, '', '' FROM generate_series(0, 65535) AS key
       WHERE key NOT IN (SELECT lookup_key FROM guard_pins)
       LIMIT 9999 - (SELECT count(*) FROM guard_pins WHERE status = 'active')`,
      [community.id]
    );
    return () =>
      database.queryRows('DELETE FROM guard_pins WHERE community_id = $1', [community.id]);
  });

  test('only one of several concurrent requests gets a PIN', async ({ server, community }) => {
    const responses = await runConcurrently(4, () => server.integration.issuePin(community.id));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  });

  test('PIN 10,001 is refused with pin_limit_reached', async ({ server, community }) => {
    await server.integration.issuePin(community.id);

    const { body } = await server.integration.issuePin(community.id);

    expect(body).toMatchObject({ code: 'pin_limit_reached' });
  });

  test('a revoked PIN does not count towards the limit', async ({ server, community }) => {
    await getBody(server.integration.issuePin(community.id));

    await server.integration.revokePin(community.pinId);

    expect((await server.integration.issuePin(community.id)).status).toBe(201);
  });
});
