import type { Router } from 'express';

import type { ServerContext } from '../context.js';
import { parseBody, parseIds } from '../http/validation.js';
import { upsertCommunity } from './queries.js';
import { type Community, communityParamsSchema, communityUpdateSchema } from './schemas.js';

export function addCommunityRoutes(router: Router, { databases }: ServerContext): void {
  router.put('/integration/communities/:communityId', async (request, response) => {
    const { communityId } = parseIds(communityParamsSchema, request.params);
    const community: Community = { id: communityId, ...parseBody(communityUpdateSchema, request) };
    await upsertCommunity(databases.integration, community);
    response.json(community);
  });
}
