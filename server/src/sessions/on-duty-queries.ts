import type { Queryable } from '../db/database.js';

/** The session in `callerIdColumn` always counts: its latest activity may not be written yet. */
export function countOnDutySql(communityIdColumn: string, callerIdColumn = 'NULL'): string {
  return `(
    SELECT count(*)::integer FROM guard_sessions peer
    WHERE peer.community_id = ${communityIdColumn} AND peer.status = 'active'
      AND (peer.last_seen_at > now() - interval '90 seconds' OR peer.id = ${callerIdColumn})
  )`;
}

export async function countOnDutyByCommunity(
  database: Queryable,
  communityIds: string[]
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ id: string; count: number }>({
    name: 'count-on-duty-by-community',
    text: `
      SELECT community.id, ${countOnDutySql('community.id')} AS count
      FROM communities community WHERE community.id = ANY ($1::text[])`,
    values: [communityIds],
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
