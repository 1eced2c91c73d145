import { expect } from 'vitest';

import { createGuardClient } from './support/api-clients.js';
import { waitUntil } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';

const test = baseTest
  .extend(
    'setSecondsSinceLastSeen',
    ({ database, guard }) =>
      (seconds: number) =>
        database.queryRows(
          'UPDATE guard_sessions SET last_seen_at = now() - make_interval(secs => $2) WHERE id = $1',
          [guard.sessionId, seconds]
        )
  )
  .extend(
    'getOnDutyCount',
    ({ server, sos }) =>
      async () =>
        (await server.integration.getSos(sos.id)).body.onDutyCount
  );

test.for([
  { seconds: 70, expectedCount: 1 },
  { seconds: 91, expectedCount: 0 },
])(
  'a session last seen $seconds s ago counts as $expectedCount',
  async ({ seconds, expectedCount }, { setSecondsSinceLastSeen, getOnDutyCount }) => {
    await setSecondsSinceLastSeen(seconds);

    expect(await getOnDutyCount()).toBe(expectedCount);
  }
);

test('an ended session is not on duty', async ({ guard, getOnDutyCount }) => {
  await guard.endSession();

  expect(await getOnDutyCount()).toBe(0);
});

test('a session counts itself before its activity is flushed', async ({
  guard,
  setSecondsSinceLastSeen,
}) => {
  await setSecondsSinceLastSeen(600);

  expect((await guard.getSession()).body.onDutyCount).toBe(1);
});

test('a request puts a session on duty', async ({
  guard,
  setSecondsSinceLastSeen,
  getOnDutyCount,
}) => {
  await setSecondsSinceLastSeen(600);

  await guard.listSos();

  await expect.poll(getOnDutyCount).toBe(1);
});

test('pongs keep a session on duty', async ({
  startInstance,
  guard,
  setSecondsSinceLastSeen,
  getOnDutyCount,
}) => {
  const instance = await startInstance({ timings: { heartbeatIntervalMs: 200 } });
  await setSecondsSinceLastSeen(600);
  await createGuardClient(instance.url, guard).connectSocket();
  await waitUntil(async () => (await getOnDutyCount()) === 1);

  await setSecondsSinceLastSeen(600);

  await expect.poll(getOnDutyCount).toBe(1);
});

test('heartbeats carry the current count', async ({ startInstance, community, guard }) => {
  const instance = await startInstance({ timings: { heartbeatIntervalMs: 200 } });
  const socket = await createGuardClient(instance.url, guard).connectSocket();

  await community.createGuard();

  await expect.poll(() => socket.getMessages('heartbeat').at(-1)?.onDutyCount).toBe(2);
});
