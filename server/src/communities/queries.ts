import type { Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';
import type { Community } from './schemas.js';

export async function upsertCommunity(database: Queryable, community: Community): Promise<void> {
  await database.query({
    text: `
      INSERT INTO communities (id, name, subscription_active) VALUES ($1, $2, $3)
      ON CONFLICT (id) DO UPDATE
      SET name = excluded.name, subscription_active = excluded.subscription_active`,
    values: [community.id, community.name, community.subscriptionActive],
  });
}

export async function assertCommunityExists(
  database: Queryable,
  communityId: string
): Promise<void> {
  const { rowCount } = await database.query({
    text: 'SELECT FROM communities WHERE id = $1',
    values: [communityId],
  });
  if (rowCount === 0) {
    throw new ApiError('not_found', 'communityId: no such community');
  }
}
