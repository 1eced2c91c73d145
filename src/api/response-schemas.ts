// Every response is validated, because it can come from a proxy or a captive portal instead of the
// server. The annotations make `tsc` fail when a schema differs from the generated type.
import { z } from 'zod/v3';

import type {
  DrillScheduled,
  Health,
  Problem,
  Responder,
  ServerMessage,
  Session,
  SessionCreated,
  SosEvent,
  SosList,
} from './types';

const timestampSchema = z.string().datetime();

const responderSchema: z.ZodType<Responder> = z.object({
  sessionId: z.string(),
  label: z.string(),
  state: z.enum(['responding', 'arrived']),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  updatedAt: timestampSchema,
  startedAt: timestampSchema,
  arrivedAt: timestampSchema.nullable(),
});

export const sosEventSchema: z.ZodType<SosEvent> = z.object({
  id: z.string(),
  communityId: z.string(),
  version: z.number(),
  personName: z.string(),
  status: z.enum(['active', 'resolved', 'cancelled']),
  triggeredAt: timestampSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  locationUpdatedAt: timestampSchema.nullable(),
  locationDescription: z.string().nullable(),
  medicalNeeded: z.boolean(),
  policeNeeded: z.boolean(),
  resolvedBySessionId: z.string().nullable(),
  resolvedByLabel: z.string().nullable(),
  resolvedAt: timestampSchema.nullable(),
  resolveNote: z.string().nullable(),
  cancelledAt: timestampSchema.nullable(),
  responders: z.array(responderSchema),
});

export const sosListSchema: z.ZodType<SosList> = z.object({
  events: z.array(sosEventSchema),
  serverTime: timestampSchema,
});

export const sessionCreatedSchema: z.ZodType<SessionCreated> = z.object({
  sessionId: z.string(),
  token: z.string(),
  communityName: z.string(),
});

export const sessionSchema: z.ZodType<Session> = z.object({
  sessionId: z.string(),
  communityName: z.string(),
  deviceLabel: z.string().nullable(),
  onDutyCount: z.number(),
  pushEnabled: z.boolean(),
  serverTime: timestampSchema,
  drillId: z.string().optional(),
});

export const drillScheduledSchema: z.ZodType<DrillScheduled> = z.object({ drillId: z.string() });

export const healthSchema: z.ZodType<Health> = z.object({ status: z.literal('ok') });

export const problemSchema: z.ZodType<Problem> = z.object({
  status: z.number(),
  title: z.string(),
  detail: z.string(),
  code: z.enum([
    'validation_failed',
    'invalid_pin',
    'invalid_token',
    'pin_revoked',
    'not_found',
    'sos_closed',
    'invalid_transition',
    'pin_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'unavailable',
  ]),
  sos: sosEventSchema.optional(),
});

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('snapshot'),
    events: z.array(sosEventSchema),
    onDutyCount: z.number(),
    serverTime: timestampSchema,
  }),
  z.object({ type: z.literal('sos.updated'), event: sosEventSchema }),
  z.object({ type: z.literal('heartbeat'), onDutyCount: z.number(), serverTime: timestampSchema }),
  z.object({ type: z.literal('session.ended'), reason: z.enum(['pin_revoked', 'signed_out']) }),
  z.object({ type: z.literal('drill'), drillId: z.string() }),
]) satisfies z.ZodType<ServerMessage>;
