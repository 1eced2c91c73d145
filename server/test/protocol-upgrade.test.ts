import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { expect } from 'vitest';

import { DEVELOPMENT_SECRETS } from '../dev/secrets.js';
import { test as baseTest } from './support/fixtures.js';

/** Java's HttpClient sends these by default over plain HTTP. `fetch` cannot send them. */
const H2C_UPGRADE_HEADERS = {
  Connection: 'Upgrade, HTTP2-Settings',
  Upgrade: 'h2c',
  'HTTP2-Settings': 'AAMAAABkAAQCAAAAAAIAAAAA',
};

const test = baseTest.extend('triggerWithUpgrade', ({ server, community }) => async () => {
  const request = createRequest(`${server.url}/integration/sos/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      ...H2C_UPGRADE_HEADERS,
      Authorization: `Bearer ${DEVELOPMENT_SECRETS.INTEGRATION_API_KEY}`,
    },
  }).end(JSON.stringify({ communityId: community.id, personName: 'Zoë' }));
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return {
    status: response.statusCode,
    text: await readText(response),
    isConnectionReused: request.reusedSocket,
  };
});

test('a trigger that offers an h2c upgrade is served over HTTP/1.1', async ({
  triggerWithUpgrade,
}) => {
  const { status, text } = await triggerWithUpgrade();

  expect(status).toBe(201);
  expect(JSON.parse(text)).toMatchObject({ personName: 'Zoë' });
});

test('a connection stays usable after a declined upgrade', async ({ triggerWithUpgrade }) => {
  await triggerWithUpgrade();

  expect(await triggerWithUpgrade()).toMatchObject({ status: 201, isConnectionReused: true });
});
