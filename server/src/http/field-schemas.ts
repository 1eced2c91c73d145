import { z } from 'zod';

import { normalizeText } from '../lib/text.js';

const MAX_LABEL_LENGTH = 30;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}

/** Text for which a blank string means the same as null. */
export function createNullableTextSchema(
  maxLength: number
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}

export const labelSchema = createNullableTextSchema(MAX_LABEL_LENGTH);

/** An id that the main app chooses: a community's or an SOS event's. */
export const externalIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}$/, 'must be 1 to 64 characters of A-Z, a-z, 0-9, _ and -');

export const uuidSchema = z.uuid('must be a UUID');

export const timestampSchema = z.iso.datetime().meta({
  id: 'Timestamp',
  description: 'ISO 8601 in UTC, with milliseconds.',
});

export const countSchema = z.int().nonnegative();
