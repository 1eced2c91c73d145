import { describe, expect } from 'vitest';

import { createRelayPushSender } from '../src/push/relay-push-sender.js';
import { runConcurrently, waitUntil } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { createResultHandler } from './support/mock-relay.js';

const test = baseTest
  .extend('instance', async ({ database, relay, startInstance }) => {
    await database.queryRows(
      'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))'
    );
    return startInstance({ pushSender: createRelayPushSender(relay.config, 60_000) });
  })
  .extend('community', ({ instance }) => instance.createCommunity())
  .extend('guard', ({ community }) => community.createGuard({ pushDeviceId: 'device' }));

describe('with a registered device', () => {
  test.beforeEach(async ({ community }) => {
    await community.createGuard({ pushDeviceId: 'device' });
  });

  test('a trigger is pushed with its id and name', async ({ relay, community }) => {
    const sos = await community.triggerSos();

    await expect
      .poll(relay.getNotifications)
      .toMatchObject([
        { tokens: ['device'], data: { body: { sosId: sos.id, personName: 'Thandi' } } },
      ]);
  });

  test("another community's trigger is not pushed to it", async ({ relay, instance }) => {
    const otherCommunity = await instance.createCommunity();
    await otherCommunity.createGuard({ pushDeviceId: 'other-device' });

    await otherCommunity.triggerSos();

    await expect.poll(relay.getTokens).toEqual(['other-device']);
  });

  test('repeats are scheduled every 30 s for 3 minutes', async ({ database, community }) => {
    const sos = await community.triggerSos();

    const jobs = await database.queryRows<{ delay: number }>(
      `SELECT extract(epoch FROM run_at - triggered_at)::integer AS delay
       FROM graphile_worker.jobs, sos_events event
       WHERE event.id = $1 AND run_at > triggered_at ORDER BY run_at`,
      [sos.id]
    );

    expect(jobs.map((job) => job.delay)).toEqual([30, 60, 90, 120, 150]);
  });

  test('concurrent triggers with one id are pushed once', async ({
    database,
    relay,
    instance,
    community,
  }) => {
    await runConcurrently(8, () =>
      instance.integration.triggerSos('raced', { communityId: community.id })
    );

    await expect.poll(database.countJobs).toBe(5);
    expect(relay.getTokens()).toEqual(['device']);
  });

  test('each repeat has its own collapse id of at most 64 bytes', async ({
    database,
    relay,
    instance,
    community,
  }) => {
    await instance.integration.triggerSos('x'.repeat(64), { communityId: community.id });

    await database.advanceJobs(6);
    await expect.poll(database.countJobs).toBe(0);

    const collapseIds = relay.getNotifications().map((notification) => notification.collapse_id);
    expect(new Set(collapseIds).size).toBe(6);
    expect(collapseIds.filter((id) => Buffer.byteLength(id) > 64)).toEqual([]);
  });

  test('a stalled relay does not delay the socket', async ({ relay, community }) => {
    const socket = await (await community.createGuard()).connectSocket();
    relay.stallRequests();
    await runConcurrently(8, () => community.triggerSos());
    await waitUntil(() => relay.batches.length >= 5);

    const sos = await community.triggerSos();

    expect(await socket.waitForEvent(sos)).toEqual(sos);
    relay.stop();
  });

  test('a push that reached no phone is retried', async ({ relay, community }) => {
    relay.setHandler((_notifications, response) => {
      relay.setHandler(createResultHandler());
      response.writeHead(500).end();
    });

    await community.triggerSos();
    await waitUntil(() => relay.batches.length === 2);

    const [first, second] = relay.getNotifications();
    expect(second?.collapse_id).toBe(first?.collapse_id);
  });

  test('a push that reached some phones is not retried', async ({ database, relay, community }) => {
    await community.createGuard({ pushDeviceId: 'invalid' });
    relay.setHandler(createResultHandler({ invalid: 'BadDeviceToken' }));

    await community.triggerSos();

    await expect.poll(database.countJobs).toBe(5);
    expect(relay.batches).toHaveLength(1);
  });

  test('a failed push is counted', async ({ relay, instance, community }) => {
    relay.setHandler(createResultHandler({ device: 'Unregistered' }));

    await community.triggerSos();

    await expect.poll(() => instance.getMetric('watchpost_push_failures_total')).toBe(1);
  });
});

test.for(['receipt', 'resolve', 'cancellation', 'signOut', 'revocation'] as const)(
  'repeats stop after a %s',
  async (cause, { database, relay, instance, community, guard }) => {
    const sos = await community.triggerSos();
    await waitUntil(async () => (await database.countJobs()) === 5);
    const actions = {
      receipt: () => guard.sendReceipt(sos.id),
      resolve: () => guard.resolveSos(sos.id),
      cancellation: () => instance.integration.cancelSos(sos.id),
      signOut: () => guard.endSession(),
      revocation: () => instance.integration.revokePin(community.pinId),
    };

    await actions[cause]();
    await database.advanceJobs(5);

    await expect.poll(database.countJobs).toBe(0);
    expect(relay.getTokens()).toEqual(['device']);
  }
);

test("another guard's receipt does not stop the repeats", async ({
  database,
  relay,
  community,
  guard,
}) => {
  await community.createGuard({ pushDeviceId: 'unconfirmed' });
  const sos = await community.triggerSos();
  await waitUntil(async () => (await database.countJobs()) === 5);

  await guard.sendReceipt(sos.id);
  await database.advanceJobs(1);

  await expect.poll(() => relay.batches[1]).toMatchObject([{ tokens: ['unconfirmed'] }]);
});

test('criticalAlertsEnabled makes the push critical', async ({ relay, community, guard }) => {
  await guard.updateSession({ criticalAlertsEnabled: true });

  await community.triggerSos();

  await expect.poll(relay.getNotifications).toMatchObject([{ interruption_level: 'critical' }]);
});

test('a drill is pushed once, even if the push fails', async ({ database, relay, guard }) => {
  relay.setHandler(createResultHandler({ device: 'InternalServerError' }));

  const drill = await getBody(guard.scheduleDrill());

  await expect.poll(database.countJobs).toBe(0);
  expect(relay.getNotifications()).toMatchObject([
    { message: 'This is a drill. Nobody needs help.', data: { body: drill } },
  ]);
});

describe('pushEnabled', () => {
  test.for([
    { error: 'Unregistered', expected: false },
    { error: 'BadDeviceToken', expected: true },
  ])(
    'is $expected after the error $error',
    async ({ error, expected }, { database, relay, guard }) => {
      relay.setHandler(createResultHandler({ device: error }));

      await guard.scheduleDrill();
      await expect.poll(database.countJobs).toBe(0);

      expect((await guard.getSession()).body.pushEnabled).toBe(expected);
    }
  );

  test('becomes true when the device id arrives after sign-in', async ({ community }) => {
    const guard = await community.createGuard();

    expect((await guard.updateSession({ pushDeviceId: 'late' })).body.pushEnabled).toBe(true);
  });

  test('becomes false when the device id is cleared', async ({ guard }) => {
    expect((await guard.updateSession({ pushDeviceId: null })).body.pushEnabled).toBe(false);
  });

  test('is true only for the newest session that sent a device id', async ({
    community,
    guard,
  }) => {
    const newerGuard = await community.createGuard({ pushDeviceId: 'device' });

    await guard.updateSession({ pushDeviceId: 'device' });

    expect((await guard.getSession()).body.pushEnabled).toBe(false);
    expect((await newerGuard.getSession()).body.pushEnabled).toBe(true);
  });
});
