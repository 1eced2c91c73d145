import { expect } from 'vitest';

import { createGuardClient } from './support/api-clients.js';
import { test } from './support/fixtures.js';
import { getBody } from './support/http-client.js';

test("a drill reaches the session's socket", async ({ guard }) => {
  const socket = await guard.connectSocket();

  const { status, body } = await guard.scheduleDrill();

  expect(status).toBe(202);
  expect(await socket.waitForMessage('drill')).toEqual({ type: 'drill', drillId: body.drillId });
});

test('a drill reaches no other session', async ({ community, guard }) => {
  const socket = await guard.connectSocket();
  const otherGuard = await community.createGuard();
  const otherSocket = await otherGuard.connectSocket();

  await guard.scheduleDrill();
  await socket.waitForMessage('drill');
  await otherSocket.waitForEvent(await community.triggerSos());

  expect(otherSocket.getMessages('drill')).toEqual([]);
  expect((await otherGuard.getSession()).body).not.toHaveProperty('drillId');
});

test('GET /sessions/me includes drillId for 60 s', async ({ database, guard }) => {
  const { drillId } = await getBody(guard.scheduleDrill());
  await expect.poll(async () => (await guard.getSession()).body.drillId).toBe(drillId);

  await database.queryRows(
    `UPDATE guard_sessions SET drill_fired_at = drill_fired_at - interval '60 seconds'`
  );

  expect((await guard.getSession()).body).not.toHaveProperty('drillId');
});

test('a drill is scheduled with its delay', async ({ database, startInstance, guard }) => {
  const instance = await startInstance({ timings: { drillDelayMs: 600_000 } });

  await createGuardClient(instance.url, guard).scheduleDrill();

  expect(
    await database.queryRows(`
      SELECT extract(epoch FROM run_at - created_at)::integer AS delay
      FROM graphile_worker.jobs WHERE run_at > now()`)
  ).toEqual([{ delay: 600 }]);
});
