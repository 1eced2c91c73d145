import { z } from 'zod';

import {
  countSchema,
  createNullableTextSchema,
  externalIdSchema,
  inputTimestampSchema,
  timestampSchema,
  uuidSchema,
} from '../http/field-schemas.js';

export const MAX_PERSON_NAME_LENGTH = 200;
export const MAX_LOCATION_DESCRIPTION_LENGTH = 120;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const accuracySchema = z.number().nonnegative();
const responderStateSchema = z.enum(['responding', 'arrived']);

const responderSchema = z
  .object({
    sessionId: uuidSchema,
    label: z.string(),
    state: responderStateSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    updatedAt: timestampSchema,
    startedAt: timestampSchema,
    arrivedAt: timestampSchema.nullable(),
  })
  .meta({
    id: 'Responder',
    description: '`updatedAt` changes with every state change and every accepted position.',
  });

export const sosEventSchema = z
  .object({
    id: externalIdSchema,
    communityId: externalIdSchema,
    version: z.int().positive().meta({
      description: 'Increases with every change to the event or its responders. Keep the highest.',
    }),
    personName: z.string(),
    status: z.enum(['active', 'resolved', 'cancelled']),
    triggeredAt: timestampSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    accuracyM: accuracySchema.nullable(),
    locationUpdatedAt: timestampSchema.nullable(),
    locationDescription: z.string().nullable(),
    medicalNeeded: z.boolean(),
    policeNeeded: z.boolean(),
    resolvedBySessionId: uuidSchema.nullable(),
    resolvedByLabel: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
    resolveNote: z.string().nullable(),
    cancelledAt: timestampSchema.nullable(),
    responders: z.array(responderSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'SosEvent' });

export const sosListSchema = z
  .object({ events: z.array(sosEventSchema), serverTime: timestampSchema })
  .meta({ id: 'SosList' });

export const integrationSosEventSchema = sosEventSchema
  .extend({
    alertedCount: countSchema.meta({ description: 'Sessions that sent a receipt for this event.' }),
    onDutyCount: countSchema.meta({
      description: 'Sessions with a request or pong in the last 90 s.',
    }),
  })
  .meta({ id: 'IntegrationSosEvent' });

export const triggeredSosEventSchema = sosEventSchema
  .extend({
    warnings: z.array(z.string()).optional().meta({
      description: 'Each starts with the names of the corrected fields. Absent if there are none.',
    }),
  })
  .meta({ id: 'TriggeredSosEvent' });

export const sosParamsSchema = z.object({ sosId: externalIdSchema });

export const actionHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,64}$/, 'must be 1 to 64 printable ASCII characters')
    .optional()
    .meta({
      description:
        'The same in every attempt of one action. After one success for this session and event, ' +
        'a request with this key changes nothing.',
    }),
});

export const sosListQuerySchema = z.object({
  status: z.enum(['active', 'closed']).default('active'),
});

export const responderUpdateSchema = z
  .object({ state: responderStateSchema })
  .meta({ id: 'ResponderUpdate' });

export const positionSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Position' });

export const flagsUpdateSchema = z
  .object({ medicalNeeded: z.boolean().optional(), policeNeeded: z.boolean().optional() })
  .meta({ id: 'FlagsUpdate' });

export const resolveSosRequestSchema = z
  .object({ note: createNullableTextSchema(200).optional() })
  .meta({ id: 'ResolveSosRequest' });

export const triggerSosRequestSchema = z
  .object({
    communityId: z.string(),
    personName: z.string().meta({
      description:
        `Truncated to ${MAX_PERSON_NAME_LENGTH} code points. ` + 'Blank becomes "Unknown member".',
    }),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: accuracySchema.nullish(),
    locationDescription: z
      .string()
      .nullish()
      .meta({ description: `Truncated to ${MAX_LOCATION_DESCRIPTION_LENGTH} code points.` }),
  })
  .meta({
    id: 'TriggerSosRequest',
    description: 'Only `communityId` can fail. Other invalid fields are corrected, with a warning.',
  });

export const personLocationSchema = positionSchema
  .extend({
    accuracyM: accuracySchema,
    recordedAt: inputTimestampSchema
      .nullish()
      .meta({ description: 'Counts as now if absent or in the future.' }),
  })
  .meta({ id: 'PersonLocation' });

export type ResponderState = z.infer<typeof responderStateSchema>;
export type SosEvent = z.infer<typeof sosEventSchema>;
export type SosList = z.infer<typeof sosListSchema>;
export type IntegrationSosEvent = z.infer<typeof integrationSosEventSchema>;
export type TriggeredSosEvent = z.infer<typeof triggeredSosEventSchema>;
export type Position = z.infer<typeof positionSchema>;
export type FlagsUpdate = z.infer<typeof flagsUpdateSchema>;
export type PersonLocation = z.infer<typeof personLocationSchema>;
