import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { runConcurrently } from './support/async.js';
import { test } from './support/fixtures.js';
import { countStatuses } from './support/http-client.js';

const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locationUpdatedAt: null };

test('a trigger stores an active event', async ({ server, community }) => {
  const fields = {
    communityId: community.id,
    personName: "Zoë O'Brien <b>🆘",
    lat: -26.123456789,
    lng: 0,
    accuracyM: 0,
    locationDescription: 'House 14',
  };

  const { status, body } = await server.integration.triggerSos('A_b-1', fields);

  expect(status).toBe(201);
  expect(body).toEqual({
    ...fields,
    id: 'A_b-1',
    version: 1,
    status: 'active',
    triggeredAt: body.triggeredAt,
    locationUpdatedAt: body.triggeredAt,
    medicalNeeded: false,
    policeNeeded: false,
    resolvedBySessionId: null,
    resolvedByLabel: null,
    resolvedAt: null,
    resolveNote: null,
    cancelledAt: null,
    responders: [],
  });
});

test('a trigger without a GPS fix has no location and no warning', async ({ community }) => {
  const sos = await community.triggerSos();

  expect(sos).toMatchObject(NO_LOCATION);
  expect(sos).not.toHaveProperty('warnings');
});

test('the length limits of a trigger count code points', async ({ community }) => {
  const fields = { personName: '𠮷'.repeat(200), locationDescription: '🏠'.repeat(120) };

  expect(await community.triggerSos(fields)).toMatchObject(fields);
});

test.for([
  ['a blank name', { personName: ' ' }, { personName: 'Unknown member' }, 'personName'],
  ['no name', { personName: undefined }, { personName: 'Unknown member' }, 'personName'],
  ['a numeric name', { personName: 7 }, { personName: 'Unknown member' }, 'personName'],
  ['NUL in the name', { personName: 'A\0B' }, { personName: 'AB' }, 'personName'],
  [
    'a long name',
    { personName: `${'x'.repeat(199)}🆘🆘` },
    { personName: `${'x'.repeat(199)}🆘` },
    'personName',
  ],
  [
    'a combining accent across the length limit',
    { personName: `${'x'.repeat(199)}e\u0301` },
    { personName: 'x'.repeat(199) },
    'personName',
  ],
  [
    'a flag emoji across the length limit',
    { personName: `${'x'.repeat(199)}🇿🇦` },
    { personName: 'x'.repeat(199) },
    'personName',
  ],
  [
    'a long description',
    { locationDescription: 'x'.repeat(121) },
    { locationDescription: 'x'.repeat(120) },
    'locationDescription',
  ],
  [
    'an object as description',
    { locationDescription: {} },
    { locationDescription: null },
    'locationDescription',
  ],
  ['lat out of range', { lat: 91, lng: 2 }, NO_LOCATION, 'lat'],
  ['lng as a string', { lat: 1, lng: '2' }, NO_LOCATION, 'lng'],
  ['lat without lng', { lat: 1 }, NO_LOCATION, 'lng'],
  [
    'a negative accuracy',
    { lat: 1, lng: 2, accuracyM: -1 },
    { lat: 1, accuracyM: null },
    'accuracyM',
  ],
] as const)(
  'a trigger with %s is corrected, with a warning',
  async ([, fields, expectedFields, fieldName], { community }) => {
    const sos = await community.triggerSos(fields);

    expect(sos).toMatchObject(expectedFields);
    expect(sos.warnings).toEqual([expect.stringContaining(fieldName)]);
  }
);

test.for([
  { communityId: 'unknown', expectedStatus: 404 },
  { communityId: 'not valid\0', expectedStatus: 404 },
  { communityId: 7, expectedStatus: 400 },
  { communityId: undefined, expectedStatus: 400 },
])(
  'communityId $communityId is $expectedStatus',
  async ({ communityId, expectedStatus }, { server }) => {
    const response = await server.integration.triggerSos(randomUUID(), {
      communityId,
      personName: 'A',
    });

    expect(response.status).toBe(expectedStatus);
    expect(response.body).toHaveProperty('detail', expect.stringMatching(/^communityId: /));
  }
);

describe('a repeated trigger', () => {
  test('returns the stored event unchanged', async ({ server, sos }) => {
    const response = await server.integration.triggerSos(sos.id, { ...sos, personName: 'Other' });

    expect(response).toMatchObject({ status: 200, body: sos });
  });

  test('creates one event when the requests are concurrent', async ({ server, community }) => {
    const sosId = randomUUID();

    const responses = await runConcurrently(12, () =>
      server.integration.triggerSos(sosId, { communityId: community.id, personName: 'A' })
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 11 });
  });

  test('does not reopen a closed event', async ({ server, sos }) => {
    const cancelled = await server.integration.cancelSos(sos.id);

    expect(await server.integration.triggerSos(sos.id, sos)).toMatchObject({
      status: 409,
      body: { code: 'sos_closed', sos: cancelled.body },
    });
  });

  test('is refused under another community', async ({ server, sos }) => {
    const { id: communityId } = await server.createCommunity();

    expect((await server.integration.triggerSos(sos.id, { ...sos, communityId })).status).toBe(400);
  });
});
