import type { Queryable } from '../db/database.js';

/** The sessions in `callerIdsSql` always count: their last activity may not be flushed yet. */
export function buildOnDutyCountSql(
  communityIdSql: string,
  callerIdsSql = 'ARRAY[]::uuid[]'
): string {
  return `(
    SELECT count(*)::integer FROM guard_sessions peer
    WHERE peer.community_id = ${communityIdSql} AND peer.status = 'active'
      AND (peer.last_seen_at > now() - interval '90 seconds' OR peer.id = ANY (${callerIdsSql}))
  )`;
}

export async function countOnDutyByCommunity(
  database: Queryable,
  communityIds: string[],
  callerIds: string[] = []
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ id: string; count: number }>({
    name: 'count-on-duty-by-community',
    text: `
      SELECT community.id, ${buildOnDutyCountSql('community.id', '$2')} AS count
      FROM communities community WHERE community.id = ANY ($1::text[])`,
    values: [communityIds, callerIds],
  });
  return new Map(rows.map(({ id, count }) => [id, count]));
}

export async function updateLastSeen(database: Queryable, sessionIds: string[]): Promise<void> {
  await database.query({
    text: `
      UPDATE guard_sessions SET last_seen_at = now()
      WHERE id = ANY (ARRAY(
        SELECT id FROM guard_sessions WHERE id = ANY ($1) AND status = 'active'
        ORDER BY id FOR NO KEY UPDATE
      ))`,
    values: [sessionIds],
  });
}
