import { z } from 'zod';

import { ERROR_CATALOGUE, type ErrorCode } from '../errors.js';
import { sosEventSchema } from '../sos/schemas.js';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z
  .object({
    status: z.int().min(400).max(599),
    title: z.string(),
    detail: z.string(),
    code: z.enum(Object.keys(ERROR_CATALOGUE) as ErrorCode[]),
    sos: sosEventSchema.optional().meta({ description: 'The current event, with `sos_closed`.' }),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem. Branch on `code`.' });

export type Problem = z.infer<typeof problemSchema>;
