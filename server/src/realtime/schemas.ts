import { z } from 'zod';

import { countSchema, timestampSchema, uuidSchema } from '../http/field-schemas.js';
import { sessionEndReasonSchema } from '../sessions/schemas.js';
import { sosEventSchema } from '../sos/schemas.js';

export const clientMessageSchema = z
  .object({ type: z.literal('auth'), token: z.string() })
  .meta({ id: 'ClientMessage', description: 'The first message on `/ws`, due within 5 s.' });

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('snapshot'),
      events: z.array(sosEventSchema),
      onDutyCount: countSchema,
      serverTime: timestampSchema,
    }),
    z.object({ type: z.literal('sos.updated'), event: sosEventSchema }),
    z.object({
      type: z.literal('heartbeat'),
      onDutyCount: countSchema,
      serverTime: timestampSchema,
    }),
    z.object({ type: z.literal('session.ended'), reason: sessionEndReasonSchema }),
    z.object({ type: z.literal('drill'), drillId: uuidSchema }),
  ])
  .meta({ id: 'ServerMessage', description: 'A message from the server on `/ws`.' });

export type ServerMessage = z.infer<typeof serverMessageSchema>;
