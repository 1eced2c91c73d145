import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { normalizeText } from '../lib/text.js';

const MAX_LABEL_LENGTH = 30;

/** `parseISO` reads a missing offset as local time and a malformed one as UTC. */
const TIME_WITH_OFFSET_PATTERN = /[T ][\d:.,]+(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/;
const TIMESTAMP_FORMAT_MESSAGE = 'must be ISO 8601 with an offset, as in 2027-01-31T22:15:00+02:00';

/** `maxLength` counts Unicode code points. */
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

/** Also accepts the ISO 8601 forms that RFC 3339 omits, such as `+0200` or no seconds. */
export const inputTimestampSchema = z
  .string(TIMESTAMP_FORMAT_MESSAGE)
  .regex(TIME_WITH_OFFSET_PATTERN, TIMESTAMP_FORMAT_MESSAGE)
  .transform((text) => parseISO(text))
  .pipe(z.date(TIMESTAMP_FORMAT_MESSAGE).min(new Date(0), 'must not be before 1970'))
  .meta({ format: 'date-time' });

export const countSchema = z.int().nonnegative();
