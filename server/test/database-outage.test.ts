import { describe, expect } from 'vitest';

import { waitUntil } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { openSocket } from './support/socket-client.js';
import { startTestServer } from './support/test-server.js';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const TERMINATE_LISTENER = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = 'watchpost-listener'`;

const test = baseTest
  .extend('instance', async ({ proxy }, { onCleanup }) => {
    const timings = { databaseTimeoutMs: 2000, activityFlushIntervalMs: 600_000 };
    const instance = await startTestServer(proxy.databaseUrl, { timings });
    onCleanup(() => {
      proxy.refuseConnections();
      return instance.stop();
    });
    return instance;
  })
  .extend('community', ({ instance }) => instance.createCommunity());

describe.for(['refuseConnections', 'hangConnections'] as const)('after %s', (startOutage) => {
  test('requests get 503, never 401', async ({ proxy, instance, community, guard, sos }) => {
    proxy[startOutage]();

    const responses = await Promise.all([
      guard.getSession(),
      guard.resolveSos(sos.id),
      instance.createSession({ pin: community.pin }),
      instance.integration.triggerSos('during-outage', sos),
      instance.integration.revokePin(community.pinId),
    ]);

    expect(responses).toMatchObject(Array(5).fill(UNAVAILABLE));
  });

  test('/readyz is 503', async ({ proxy, instance }) => {
    proxy[startOutage]();

    expect(await instance.getStatus('/readyz')).toBe(503);
  });

  test('/healthz is 200', async ({ proxy, instance }) => {
    proxy[startOutage]();

    expect(await instance.getStatus('/healthz')).toBe(200);
  });

  test('an open socket closes with 1013', async ({ proxy, guard }) => {
    const socket = await guard.connectSocket();

    proxy[startOutage]();

    expect(await socket.waitForClose()).toBe(1013);
  });

  test('a new socket closes with 1013', async ({ proxy, instance }) => {
    proxy[startOutage]();
    await waitUntil(async () => (await instance.getMetric('watchpost_listener_connected')) === 0);

    expect(await (await openSocket(instance.url)).waitForClose()).toBe(1013);
  });

  describe('and recovery', () => {
    test.beforeEach(async ({ proxy, instance, guard }) => {
      const socket = await guard.connectSocket();
      proxy[startOutage]();
      await socket.waitForClose();
      proxy.forwardNewConnections();
      await waitUntil(async () => (await instance.getStatus('/readyz')) === 200);
    });

    test('the first trigger is delivered', async ({ community, guard }) => {
      const socket = await guard.connectSocket();

      const sos = await community.triggerSos();

      expect(await socket.waitForEvent(sos)).toEqual(sos);
    });

    test('jobs run again', async ({ guard }) => {
      const { drillId } = await getBody(guard.scheduleDrill());

      await expect.poll(async () => (await guard.getSession()).body.drillId).toBe(drillId);
    });
  });
});

test('a terminated listener closes the sockets with 1013', async ({ database, guard }) => {
  const socket = await guard.connectSocket();

  await database.queryRows(TERMINATE_LISTENER);

  expect(await socket.waitForClose()).toBe(1013);
});

test('a terminated listener reconnects', async ({ database, instance, community, guard }) => {
  const socket = await guard.connectSocket();
  await database.queryRows(TERMINATE_LISTENER);
  await socket.waitForClose();
  await expect.poll(() => instance.getStatus('/readyz')).toBe(200);
  const newSocket = await guard.connectSocket();

  const sos = await community.triggerSos();

  expect(await newSocket.waitForEvent(sos)).toEqual(sos);
});

test('a write whose connection is terminated gets 503 and changes nothing', async ({
  database,
  guard,
  sos,
}) => {
  const response = await database.holdLocks('LOCK sos_events IN EXCLUSIVE MODE', [], async () => {
    const write = guard.resolveSos(sos.id);
    await database.waitUntilBlocked('FROM sos_events');
    await database.terminateBlockedConnections();
    return write;
  });

  expect(response).toMatchObject(UNAVAILABLE);
  expect((await guard.getSos(sos.id)).body).toEqual(sos);
});

test('an instance that starts during an outage runs jobs afterwards', async ({
  proxy,
  startInstance,
}) => {
  proxy.refuseConnections();
  const instance = await startInstance({ config: { databaseUrl: proxy.databaseUrl } });
  await waitUntil(() => instance.logLines.some((line) => line.includes('run job worker')));
  proxy.forwardNewConnections();
  await waitUntil(async () => (await instance.getStatus('/readyz')) === 200);
  const guard = await (await instance.createCommunity()).createGuard();
  const socket = await guard.connectSocket();

  const drill = await getBody(guard.scheduleDrill());

  expect(await socket.waitForMessage('drill')).toMatchObject(drill);
});

test('an outage during a job does not stop later jobs', async ({ proxy, startInstance }) => {
  const sendPush = () => {
    proxy.refuseConnections();
    return Promise.resolve([]);
  };
  const instance = await startInstance({
    config: { databaseUrl: proxy.databaseUrl },
    pushSender: { sendPush },
  });
  const community = await instance.createCommunity();
  const guard = await community.createGuard();
  await (await community.createGuard({ pushDeviceId: 'device' })).scheduleDrill();
  await waitUntil(() => instance.logLines.some((line) => line.includes('Failed to complete')));
  proxy.forwardNewConnections();

  const { drillId } = await getBody(guard.scheduleDrill());

  await expect.poll(async () => (await guard.getSession()).body.drillId).toBe(drillId);
});

test("a failure of the job worker's first query does not stop later jobs", async ({
  database,
  startInstance,
}) => {
  const instance = await database.holdLocks(
    'LOCK graphile_worker.jobs IN EXCLUSIVE MODE',
    [],
    async () => {
      const startedInstance = await startInstance();
      await database.waitUntilBlocked('graphile_worker');
      await database.terminateBlockedConnections();
      return startedInstance;
    }
  );
  const guard = await (await instance.createCommunity()).createGuard();

  const { drillId } = await getBody(guard.scheduleDrill());

  await expect.poll(async () => (await guard.getSession()).body.drillId).toBe(drillId);
});
