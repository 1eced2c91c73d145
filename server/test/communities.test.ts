import { expect } from 'vitest';

import { test } from './support/fixtures.js';

test('a repeated PUT updates the community', async ({ server, community, guard }) => {
  const update = { name: "L'Étoile; DROP TABLE", subscriptionActive: false };

  const response = await server.integration.upsertCommunity(community.id, update);

  expect(response).toMatchObject({ status: 200, body: { id: community.id, ...update } });
  expect((await guard.getSession()).body.communityName).toBe(update.name);
});

test('a blank name is 400', async ({ server }) => {
  const response = await server.integration.upsertCommunity('a', {
    name: ' ',
    subscriptionActive: true,
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});
