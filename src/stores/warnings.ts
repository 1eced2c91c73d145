import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistence/persisted-store';
import type { PersistencePlatform } from './persistence/stored-value';

const warningsSchema = z.object({
  /** The reminders given for each event since it last became unattended. */
  reminderCounts: z.array(z.object({ sosId: z.string(), count: z.number() })),
  /** The point that Directions last opened. */
  directionsTarget: z
    .object({
      sosId: z.string(),
      lat: z.number(),
      lng: z.number(),
      isMovementReported: z.boolean(),
    })
    .nullable(),
  /** Persisted, because Android ends the process when a runtime permission is revoked. */
  grantedPermissionIds: z.array(z.string()),
});

export type WarningsState = z.infer<typeof warningsSchema>;

export const createWarningsStore = (platform: PersistencePlatform): StoreApi<WarningsState> =>
  createPersistedStore(platform, {
    key: 'warnings',
    schema: warningsSchema,
    initialState: { reminderCounts: [], directionsTarget: null, grantedPermissionIds: [] },
  });
