import { expect } from 'vitest';

import { test } from './support/fixtures.js';

const FIX = { lat: 1, lng: 2, accuracyM: 3 };
const OTHER_FIX = { lat: 4, lng: 5, accuracyM: 6 };

test("the first update replaces the trigger's fix, however old it is", async ({ server, sos }) => {
  const response = await server.integration.updateLocation(sos.id, {
    ...FIX,
    recordedAt: '2020-01-01T00:00:00Z',
  });

  expect(response).toMatchObject({ status: 200, body: { ...FIX, version: 2 } });
});

test.for([
  ['2020-01-01T12:00:00.25+05:45', '2020-01-01T06:15:00.250Z'],
  ['2020-01-01T00:00:00-23:00', '2020-01-01T23:00:00.000Z'],
  ['2020-01-01T12:00:00+0530', '2020-01-01T06:30:00.000Z'],
  ['2020-01-01T12:00:00-03', '2020-01-01T15:00:00.000Z'],
  ['2020-01-01T12:00+02:00', '2020-01-01T10:00:00.000Z'],
  ['2020-01-01 12:00:01.001999+02:00', '2020-01-01T10:00:01.001Z'],
  ['20200101T120000Z', '2020-01-01T12:00:00.000Z'],
])('recordedAt %s is stored as %s', async ([recordedAt, expected], { server, sos }) => {
  const { body } = await server.integration.updateLocation(sos.id, { ...FIX, recordedAt });

  expect(body.locationUpdatedAt).toBe(expected);
});

test('a fix older than an earlier update is ignored', async ({ server, sos }) => {
  const current = await server.integration.updateLocation(sos.id, FIX);

  const response = await server.integration.updateLocation(sos.id, {
    ...OTHER_FIX,
    recordedAt: '2020-01-01T00:00:00Z',
  });

  expect(response).toMatchObject({ status: 200, body: current.body });
});

test('a fix dated in the future does not block a later valid one', async ({
  database,
  server,
  sos,
}) => {
  await server.integration.updateLocation(sos.id, {
    ...FIX,
    recordedAt: '9999-12-31T23:59:59-12:00',
  });
  const [clock] = await database.queryRows<{ now: Date }>('SELECT now()');

  const { body } = await server.integration.updateLocation(sos.id, {
    ...OTHER_FIX,
    recordedAt: clock?.now,
  });

  expect(body).toMatchObject({ ...OTHER_FIX, locationUpdatedAt: clock?.now.toISOString() });
});

test.for([
  { lat: 90.1 },
  { lng: -180.1 },
  { accuracyM: -1 },
  { recordedAt: 'yesterday' },
  { recordedAt: '2020-02-30T00:00:00Z' },
  { recordedAt: '2020-01-01T00:00:00' },
  { recordedAt: '2020-01-01' },
  { recordedAt: '2020-01-01T00:00:00+2' },
  { recordedAt: '2020-01-01T00:00:00+24:00' },
  { recordedAt: '2020-01-01T00:00:00+02:00Z' },
  { recordedAt: '0000-01-01T00:00:00Z' },
])('an update with %j is refused and changes nothing', async (fields, { server, sos }) => {
  const response = await server.integration.updateLocation(sos.id, { ...FIX, ...fields });

  expect(response.status).toBe(400);
  expect((await server.integration.getSos(sos.id)).body).toMatchObject(sos);
});

test('an update of a closed event is 409', async ({ server, sos }) => {
  const cancelled = await server.integration.cancelSos(sos.id);

  expect(await server.integration.updateLocation(sos.id, FIX)).toMatchObject({
    status: 409,
    body: { code: 'sos_closed', sos: cancelled.body },
  });
});

test('an update of an unknown event is 404', async ({ server }) => {
  expect((await server.integration.updateLocation('unknown', FIX)).status).toBe(404);
});
