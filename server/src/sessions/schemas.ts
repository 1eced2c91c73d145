import { z } from 'zod';

import {
  countSchema,
  createNullableTextSchema,
  labelSchema,
  timestampSchema,
  uuidSchema,
} from '../http/field-schemas.js';
import { pinDigitsSchema } from '../pins/schemas.js';

const pushDeviceIdSchema = createNullableTextSchema(512);

export const signInRequestSchema = z
  .object({
    pin: pinDigitsSchema,
    deviceLabel: labelSchema.optional(),
    pushDeviceId: pushDeviceIdSchema.optional(),
  })
  .meta({ id: 'SignInRequest' });

export const sessionCreatedSchema = z
  .object({ sessionId: uuidSchema, token: z.string(), communityName: z.string() })
  .meta({ id: 'SessionCreated' });

export const sessionUpdateSchema = z
  .object({
    deviceLabel: labelSchema.optional(),
    pushDeviceId: pushDeviceIdSchema.optional(),
    criticalAlertsEnabled: z.boolean().optional(),
  })
  .meta({
    id: 'SessionUpdate',
    description: 'An absent field keeps its value. Null or blank text clears it.',
  });

export const sessionSchema = z
  .object({
    sessionId: uuidSchema,
    communityName: z.string(),
    deviceLabel: z.string().nullable(),
    onDutyCount: countSchema,
    pushEnabled: z
      .boolean()
      .meta({ description: 'A relay is configured and this session has a `pushDeviceId`.' }),
    serverTime: timestampSchema,
    drillId: uuidSchema
      .optional()
      .meta({ description: "Present only during the 60 s after this session's drill fired." }),
  })
  .meta({ id: 'Session' });

export const sessionEndReasonSchema = z.enum(['pin_revoked', 'signed_out']);

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SessionCreated = z.infer<typeof sessionCreatedSchema>;
export type SessionUpdate = z.infer<typeof sessionUpdateSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;
