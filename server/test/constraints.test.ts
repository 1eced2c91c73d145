import { expect } from 'vitest';

import { test } from './support/fixtures.js';

test.for([
  ['sos_events_closure_complete', `UPDATE sos_events SET status = 'cancelled' WHERE id = $1`],
  [
    'sos_events_resolution_complete',
    `UPDATE sos_events SET status = 'resolved', closed_at = now() WHERE id = $1`,
  ],
  ['sos_events_location_complete', 'UPDATE sos_events SET lng = NULL WHERE id = $1'],
  ['latitude_range', 'UPDATE sos_events SET lat = 91 WHERE id = $1'],
  ['responders_arrival_complete', `UPDATE responders SET state = 'arrived' WHERE sos_id = $1`],
  ['responders_position_complete', 'UPDATE responders SET lat = 1 WHERE sos_id = $1'],
] as const)('PostgreSQL enforces %s', async ([constraint, statement], { database, guard, sos }) => {
  await guard.setState(sos.id, 'responding');

  await expect(database.queryRows(statement, [sos.id])).rejects.toMatchObject({ constraint });
});

test('PostgreSQL refuses to reopen a closed event', async ({ database, server, sos }) => {
  await server.integration.cancelSos(sos.id);

  await expect(
    database.queryRows(`UPDATE sos_events SET status = 'active', closed_at = NULL WHERE id = $1`, [
      sos.id,
    ])
  ).rejects.toMatchObject({ constraint: 'sos_events_closure_final' });
});

test("PostgreSQL refuses another community's responder", async ({ database, server, sos }) => {
  const otherGuard = await (await server.createCommunity()).createGuard();

  await expect(
    database.queryRows(
      `INSERT INTO responders (sos_id, community_id, session_id, label) VALUES ($1, $2, $3, 'A')`,
      [sos.id, sos.communityId, otherGuard.sessionId]
    )
  ).rejects.toMatchObject({ constraint: 'responders_session_in_community' });
});
