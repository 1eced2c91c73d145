import type { Queryable } from '../db/database.js';
import type { PushRecipient } from './push-sender.js';

const SELECT_ACTIVE_RECIPIENTS = `
  SELECT device.id AS "pushDeviceId", session.critical_alerts_enabled AS "criticalAlertsEnabled"
  FROM guard_sessions session JOIN push_devices device ON device.session_id = session.id
  WHERE session.status = 'active'`;

/** Assigns `pushDeviceId` to `sessionId`, unless it is assigned to a newer session. */
export async function assignPushDevice(
  transaction: Queryable,
  sessionId: string,
  pushDeviceId: string
): Promise<void> {
  await transaction.query({
    text: `
      INSERT INTO push_devices AS device (id, session_id) VALUES ($1, $2)
      ON CONFLICT (id) DO UPDATE SET session_id = $2
      WHERE NOT EXISTS (
        SELECT FROM guard_sessions assigned_session, guard_sessions requesting_session
        WHERE assigned_session.id = device.session_id AND requesting_session.id = $2
          AND assigned_session.created_at > requesting_session.created_at
      )`,
    values: [pushDeviceId, sessionId],
  });
}

export async function deletePushDevicesOfSessions(
  transaction: Queryable,
  sessionIds: string[]
): Promise<void> {
  await transaction.query({
    text: 'DELETE FROM push_devices WHERE session_id = ANY ($1)',
    values: [sessionIds],
  });
}

export async function deletePushDevices(
  database: Queryable,
  pushDeviceIds: string[]
): Promise<void> {
  await database.query({
    text: 'DELETE FROM push_devices WHERE id = ANY ($1)',
    values: [pushDeviceIds],
  });
}

export async function listRecipientsWithoutReceipt(
  database: Queryable,
  sosId: string,
  communityId: string
): Promise<PushRecipient[]> {
  const { rows } = await database.query<PushRecipient>({
    name: 'list-recipients-without-receipt',
    text: `${SELECT_ACTIVE_RECIPIENTS} AND session.community_id = $2
      AND NOT EXISTS (SELECT FROM alarm_receipts WHERE sos_id = $1 AND session_id = session.id)`,
    values: [sosId, communityId],
  });
  return rows;
}

export async function findRecipient(
  database: Queryable,
  sessionId: string
): Promise<PushRecipient | undefined> {
  const { rows } = await database.query<PushRecipient>({
    text: `${SELECT_ACTIVE_RECIPIENTS} AND session.id = $1`,
    values: [sessionId],
  });
  return rows[0];
}
