import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistence/persisted-store';
import type { PersistencePlatform } from './persistence/stored-value';

const syncSchema = z.object({
  /** The server time at which the active events were last known to be current. */
  lastSyncTime: z.number().nullable(),
  /** Server time minus this phone's wall-clock time, at the last sync. */
  clockOffsetMs: z.number(),
});

export type SyncState = z.infer<typeof syncSchema>;

export const createSyncStore = (platform: PersistencePlatform): StoreApi<SyncState> =>
  createPersistedStore(platform, {
    key: 'sync',
    schema: syncSchema,
    initialState: { lastSyncTime: null, clockOffsetMs: 0 },
  });
