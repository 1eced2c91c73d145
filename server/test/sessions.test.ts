import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';

test('a guard reads its session', async ({ community, guard }) => {
  expect((await guard.getSession()).body).toMatchObject({
    sessionId: guard.sessionId,
    communityName: community.name,
    deviceLabel: 'Gate 2',
    onDutyCount: 1,
  });
});

test('pushEnabled is false without a relay', async ({ guard }) => {
  expect((await guard.updateSession({ pushDeviceId: 'device' })).body.pushEnabled).toBe(false);
});

describe('the device label', () => {
  test.for([
    { description: 'is trimmed', input: `  ${'é'.repeat(30)} `, expected: 'é'.repeat(30) },
    { description: 'keeps emoji', input: '🚓'.repeat(15), expected: '🚓'.repeat(15) },
    { description: 'drops an unpaired surrogate', input: 'Gate 🚓'.slice(0, -1), expected: 'Gate' },
    { description: 'is cleared by blank text', input: '  ', expected: null },
    { description: 'is cleared by null', input: null, expected: null },
    { description: 'is kept when absent', input: undefined, expected: 'Gate 2' },
  ])('$description', async ({ input, expected }, { guard }) => {
    expect((await guard.updateSession({ deviceLabel: input })).body.deviceLabel).toBe(expected);
  });

  test('is refused above 30 characters, with the field and limit named', async ({ guard }) => {
    const response = await guard.updateSession({ deviceLabel: 'x'.repeat(31) });

    expect(response.status).toBe(400);
    expect(response.body).toHaveProperty('detail', expect.stringMatching(/^deviceLabel: .*30/));
  });

  test('is refused with a NUL character', async ({ guard }) => {
    expect((await guard.updateSession({ deviceLabel: 'a\0b' })).status).toBe(400);
  });

  test('replaces the responder label on an active event', async ({ guard, sos }) => {
    await guard.setState(sos.id, 'responding');

    await guard.updateSession({ deviceLabel: 'Patrol' });

    expect((await guard.getSos(sos.id)).body).toMatchObject({
      version: 3,
      responders: [{ label: 'Patrol' }],
    });
  });

  test('does not change a closed event', async ({ guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    const resolved = await guard.resolveSos(sos.id);

    await guard.updateSession({ deviceLabel: 'Patrol' });

    expect((await guard.getSos(sos.id)).body).toEqual(resolved.body);
  });
});

describe('signing out', () => {
  test('invalidates the token', async ({ guard }) => {
    expect((await guard.endSession()).status).toBe(204);

    expect(await guard.getSession()).toMatchObject({
      status: 401,
      body: { code: 'invalid_token' },
    });
  });

  test('closes the socket with 4401', async ({ guard }) => {
    const socket = await guard.connectSocket();

    await guard.endSession();

    expect(await socket.waitForClose()).toBe(4401);
    expect(socket.messages.at(-1)).toEqual({ type: 'session.ended', reason: 'signed_out' });
  });

  test('leaves another session of the PIN connected', async ({ community, guard }) => {
    const socket = await (await community.createGuard()).connectSocket();

    await guard.endSession();
    const sos = await community.triggerSos();

    expect(await socket.waitForEvent(sos)).toEqual(sos);
  });

  test('removes a responding record', async ({ server, guard, sos }) => {
    await guard.setState(sos.id, 'responding');

    await guard.endSession();

    expect((await server.integration.getSos(sos.id)).body).toMatchObject({
      version: 3,
      responders: [],
    });
  });

  test('keeps an arrived record', async ({ server, guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    const arrived = await guard.setState(sos.id, 'arrived');

    await guard.endSession();

    expect((await server.integration.getSos(sos.id)).body).toMatchObject(arrived.body);
  });

  test('keeps a responding record on a closed event', async ({ server, guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    const resolved = await guard.resolveSos(sos.id);

    await guard.endSession();

    expect((await server.integration.getSos(sos.id)).body).toMatchObject(resolved.body);
  });
});
