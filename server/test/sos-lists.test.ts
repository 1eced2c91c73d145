import { expect } from 'vitest';

import { runConcurrently } from './support/async.js';
import { test } from './support/fixtures.js';

test('the active list has the newest event first', async ({ community, guard, sos }) => {
  const newerSos = await community.triggerSos();

  expect((await guard.listSos()).body.events).toEqual([newerSos, sos]);
});

test('the active list is not truncated', async ({ community, guard }) => {
  await runConcurrently(120, () => community.triggerSos());

  expect((await guard.listSos()).body.events).toHaveLength(120);
});

test('a closed event moves to the closed list', async ({ guard, sos }) => {
  const resolved = await guard.resolveSos(sos.id);

  expect((await guard.listSos('active')).body.events).toEqual([]);
  expect((await guard.listSos('closed')).body.events).toEqual([resolved.body]);
});

test.for([
  { age: '11 hours 55 minutes', expectedCount: 1 },
  { age: '12 hours', expectedCount: 0 },
])(
  'the closed list has $expectedCount event closed $age ago',
  async ({ age, expectedCount }, { database, guard, sos }) => {
    await guard.resolveSos(sos.id);
    await database.queryRows(
      'UPDATE sos_events SET closed_at = now() - $2::interval WHERE id = $1',
      [sos.id, age]
    );

    expect((await guard.listSos('closed')).body.events).toHaveLength(expectedCount);
  }
);

test('the closed list keeps the 50 last closed events', async ({ community, guard, sos }) => {
  await runConcurrently(50, async () => guard.resolveSos((await community.triggerSos()).id));
  await guard.resolveSos(sos.id);

  const { events } = (await guard.listSos('closed')).body;

  expect(events).toHaveLength(50);
  expect(events[0]?.id).toBe(sos.id);
});

test('an unknown status is refused', async ({ guard }) => {
  expect((await guard.listSos('all')).status).toBe(400);
});
