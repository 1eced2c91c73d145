import { describe, expect } from 'vitest';

import { runWithClient } from '../dev/database.js';
import { createQueryable } from '../src/db/database.js';
import { deleteExpiredFailureCounters } from '../src/sign-in/failure-limits.js';
import { runConcurrently } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';
import { countStatuses } from './support/http-client.js';

const ADDRESS = '192.0.2.1';
const WRONG_PIN = { pin: '000000' };

/** Resets all counters. The function records one failure, then overwrites the given counter. */
const test = baseTest.extend('setFailureCount', { auto: true }, async ({ database, server }) => {
  await database.queryRows('DELETE FROM sign_in_failures');
  return async (counter: 'address-10m' | 'address-24h' | 'deployment-1h', count: number) => {
    await server.createSession(WRONG_PIN, ADDRESS);
    await database.queryRows('UPDATE sign_in_failures SET points = $2 WHERE starts_with(key, $1)', [
      counter,
      count,
    ]);
  };
});

test('exactly 15 parallel failures on two instances get 401', async ({ server, startInstance }) => {
  const otherInstance = await startInstance();

  const responses = await runConcurrently(40, (index) =>
    (index % 2 ? server : otherInstance).createSession(WRONG_PIN, ADDRESS)
  );

  expect(countStatuses(responses)).toEqual({ 401: 15, 429: 25 });
});

test('30 guards behind one address sign in at once', async ({ server, community }) => {
  const responses = await runConcurrently(30, () =>
    server.createSession({ pin: community.pin }, ADDRESS)
  );

  expect(countStatuses(responses)).toEqual({ 201: 30 });
});

test('a success neither counts nor resets the failures', async ({
  server,
  community,
  setFailureCount,
}) => {
  await setFailureCount('address-10m', 14);

  expect((await server.createSession({ pin: community.pin }, ADDRESS)).status).toBe(201);
  expect((await server.createSession(WRONG_PIN, ADDRESS)).status).toBe(401);
  expect((await server.createSession(WRONG_PIN, ADDRESS)).status).toBe(429);
});

test('100 failures limit an address for the rest of the day', async ({
  server,
  setFailureCount,
}) => {
  await setFailureCount('address-24h', 99);

  const lastFailure = await server.createSession(WRONG_PIN, ADDRESS);
  const refusal = await server.createSession(WRONG_PIN, ADDRESS);

  expect([lastFailure.status, refusal.status]).toEqual([401, 429]);
  expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(86_000);
});

test.for([
  { deploymentCount: 500, expectedStatus: 401 },
  { deploymentCount: 501, expectedStatus: 429 },
])(
  "an address's third attempt gets $expectedStatus after $deploymentCount failures in the deployment",
  async ({ deploymentCount, expectedStatus }, { server, setFailureCount }) => {
    await setFailureCount('deployment-1h', deploymentCount - 1);

    expect((await server.createSession(WRONG_PIN, ADDRESS)).status).toBe(401);
    expect((await server.createSession(WRONG_PIN, ADDRESS)).status).toBe(expectedStatus);
  }
);

describe('a limited address', () => {
  test.beforeEach(({ setFailureCount }) => setFailureCount('address-10m', 15));

  test('gets 429 with Retry-After even for a correct PIN', async ({ server, community }) => {
    const response = await server.createSession({ pin: community.pin }, ADDRESS);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(500);
    expect(Number(response.headers.get('Retry-After'))).toBeLessThanOrEqual(600);
  });

  test('does not add to any counter', async ({ database, server }) => {
    const getCounters = () => database.queryRows('SELECT * FROM sign_in_failures ORDER BY key');
    const expectedCounters = await getCounters();

    await server.createSession(WRONG_PIN, ADDRESS);

    expect(await getCounters()).toEqual(expectedCounters);
  });

  test('does not limit another address', async ({ server, community }) => {
    expect((await server.createSession({ pin: community.pin }, '192.0.2.2')).status).toBe(201);
  });

  test('stays limited when it prepends an address to X-Forwarded-For', async ({ server }) => {
    expect((await server.createSession(WRONG_PIN, `192.0.2.2, ${ADDRESS}`)).status).toBe(429);
  });

  test('is not read from X-Forwarded-For with 0 proxy hops', async ({ startInstance }) => {
    const instance = await startInstance({ config: { trustProxyHops: 0 } });

    expect((await instance.createSession(WRONG_PIN, ADDRESS)).status).toBe(401);
  });

  test('signs in again after the window', async ({ database, server, community }) => {
    await database.queryRows('UPDATE sign_in_failures SET expire = expire - 600000');

    expect((await server.createSession({ pin: community.pin }, ADDRESS)).status).toBe(201);
  });
});

test('cleanup deletes only expired counters', async ({ database, server }) => {
  await server.createSession(WRONG_PIN, ADDRESS);
  await database.queryRows('UPDATE sign_in_failures SET expire = expire - 2 * 3600000');

  await runWithClient(database.url, (client) =>
    deleteExpiredFailureCounters(createQueryable(client))
  );

  expect(await database.queryRows('SELECT key FROM sign_in_failures')).toEqual([
    { key: `address-24h:${ADDRESS}` },
  ]);
});

test('an SOS is delivered while sign-ins hold all of their connections', async ({
  database,
  server,
  community,
  guard,
}) => {
  const socket = await guard.connectSocket();

  const { attempts } = await database.holdLocks('LOCK sign_in_failures', [], async () => {
    const attempts = runConcurrently(20, () => server.createSession(WRONG_PIN));
    await database.waitUntilBlocked('sign_in_failures');
    const sos = await community.triggerSos();
    expect(await socket.waitForEvent(sos)).toEqual(sos);
    return { attempts };
  });

  await attempts;
});
