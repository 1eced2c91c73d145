import { expect } from 'vitest';

import type { PushContent } from '../src/push/push-sender.js';
import { createRelayPushSender } from '../src/push/relay-push-sender.js';
import { test as baseTest } from './support/fixtures.js';
import { createResultHandler } from './support/mock-relay.js';

const CONTENT: PushContent = {
  title: 'Title',
  message: 'Message',
  collapseId: 'collapse-id',
  timeToLiveSeconds: 180,
  data: { sosId: 'sos-1', personName: 'Zoë "Z" <b>' },
};

function createRecipient(pushDeviceId: string, criticalAlertsEnabled = false) {
  return { pushDeviceId, criticalAlertsEnabled };
}

const test = baseTest.extend('sender', ({ relay }) => createRelayPushSender(relay.config, 30_000));

test('a push is a time-sensitive iOS alert with the siren', async ({ relay, sender }) => {
  expect(await sender.sendPush(CONTENT, [createRecipient('device')])).toEqual([]);

  expect(relay.getNotifications()).toMatchObject([
    {
      platform: 1,
      tokens: ['device'],
      topic: relay.config.topic,
      push_type: 'alert',
      priority: 'high',
      collapse_id: 'collapse-id',
      title: 'Title',
      message: 'Message',
      interruption_level: 'time-sensitive',
      sound: 'siren.wav',
      data: { body: CONTENT.data },
    },
  ]);
});

test('a push is critical where the phone allows it', async ({ relay, sender }) => {
  await sender.sendPush(CONTENT, [createRecipient('device', true)]);

  expect(relay.getNotifications()).toMatchObject([
    { interruption_level: 'critical', sound: { critical: 1, name: 'siren.wav', volume: 1 } },
  ]);
});

test('expiration is in Unix seconds', async ({ relay, sender }) => {
  const earliestExpiration = Math.floor(Date.now() / 1000) + 180;

  await sender.sendPush(CONTENT, [createRecipient('device')]);

  const expiration = relay.getNotifications()[0]?.expiration;
  expect(expiration).toBeGreaterThanOrEqual(earliestExpiration);
  expect(expiration).toBeLessThanOrEqual(Date.now() / 1000 + 180);
});

test('a request has at most 100 notifications', async ({ relay, sender }) => {
  const recipients = Array.from({ length: 201 }, (_, index) => createRecipient(`device-${index}`));

  await sender.sendPush(CONTENT, recipients);

  expect(relay.batches.map((batch) => batch.length).sort()).toEqual([1, 100, 100]);
});

test('failures in a 200 response are matched to their devices', async ({ relay, sender }) => {
  relay.setHandler(createResultHandler({ removed: 'Unregistered', invalid: 'BadDeviceToken' }));
  const recipients = ['valid', 'removed', 'invalid'].map((id) => createRecipient(id));

  expect(await sender.sendPush(CONTENT, recipients)).toEqual([
    { pushDeviceId: 'removed', reason: 'Unregistered', isUnregistered: true },
    { pushDeviceId: 'invalid', reason: 'BadDeviceToken', isUnregistered: false },
  ]);
});

test('a failure reason omits the device id', async ({ relay, sender }) => {
  relay.setHandler(createResultHandler({ abc123: 'Post "/3/device/abc123": timeout' }));

  const failures = await sender.sendPush(CONTENT, [createRecipient('abc123')]);

  expect(failures).toMatchObject([{ reason: 'Post "/3/device/[redacted]": timeout' }]);
});

test.for([
  { status: 200, body: '{"counts":0,"logs":[]}' },
  { status: 200, body: '<html>' },
  { status: 500, body: '{"counts":1,"logs":[]}' },
])('status $status with $body is a failure', async ({ status, body }, { relay, sender }) => {
  relay.setHandler((_notifications, response) => response.writeHead(status).end(body));

  const failures = await sender.sendPush(CONTENT, [createRecipient('device')]);

  expect(failures).toMatchObject([{ pushDeviceId: 'device', isUnregistered: false }]);
});

test('a stalled relay times out', async ({ relay }) => {
  relay.stallRequests();

  const failures = await createRelayPushSender(relay.config, 100).sendPush(CONTENT, [
    createRecipient('device'),
  ]);

  expect(failures[0]?.reason).toContain('TimeoutError');
});

test('an unreachable relay is a failure', async ({ relay, sender }) => {
  relay.stop();

  expect(await sender.sendPush(CONTENT, [createRecipient('device')])).toHaveLength(1);
});
