import { z } from 'zod/v3';

import { parseJson } from '@/lib/json';
import type { Platform } from '@/platform/platform';

/** The format of every stored value. A change to a stored schema increases it and migrates. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), state: z.unknown() });

export type PersistencePlatform = Pick<Platform, 'storage' | 'logger'>;

export const encodeStoredValue = (state: object): string =>
  JSON.stringify({ version: STORAGE_VERSION, state });

/** Returns undefined if `text` is corrupt or has an unknown version. */
export const decodeStoredValue = <T>(text: string, schema: z.ZodType<T>): T | undefined =>
  schema.safeParse(envelopeSchema.safeParse(parseJson(text)).data?.state).data;

/** Stores `state`, or removes the key for null. A full disk must not interrupt an alarm. */
export const writeStoredValue = (
  { storage, logger }: PersistencePlatform,
  key: string,
  state: object | null
): void => {
  try {
    if (state === null) storage.removeItem(key);
    else storage.setItem(key, encodeStoredValue(state));
  } catch (error) {
    logger.warn(`Failed to write storage key=${key}`, error);
  }
};
