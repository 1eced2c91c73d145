import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistence/persisted-store';
import type { PersistencePlatform } from './persistence/stored-value';

const sessionStateSchema = z.object({
  isSignedIn: z.boolean(),
  sessionId: z.string(),
  communityName: z.string(),
  /** Whether the server can reach this phone by push. */
  pushEnabled: z.boolean(),
  /** Why the server ended the previous session. */
  endReason: z.enum(['revoked', 'expired']).nullable(),
});

export type SessionState = z.infer<typeof sessionStateSchema>;

export const createSessionStore = (platform: PersistencePlatform): StoreApi<SessionState> =>
  createPersistedStore(platform, {
    key: 'session',
    schema: sessionStateSchema,
    initialState: {
      isSignedIn: false,
      sessionId: '',
      communityName: '',
      pushEnabled: false,
      endReason: null,
    },
    // With a stored token, the server supplies the other fields. Without one, the session ends.
    recoveryState: { isSignedIn: true },
  });
