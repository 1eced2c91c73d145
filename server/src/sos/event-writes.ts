import type { Queryable } from '../db/database.js';
import { ENQUEUE_SOS_PUSH_JOBS } from '../push/sos-push-task.js';
import type { LockedSession } from '../sessions/queries.js';
import { SOS_EVENT_COLUMNS } from './event-columns.js';
import type { FlagsUpdate, PersonLocation, SosEvent } from './schemas.js';
import type { TriggerFields } from './trigger-fields.js';

export interface NewEvent extends TriggerFields {
  id: string;
  communityId: string;
}

/**
 * Stores the event, enqueues its push jobs and notifies the listeners in one statement. Returns
 * undefined if the id is in use or the community is unknown.
 */
export async function insertEvent(
  database: Queryable,
  event: NewEvent,
  isPushEnabled: boolean
): Promise<SosEvent | undefined> {
  const { rows } = await database.query<SosEvent>({
    name: 'insert-event',
    // PostgreSQL evaluates `push_jobs` only because the final SELECT reads its one row.
    text: `
      WITH event AS (
        INSERT INTO sos_events (
          id, community_id, person_name, location_description,
          lat, lng, accuracy_m, location_updated_at
        )
        SELECT $1, id, $3, $4, $5::float8, $6, $7, CASE WHEN $5 IS NOT NULL THEN now() END
        FROM communities WHERE id = $2
        ON CONFLICT DO NOTHING
        RETURNING *
      ), push_jobs AS MATERIALIZED (
        SELECT CASE WHEN $8 THEN (${ENQUEUE_SOS_PUSH_JOBS}) END FROM event
      )
      SELECT ${SOS_EVENT_COLUMNS} FROM event, push_jobs`,
    values: [
      event.id,
      event.communityId,
      event.personName,
      event.locationDescription,
      event.lat,
      event.lng,
      event.accuracyM,
      isPushEnabled,
    ],
  });
  return rows[0];
}

/** Returns the event's status, or undefined if the community has no such event. */
export async function lockEvent(
  transaction: Queryable,
  sosId: string,
  communityId: string
): Promise<SosEvent['status'] | undefined> {
  const { rows } = await transaction.query<Pick<SosEvent, 'status'>>({
    name: 'lock-event',
    text: 'SELECT status FROM sos_events WHERE id = $1 AND community_id = $2 FOR NO KEY UPDATE',
    values: [sosId, communityId],
  });
  return rows[0]?.status;
}

export async function updateEventFlags(
  transaction: Queryable,
  sosId: string,
  { medicalNeeded, policeNeeded }: FlagsUpdate
): Promise<void> {
  await transaction.query({
    name: 'update-event-flags',
    text: `
      UPDATE sos_events SET
        medical_needed = coalesce($2, medical_needed),
        police_needed = coalesce($3, police_needed),
        version = version + 1
      WHERE id = $1 AND (medical_needed <> $2 OR police_needed <> $3)`,
    values: [sosId, medicalNeeded, policeNeeded],
  });
}

export async function markEventResolved(
  transaction: Queryable,
  sosId: string,
  session: LockedSession,
  note: string | null
): Promise<void> {
  await transaction.query({
    name: 'mark-event-resolved',
    text: `
      UPDATE sos_events SET
        status = 'resolved', closed_at = statement_timestamp(),
        resolved_by_session_id = $2, resolved_by_label = $3, resolve_note = $4,
        version = version + 1
      WHERE id = $1`,
    values: [sosId, session.id, session.displayLabel, note],
  });
}

export async function cancelActiveEvent(database: Queryable, sosId: string): Promise<void> {
  await database.query({
    name: 'cancel-active-event',
    text: `
      UPDATE sos_events SET status = 'cancelled', closed_at = now(), version = version + 1
      WHERE id = $1 AND closed_at IS NULL`,
    values: [sosId],
  });
}

/** Returns false if the event is unknown or closed, or has a newer location update. */
export async function updateActiveEventLocation(
  database: Queryable,
  sosId: string,
  { lat, lng, accuracyM, recordedAt }: PersonLocation
): Promise<boolean> {
  const { rowCount } = await database.query({
    name: 'update-active-event-location',
    // `least` ignores NULL, so an absent `recordedAt` also counts as now.
    text: `
      UPDATE sos_events SET
        lat = $2, lng = $3, accuracy_m = $4,
        location_updated_at = fix.recorded_at, has_location_update = true,
        version = version + 1
      FROM (SELECT least($5, date_trunc('milliseconds', now())) AS recorded_at) fix
      WHERE id = $1 AND closed_at IS NULL
        AND (NOT has_location_update OR location_updated_at <= fix.recorded_at)`,
    values: [sosId, lat, lng, accuracyM, recordedAt],
  });
  return rowCount === 1;
}
