import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';

describe('flags', () => {
  test('an update sets only the given flag', async ({ guard, sos }) => {
    await guard.setFlags(sos.id, { medicalNeeded: true, policeNeeded: true });

    const { body } = await guard.setFlags(sos.id, { policeNeeded: false });

    expect(body).toMatchObject({ version: 3, medicalNeeded: true, policeNeeded: false });
  });

  test('a repeated update changes nothing', async ({ guard, sos }) => {
    const first = await guard.setFlags(sos.id, { medicalNeeded: true });

    expect((await guard.setFlags(sos.id, { medicalNeeded: true })).body).toEqual(first.body);
  });

  test('a value that is not a boolean is refused', async ({ guard, sos }) => {
    expect((await guard.setFlags(sos.id, { medicalNeeded: 'false' })).status).toBe(400);
  });
});

describe('resolving', () => {
  test('records the guard and the note', async ({ guard, sos }) => {
    const { body } = await guard.resolveSos(sos.id, { note: ' False alarm\nAll safe ' });

    expect(body).toMatchObject({
      version: 2,
      status: 'resolved',
      resolvedBySessionId: guard.sessionId,
      resolvedByLabel: 'Gate 2',
      resolveNote: 'False alarm\nAll safe',
      cancelledAt: null,
    });
    expect(body.resolvedAt).not.toBeNull();
  });

  test('accepts a note that ends with an unpaired surrogate', async ({ guard, sos }) => {
    const note = `${'x'.repeat(199)}🚑`.slice(0, 200);

    expect((await guard.resolveSos(sos.id, { note })).body.resolveNote).toBe('x'.repeat(199));
  });

  test('with a note above 200 characters leaves the event active', async ({ guard, sos }) => {
    expect((await guard.resolveSos(sos.id, { note: 'x'.repeat(201) })).status).toBe(400);
    expect((await guard.getSos(sos.id)).body).toEqual(sos);
  });

  test('again is 409 with resolvedBySessionId', async ({ guard, sos }) => {
    await guard.resolveSos(sos.id);

    expect(await guard.resolveSos(sos.id)).toMatchObject({
      status: 409,
      body: { sos: { resolvedBySessionId: guard.sessionId } },
    });
  });
});

describe('cancelling', () => {
  test('closes the event', async ({ server, sos }) => {
    const { body } = await server.integration.cancelSos(sos.id);

    expect(body).toMatchObject({ version: 2, status: 'cancelled', resolvedAt: null });
    expect(body.cancelledAt).not.toBeNull();
  });

  test('is idempotent', async ({ server, sos }) => {
    const { body } = await server.integration.cancelSos(sos.id);

    expect(await server.integration.cancelSos(sos.id)).toMatchObject({ status: 200, body });
  });

  test('a resolved event is 409', async ({ server, guard, sos }) => {
    const resolved = await guard.resolveSos(sos.id);

    expect(await server.integration.cancelSos(sos.id)).toMatchObject({
      status: 409,
      body: { code: 'sos_closed', sos: resolved.body },
    });
  });

  test('an unknown event is 404', async ({ server }) => {
    expect((await server.integration.cancelSos('unknown')).status).toBe(404);
  });
});

test.for([
  ['PUT', 'responder', { state: 'arrived' }],
  ['DELETE', 'responder', undefined],
  ['POST', 'location', { lat: 1, lng: 2 }],
  ['PATCH', 'flags', { policeNeeded: true }],
  ['POST', 'resolve', {}],
] as const)(
  '%s %s on a closed event is 409 with the unchanged event',
  async ([method, resource, body], { server, guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    const cancelled = await server.integration.cancelSos(sos.id);

    expect(await guard.sendRequest(method, `/sos/${sos.id}/${resource}`, body)).toMatchObject({
      status: 409,
      body: { code: 'sos_closed', sos: cancelled.body },
    });
  }
);
