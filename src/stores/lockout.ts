import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistence/persisted-store';
import type { PersistencePlatform } from './persistence/stored-value';

const lockoutSchema = z.object({
  failedAttempts: z.number(),
  /** Wall-clock time, read only at start-up. Screens read `lockoutEndTime` of the sign-in store. */
  lockUntil: z.number().nullable(),
});

export type LockoutState = z.infer<typeof lockoutSchema>;

export const createLockoutStore = (platform: PersistencePlatform): StoreApi<LockoutState> =>
  createPersistedStore(platform, {
    key: 'lockout',
    schema: lockoutSchema,
    initialState: { failedAttempts: 0, lockUntil: null },
  });
