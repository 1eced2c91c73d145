import { describe, expect } from 'vitest';

import { test } from './support/fixtures.js';

const POSITION = { lat: -26.2, lng: 28.1 };
const INVALID_TRANSITION = { status: 409, body: { code: 'invalid_transition' } };

describe('a guard who is not responding', () => {
  test('responds without a position', async ({ guard, sos }) => {
    expect((await guard.setState(sos.id, 'responding')).body).toMatchObject({
      version: 2,
      responders: [
        {
          sessionId: guard.sessionId,
          label: 'Gate 2',
          state: 'responding',
          lat: null,
          lng: null,
          arrivedAt: null,
        },
      ],
    });
  });

  test('cannot arrive', async ({ guard, sos }) => {
    expect(await guard.setState(sos.id, 'arrived')).toMatchObject(INVALID_TRANSITION);
  });

  test('cannot send a position', async ({ guard, sos }) => {
    expect(await guard.sendPosition(sos.id, POSITION)).toMatchObject(INVALID_TRANSITION);
    expect((await guard.getSos(sos.id)).body).toEqual(sos);
  });

  test('changes nothing by withdrawing', async ({ guard, sos }) => {
    expect(await guard.withdrawResponse(sos.id)).toMatchObject({ status: 200, body: sos });
  });
});

describe('a responding guard', () => {
  test.beforeEach(async ({ guard, sos }) => {
    await guard.setState(sos.id, 'responding');
  });

  test('changes nothing by responding again', async ({ guard, sos }) => {
    const expected = await guard.getSos(sos.id);

    expect((await guard.setState(sos.id, 'responding')).body).toEqual(expected.body);
  });

  test('arrives', async ({ guard, sos }) => {
    const { body } = await guard.setState(sos.id, 'arrived');

    expect(body).toMatchObject({ version: 3, responders: [{ state: 'arrived' }] });
    expect(body.responders[0]?.arrivedAt).toBe(body.responders[0]?.updatedAt);
  });

  test('withdraws', async ({ guard, sos }) => {
    expect((await guard.withdrawResponse(sos.id)).body).toMatchObject({
      version: 3,
      responders: [],
    });
  });

  test('shares a position with the main app', async ({ server, guard, sos }) => {
    expect((await guard.sendPosition(sos.id, POSITION)).status).toBe(204);

    expect((await server.integration.getSos(sos.id)).body).toMatchObject({
      version: 3,
      responders: [POSITION],
    });
  });

  test('changes updatedAt with an identical position', async ({ database, guard, sos }) => {
    const staleTimestamp = '2020-01-01T00:00:00.000Z';
    await guard.sendPosition(sos.id, POSITION);
    await database.queryRows('UPDATE responders SET updated_at = $2 WHERE sos_id = $1', [
      sos.id,
      staleTimestamp,
    ]);

    await guard.sendPosition(sos.id, POSITION);

    const { body } = await guard.getSos(sos.id);
    expect(body.version).toBe(4);
    expect(body.responders[0]?.updatedAt).not.toBe(staleTimestamp);
  });

  test('is sorted before later responders', async ({ community, guard, sos }) => {
    await (await community.createGuard({ deviceLabel: 'A' })).setState(sos.id, 'responding');

    const { body } = await guard.setState(sos.id, 'arrived');

    expect(body.responders).toMatchObject([{ label: 'Gate 2' }, { label: 'A' }]);
  });
});

describe('an arrived guard', () => {
  test.beforeEach(async ({ guard, sos }) => {
    await guard.setState(sos.id, 'responding');
    await guard.setState(sos.id, 'arrived');
  });

  test.for(['responding', 'arrived'])(
    'changes nothing by sending %s',
    async (state, { guard, sos }) => {
      const expected = await guard.getSos(sos.id);

      expect((await guard.setState(sos.id, state)).body).toEqual(expected.body);
    }
  );

  test('cannot withdraw', async ({ guard, sos }) => {
    expect(await guard.withdrawResponse(sos.id)).toMatchObject(INVALID_TRANSITION);
  });

  test.for([
    { seconds: 100, expectedLat: POSITION.lat },
    { seconds: 120, expectedLat: null },
  ])(
    'has lat $expectedLat after a position $seconds s past arrival',
    async ({ seconds, expectedLat }, { database, guard, sos }) => {
      await database.queryRows(
        'UPDATE responders SET arrived_at = now() - make_interval(secs => $2) WHERE sos_id = $1',
        [sos.id, seconds]
      );

      expect((await guard.sendPosition(sos.id, POSITION)).status).toBe(204);

      expect((await guard.getSos(sos.id)).body.responders).toMatchObject([{ lat: expectedLat }]);
    }
  );
});

test.for([
  { deviceLabel: 'Gate 1', pinLabel: 'Night shift', expected: 'Gate 1' },
  { deviceLabel: undefined, pinLabel: 'Night shift', expected: 'Night shift' },
  { deviceLabel: undefined, pinLabel: undefined, expected: 'Guard' },
])(
  'device label $deviceLabel and PIN label $pinLabel show as $expected',
  async ({ deviceLabel, pinLabel, expected }, { server }) => {
    const community = await server.createCommunity(pinLabel);
    const guard = await community.createGuard({ deviceLabel });

    const { body } = await guard.setState((await community.triggerSos()).id, 'responding');

    expect(body.responders).toMatchObject([{ label: expected }]);
  }
);
