import { z } from 'zod';

import { createTextSchema, externalIdSchema } from '../http/field-schemas.js';

export const communityParamsSchema = z.object({ communityId: externalIdSchema });

export const communityUpdateSchema = z
  .object({
    name: createTextSchema(200).min(1),
    subscriptionActive: z.boolean().meta({ description: 'False blocks new sign-ins only.' }),
  })
  .meta({ id: 'CommunityUpdate' });

export const communitySchema = z
  .object({ id: externalIdSchema, name: z.string(), subscriptionActive: z.boolean() })
  .meta({ id: 'Community' });

export type Community = z.infer<typeof communitySchema>;
