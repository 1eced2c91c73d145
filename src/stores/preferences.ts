import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistence/persisted-store';
import type { PersistencePlatform } from './persistence/stored-value';

const preferencesSchema = z.object({
  deviceLabel: z.string().nullable(),
  theme: z.enum(['system', 'light', 'dark']),
});

export type PreferencesState = z.infer<typeof preferencesSchema>;

/** Preferences are not cleared at sign-out. */
export const createPreferencesStore = (platform: PersistencePlatform): StoreApi<PreferencesState> =>
  createPersistedStore(platform, {
    key: 'preferences',
    schema: preferencesSchema,
    initialState: { deviceLabel: null, theme: 'system' },
  });
