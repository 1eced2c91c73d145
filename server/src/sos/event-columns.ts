import { formatTimestampSql } from '../db/sql.js';

const CLOSED_AT = formatTimestampSql('event.closed_at');

const RESPONDERS = `(
  SELECT coalesce(json_agg(json_build_object(
    'sessionId', responder.session_id,
    'label', responder.label,
    'state', responder.state,
    'lat', responder.lat,
    'lng', responder.lng,
    'updatedAt', ${formatTimestampSql('responder.updated_at')},
    'startedAt', ${formatTimestampSql('responder.started_at')},
    'arrivedAt', ${formatTimestampSql('responder.arrived_at')}
  ) ORDER BY responder.started_at, responder.session_id), '[]')
  FROM responders responder WHERE responder.sos_id = event.id
)`;

/**
 * Selects an `SosEvent` from `sos_events AS event`. One statement reads the event and its
 * responders, so both belong to the same `version`.
 *
 * Do not use it in a statement that can wait for the event's row lock: after the wait, PostgreSQL
 * re-reads the event but not its responders.
 */
export const SOS_EVENT_COLUMNS = `
  event.id,
  event.community_id AS "communityId",
  event.version,
  event.person_name AS "personName",
  event.status,
  ${formatTimestampSql('event.triggered_at')} AS "triggeredAt",
  event.lat,
  event.lng,
  event.accuracy_m AS "accuracyM",
  ${formatTimestampSql('event.location_updated_at')} AS "locationUpdatedAt",
  event.location_description AS "locationDescription",
  event.medical_needed AS "medicalNeeded",
  event.police_needed AS "policeNeeded",
  event.resolved_by_session_id AS "resolvedBySessionId",
  event.resolved_by_label AS "resolvedByLabel",
  CASE WHEN event.status = 'resolved' THEN ${CLOSED_AT} END AS "resolvedAt",
  event.resolve_note AS "resolveNote",
  CASE WHEN event.status = 'cancelled' THEN ${CLOSED_AT} END AS "cancelledAt",
  ${RESPONDERS} AS responders`;
