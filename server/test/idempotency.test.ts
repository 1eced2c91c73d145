import { expect } from 'vitest';

import { waitUntil } from './support/async.js';
import { test } from './support/fixtures.js';
import { sendRequest } from './support/http-client.js';

test('a late withdrawal does not undo a later response', async ({ guard, sos }) => {
  const action = guard.useIdempotencyKey('withdraw');
  await guard.setState(sos.id, 'responding');
  await action.withdrawResponse(sos.id);
  const expected = await guard.setState(sos.id, 'responding');

  expect((await action.withdrawResponse(sos.id)).body).toEqual(expected.body);
});

test('a late response does not undo a later withdrawal', async ({ guard, sos }) => {
  const action = guard.useIdempotencyKey('respond');
  await action.setState(sos.id, 'responding');
  await guard.withdrawResponse(sos.id);

  expect((await action.setState(sos.id, 'responding')).body.responders).toEqual([]);
});

test("a late flag change does not undo another guard's", async ({ community, guard, sos }) => {
  const action = guard.useIdempotencyKey('clear');
  const otherGuard = await community.createGuard();
  await action.setFlags(sos.id, { medicalNeeded: false });
  await otherGuard.setFlags(sos.id, { medicalNeeded: true });

  expect((await action.setFlags(sos.id, { medicalNeeded: false })).body.medicalNeeded).toBe(true);
});

test('two sessions can use the same key', async ({ community, guard, sos }) => {
  const otherGuard = await community.createGuard();
  await guard.useIdempotencyKey('1').setState(sos.id, 'responding');

  const response = await otherGuard.useIdempotencyKey('1').setState(sos.id, 'responding');

  expect(response.body.responders).toHaveLength(2);
});

test('the key of a refused request can be used again', async ({ guard, sos }) => {
  const action = guard.useIdempotencyKey('arrive');
  await action.setState(sos.id, 'arrived');
  await guard.setState(sos.id, 'responding');

  expect((await action.setState(sos.id, 'arrived')).body.responders).toMatchObject([
    { state: 'arrived' },
  ]);
});

test.for([
  ['PATCH', 'flags', { medicalNeeded: true }, { medicalNeeded: true }],
  ['POST', 'resolve', { note: 'All safe' }, { resolveNote: 'All safe' }],
] as const)(
  '%s %s applies its body when the client disconnects during authentication',
  async ([method, resource, body, expectedFields], { database, startInstance, guard, sos }) => {
    const instance = await startInstance();
    const abortController = new AbortController();

    await database.holdLocks('LOCK guard_sessions', [], async () => {
      const request = sendRequest(instance.url, method, `/sos/${sos.id}/${resource}`, {
        token: guard.token,
        body,
        headers: { 'Idempotency-Key': 'interrupted' },
        signal: abortController.signal,
      });
      await database.waitUntilBlocked('token_hash');
      abortController.abort();
      await Promise.allSettled([request]);
      await waitUntil(() => instance.logLines.some((line) => line.includes('request aborted')));
    });
    await waitUntil(async () => {
      const rows = await database.queryRows('SELECT FROM applied_actions WHERE sos_id = $1', [
        sos.id,
      ]);
      return rows.length === 1;
    });

    expect((await guard.getSos(sos.id)).body).toMatchObject(expectedFields);
  }
);

test.for(['', 'x'.repeat(65)])('the key "%s" is refused', async (key, { guard, sos }) => {
  expect(await guard.useIdempotencyKey(key).setState(sos.id, 'responding')).toMatchObject({
    status: 400,
    body: { detail: 'idempotency-key: must be 1 to 64 printable ASCII characters' },
  });
});
