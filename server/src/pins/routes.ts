import type { Router } from 'express';

import { assertCommunityExists } from '../communities/queries.js';
import { communityParamsSchema } from '../communities/schemas.js';
import type { ServerContext } from '../context.js';
import { parseBody, parseIds } from '../http/validation.js';
import { listPins } from './queries.js';
import { issuePinRequestSchema, pinParamsSchema } from './schemas.js';
import { issuePin, revokePin } from './service.js';

export function addPinRoutes(router: Router, { databases, pinHasher }: ServerContext): void {
  const database = databases.integration;

  router.post('/integration/communities/:communityId/pins', async (request, response) => {
    const { communityId } = parseIds(communityParamsSchema, request.params);
    const { label = null } = parseBody(issuePinRequestSchema, request);
    response.status(201).json(await issuePin(database, pinHasher, { communityId, label }));
  });

  router.get('/integration/communities/:communityId/pins', async (request, response) => {
    const { communityId } = parseIds(communityParamsSchema, request.params);
    await assertCommunityExists(database, communityId);
    response.json(await listPins(database, communityId));
  });

  router.post('/integration/pins/:pinId/revoke', async (request, response) => {
    const { pinId } = parseIds(pinParamsSchema, request.params);
    response.json(await revokePin(database, pinId));
  });
}
