import type { Queryable } from '../db/database.js';
import { buildOnDutyCountSql } from '../sessions/on-duty-queries.js';
import { createSosNotFoundError } from './errors.js';
import { SOS_EVENT_COLUMNS } from './event-columns.js';
import type { IntegrationSosEvent, SosEvent } from './schemas.js';

function requireEventRow<Row>([event]: Row[]): Row {
  if (!event) {
    throw createSosNotFoundError();
  }
  return event;
}

export async function getEvent(database: Queryable, sosId: string): Promise<SosEvent> {
  const { rows } = await database.query<SosEvent>({
    name: 'get-event',
    text: `SELECT ${SOS_EVENT_COLUMNS} FROM sos_events event WHERE event.id = $1`,
    values: [sosId],
  });
  return requireEventRow(rows);
}

export async function getEventWithCounts(
  database: Queryable,
  sosId: string
): Promise<IntegrationSosEvent> {
  const { rows } = await database.query<IntegrationSosEvent>({
    name: 'get-event-with-counts',
    text: `
      SELECT ${SOS_EVENT_COLUMNS},
        (SELECT count(*)::integer FROM alarm_receipts WHERE sos_id = event.id) AS "alertedCount",
        ${buildOnDutyCountSql('event.community_id')} AS "onDutyCount"
      FROM sos_events event WHERE event.id = $1`,
    values: [sosId],
  });
  return requireEventRow(rows);
}

function buildActiveEventsSql(communityIdSql: string): string {
  return `
    SELECT ${SOS_EVENT_COLUMNS} FROM sos_events event
    WHERE event.community_id = ${communityIdSql} AND event.status = 'active'
    ORDER BY event.triggered_at DESC`;
}

export async function listActiveEvents(
  database: Queryable,
  communityId: string
): Promise<SosEvent[]> {
  const { rows } = await database.query<SosEvent>({
    name: 'list-active-events',
    text: buildActiveEventsSql('$1'),
    values: [communityId],
  });
  return rows;
}

export async function listActiveEventsOfCommunities(
  database: Queryable,
  communityIds: string[]
): Promise<SosEvent[]> {
  const { rows } = await database.query<SosEvent>({
    name: 'list-active-events-of-communities',
    text: buildActiveEventsSql('ANY ($1::text[])'),
    values: [communityIds],
  });
  return rows;
}

export async function listRecentlyClosedEvents(
  database: Queryable,
  communityId: string
): Promise<SosEvent[]> {
  const { rows } = await database.query<SosEvent>({
    name: 'list-recently-closed-events',
    text: `
      SELECT ${SOS_EVENT_COLUMNS} FROM sos_events event
      WHERE event.community_id = $1 AND event.closed_at > now() - interval '12 hours'
      ORDER BY event.closed_at DESC LIMIT 50`,
    values: [communityId],
  });
  return rows;
}
