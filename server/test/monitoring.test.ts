import { describe, expect, onTestFinished } from 'vitest';

import { DEVELOPMENT_SECRETS } from '../dev/secrets.js';
import { waitUntil } from './support/async.js';
import { test as baseTest } from './support/fixtures.js';

/** Each test has its own instance, and so its own metrics and log. */
const test = baseTest
  .extend('instance', ({ startInstance }) => startInstance())
  .extend('community', ({ instance }) => instance.createCommunity());

test('a working instance is ready', async ({ instance }) => {
  expect(await instance.getStatus('/readyz')).toBe(200);
});

describe('metrics', () => {
  test('report a connected listener', async ({ instance }) => {
    expect(await instance.getMetric('watchpost_listener_connected')).toBe(1);
  });

  test('count the open sockets', async ({ instance, guard }) => {
    const socket = await guard.connectSocket();
    expect(await instance.getMetric('watchpost_open_sockets')).toBe(1);

    socket.webSocket.close();

    await expect.poll(() => instance.getMetric('watchpost_open_sockets')).toBe(0);
  });

  test("time a phone's first receipt only", async ({ instance, guard, sos }) => {
    await guard.sendReceipt(sos.id);
    await guard.sendReceipt(sos.id);

    expect(await instance.getMetric('watchpost_trigger_to_receipt_seconds_count')).toBe(1);
  });

  test('count sign-in failures', async ({ instance }) => {
    await instance.createSession({ pin: '000000' });

    expect(await instance.getMetric('watchpost_sign_in_failures_total{reason="invalid_pin"}')).toBe(
      1
    );
  });
});

describe('the log', () => {
  test('has no PIN, token, name or coordinate', async ({ instance, community, guard, sos }) => {
    await guard.connectSocket();
    await guard.sendRequest('GET', `/sos/${guard.token}?token=${guard.token}`);
    await instance.createSession(`{"pin":"${community.pin}",}`);
    await guard.resolveSos(sos.id, { note: 'Private note' });
    await waitUntil(() => instance.logLines.some((line) => line.includes('/sos/:sosId/resolve')));

    const log = instance.logLines.join('');
    const secrets = [guard.token, 'Gate 2', sos.personName, String(sos.lat), 'Private note'];
    for (const secret of [...secrets, ...Object.values(DEVELOPMENT_SECRETS)]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(new RegExp(`\\b${community.pin}\\b`));
  });

  test('has the cause of a 500 but not the failing row', async ({
    database,
    instance,
    community,
  }) => {
    await database.queryRows(
      'ALTER TABLE sos_events ADD CONSTRAINT always_fails CHECK (false) NOT VALID'
    );
    onTestFinished(async () => {
      await database.queryRows('ALTER TABLE sos_events DROP CONSTRAINT always_fails');
    });

    await instance.integration.triggerSos('failing', {
      communityId: community.id,
      personName: 'Thandi',
    });

    const line = await waitUntil(() =>
      instance.logLines.find((item) => item.includes('"status":500'))
    );
    expect(line).toContain('always_fails');
    expect(line).not.toContain('Thandi');
  });
});
