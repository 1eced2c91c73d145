import { describe, expect } from 'vitest';

import { DEVELOPMENT_SECRETS } from '../dev/secrets.js';
import { fillPath, OPERATIONS } from './support/contract.js';
import { test } from './support/fixtures.js';
import { sendRequest } from './support/http-client.js';
import { openSocket } from './support/socket-client.js';

const INVALID_TOKEN = { status: 401, body: { code: 'invalid_token' } };

const guardOperations = OPERATIONS.filter(({ credential }) => credential === 'sessionToken');
const eventOperations = guardOperations.filter(({ pathTemplate }) =>
  pathTemplate.includes('{sosId}')
);
const integrationOperations = OPERATIONS.filter(
  ({ credential }) => credential === 'integrationApiKey'
);

/** Returns a body that every guard operation accepts. */
function getValidBody(method: string) {
  return method === 'GET' ? undefined : { state: 'responding', lat: 1, lng: 2, policeNeeded: true };
}

describe.for(guardOperations)('$method $pathTemplate', ({ method, pathTemplate }) => {
  const path = fillPath(pathTemplate, 'id');

  test('refuses a request without a token', async ({ server }) => {
    expect(await sendRequest(server.url, method, path)).toMatchObject(INVALID_TOKEN);
  });

  test('refuses the integration API key', async ({ server }) => {
    expect(await server.integration.sendRequest(method, path)).toMatchObject(INVALID_TOKEN);
  });

  test('refuses a session of a revoked PIN', async ({ server, community, guard }) => {
    await server.integration.revokePin(community.pinId);

    expect(await guard.sendRequest(method, path)).toMatchObject({
      status: 403,
      body: { code: 'pin_revoked' },
    });
  });
});

describe.for(integrationOperations)('$method $pathTemplate', ({ method, pathTemplate }) => {
  const path = fillPath(pathTemplate, 'id');

  test('refuses a request without a key', async ({ server }) => {
    expect(await sendRequest(server.url, method, path)).toMatchObject(INVALID_TOKEN);
  });

  test('refuses a session token', async ({ guard }) => {
    expect(await guard.sendRequest(method, path)).toMatchObject(INVALID_TOKEN);
  });
});

describe.for(eventOperations)(
  '$method $pathTemplate from another community',
  ({ method, pathTemplate }) => {
    test('changes nothing', async ({ server, sos }) => {
      const otherGuard = await (await server.createCommunity()).createGuard();

      const response = await otherGuard.sendRequest(
        method,
        fillPath(pathTemplate, sos.id),
        getValidBody(method)
      );

      expect(response.status).toBe(404);
      expect((await server.integration.getSos(sos.id)).body).toMatchObject({
        ...sos,
        alertedCount: 0,
      });
    });

    test('returns the same problem for a closed and an unknown event', async ({ server, sos }) => {
      const otherGuard = await (await server.createCommunity()).createGuard();
      await server.integration.cancelSos(sos.id);
      const getProblem = async (sosId: string) =>
        (await otherGuard.sendRequest(method, fillPath(pathTemplate, sosId), getValidBody(method)))
          .body;

      expect(await getProblem(sos.id)).toEqual(await getProblem('unknown'));
    });
  }
);

test.for(['active', 'closed'])(
  "the %s list omits another community's events",
  async (status, { server, community, sos }) => {
    await community.triggerSos();
    await server.integration.cancelSos(sos.id);
    const otherGuard = await (await server.createCommunity()).createGuard();

    expect((await otherGuard.listSos(status)).body.events).toEqual([]);
  }
);

test("a snapshot omits another community's events", async ({ server, community }) => {
  await community.triggerSos();
  const otherGuard = await (await server.createCommunity()).createGuard();

  expect((await otherGuard.connectSocket()).snapshot.events).toEqual([]);
});

test("a socket gets no update of another community's event", async ({
  server,
  community,
  guard,
}) => {
  await guard.connectSocket();
  const otherCommunity = await server.createCommunity();
  const otherSocket = await (await otherCommunity.createGuard()).connectSocket();

  await community.triggerSos();
  const laterSos = await otherCommunity.triggerSos();
  await otherSocket.waitForEvent(laterSos);

  expect(otherSocket.getUpdatedEvents()).toEqual([laterSos]);
});

test('the socket refuses the integration API key', async ({ server }) => {
  const socket = await openSocket(server.url);

  socket.sendAuth(DEVELOPMENT_SECRETS.INTEGRATION_API_KEY);

  expect(await socket.waitForClose()).toBe(4401);
});
