import { z } from 'zod';

import { uuidSchema } from '../http/field-schemas.js';

export const drillScheduledSchema = z
  .object({ drillId: uuidSchema })
  .meta({ id: 'DrillScheduled' });

export type DrillScheduled = z.infer<typeof drillScheduledSchema>;
