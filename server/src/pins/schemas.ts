import { z } from 'zod';

import { labelSchema, timestampSchema, uuidSchema } from '../http/field-schemas.js';

const PIN_FORMAT_MESSAGE = 'must be a string of 6 ASCII digits';

export const pinDigitsSchema = z.string(PIN_FORMAT_MESSAGE).regex(/^[0-9]{6}$/, PIN_FORMAT_MESSAGE);

export const pinParamsSchema = z.object({ pinId: uuidSchema });

export const issuePinRequestSchema = z
  .object({ label: labelSchema.optional() })
  .meta({ id: 'IssuePinRequest' });

const commonPinFields = {
  id: uuidSchema,
  label: z.string().nullable(),
  status: z.enum(['active', 'revoked']),
  createdAt: timestampSchema,
};

export const issuedPinSchema = z
  .object({ ...commonPinFields, pin: pinDigitsSchema })
  .meta({ id: 'IssuedPin', description: 'The only response that contains the digits.' });

export const pinSchema = z
  .object({ ...commonPinFields, revokedAt: timestampSchema.nullable() })
  .meta({ id: 'Pin' });

const pinSessionSchema = z.object({
  deviceLabel: z.string().nullable(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema,
});

export const pinListSchema = z
  .object({ pins: z.array(pinSchema.extend({ sessions: z.array(pinSessionSchema) })) })
  .meta({ id: 'PinList' });

export type IssuedPin = z.infer<typeof issuedPinSchema>;
export type Pin = z.infer<typeof pinSchema>;
export type PinList = z.infer<typeof pinListSchema>;
