import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';
import { assert, expect } from 'vitest';

import type { Problem } from '../src/http/problem-schema.js';
import { type SosEvent, sosEventSchema } from '../src/sos/schemas.js';
import type { GuardClient } from './support/api-clients.js';
import { runConcurrently } from './support/async.js';
import { fillPath, OPERATIONS } from './support/contract.js';
import { test } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { type Action, SosModel } from './support/sos-model.js';
import type { TestServer } from './support/test-server.js';

const SEED = 20_270_109;
const TEST_OPTIONS = { timeout: 240_000 };

const latitudeArbitrary = fc.integer({ min: -110, max: 110 });

/** Actions that end an event or a session are rare, so that sequences reach deep states. */
const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constantFrom('trigger', 'respond') }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constantFrom('arrive', 'withdraw', 'receipt') }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('position', 'personLocation'),
      lat: latitudeArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('flag'),
      flag: fc.constantFrom('medicalNeeded', 'policeNeeded'),
      value: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('resolve', 'cancel', 'signOut', 'revoke') }),
  }
);

const stepsArbitrary = fc.array(
  fc.record({ action: actionArbitrary, guardIndex: fc.nat(2), eventIndex: fc.nat(1) }),
  { maxLength: 80, size: 'max' }
);

interface Target {
  integration: TestServer['integration'];
  community: { id: string; pinId: string };
  guard: GuardClient;
  sosId: string;
}

function sendAction(action: Action, { integration, community, guard, sosId }: Target) {
  switch (action.type) {
    case 'trigger':
      return integration.triggerSos(sosId, { communityId: community.id, personName: 'Thandi' });
    case 'personLocation':
      return integration.updateLocation(sosId, { lat: action.lat, lng: 0, accuracyM: 5 });
    case 'cancel':
      return integration.cancelSos(sosId);
    case 'revoke':
      return integration.revokePin(community.pinId);
    case 'respond':
      return guard.setState(sosId, 'responding');
    case 'arrive':
      return guard.setState(sosId, 'arrived');
    case 'withdraw':
      return guard.withdrawResponse(sosId);
    case 'position':
      return guard.sendPosition(sosId, { lat: action.lat, lng: 0 });
    case 'flag':
      return guard.setFlags(sosId, { [action.flag]: action.value });
    case 'resolve':
      return guard.resolveSos(sosId);
    case 'receipt':
      return guard.sendReceipt(sosId);
    case 'signOut':
      return guard.endSession();
  }
}

function assertValidSuccessor(previous: SosEvent | undefined, current: SosEvent) {
  if (previous && !isDeepStrictEqual(previous, current)) {
    expect(previous.status).toBe('active');
    expect(current.version).toBeGreaterThan(previous.version);
  }
}

test('any sequence of calls matches SosModel', TEST_OPTIONS, async ({ server }) => {
  const { integration } = server;
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const community = await server.createCommunity();
    const guards = await runConcurrently(3, () => community.createGuard());
    const model = new SosModel(guards.map((guard) => guard.sessionId));
    const previousEvents = new Map<string, SosEvent>();

    for (const { action, guardIndex, eventIndex } of steps) {
      const guard = guards[guardIndex];
      assert(guard);
      const sosId = `${community.id}-${eventIndex}`;

      const { status, body } = await sendAction(action, { integration, community, guard, sosId });

      const outcome = status < 300 ? 'success' : (body as Problem).code;
      expect(outcome).toBe(model.applyAction(action, sosId, guard.sessionId));
      for (const [id, expectedEvent] of model.events) {
        const event = sosEventSchema.parse(await getBody(integration.getSos(id)));
        expect(event).toMatchObject(expectedEvent);
        assertValidSuccessor(previousEvents.get(id), event);
        previousEvents.set(id, event);
      }
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
  fc.double({ min: -90, max: 90 }),
  fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\ud83d', '🚓', "'", '\\'), maxLength: 250 }),
  fc.string({ unit: 'binary', maxLength: 250, size: 'max' }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString())
);

/** Valid for every operation. Each run replaces a few fields with arbitrary values. */
const VALID_FIELDS = {
  pin: '000000',
  name: 'Acacia Ridge',
  subscriptionActive: true,
  label: 'Night shift',
  deviceLabel: 'Gate 2',
  pushDeviceId: 'device',
  criticalAlertsEnabled: true,
  personName: 'Thandi',
  locationDescription: 'House 14',
  lat: 1,
  lng: 2,
  accuracyM: 3,
  recordedAt: null,
  state: 'responding',
  medicalNeeded: true,
  policeNeeded: true,
  note: 'All safe',
};

const bodyArbitrary = fc
  .dictionary(fc.constantFrom(...Object.keys(VALID_FIELDS)), valueArbitrary, {
    minKeys: 2,
    maxKeys: 8,
  })
  .map((fields) => ({ ...VALID_FIELDS, ...fields }));

test(
  'no field value causes a 500, and a refused call changes nothing',
  TEST_OPTIONS,
  async ({ server, community, guard }) => {
    const writes = OPERATIONS.filter(({ method }) => !['GET', 'DELETE'].includes(method));
    const property = fc.asyncProperty(
      fc.constantFrom(...writes),
      bodyArbitrary,
      async (operation, fields) => {
        const sos = await getBody(guard.setState((await community.triggerSos()).id, 'responding'));
        const { method, pathTemplate, credential } = operation;
        const client = credential === 'integrationApiKey' ? server.integration : guard;
        const path = fillPath(
          pathTemplate,
          pathTemplate.includes('{sosId}') ? sos.id : community.id
        );

        const { status } = await client.sendRequest(method, path, {
          ...fields,
          communityId: community.id,
        });

        expect(status).toBeLessThan(500);
        if (status >= 400) {
          expect(await getBody(guard.getSos(sos.id))).toEqual(sos);
        }
      }
    );

    await fc.assert(property, { seed: SEED, numRuns: 300 });
  }
);

test('only communityId can make a trigger fail', TEST_OPTIONS, async ({ community }) => {
  const property = fc.asyncProperty(bodyArbitrary, async (fields) => {
    expect((await community.triggerSos(fields)).status).toBe('active');
  });

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
