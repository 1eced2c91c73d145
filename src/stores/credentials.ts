import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const credentialsSchema = z.object({
  /** Null when signed out, and until secure storage has been read. */
  token: z.string().nullable(),
  /** Tokens of signed-out sessions that the server has not ended yet. */
  signedOutTokens: z.array(z.string()),
});

export type CredentialsState = z.infer<typeof credentialsSchema>;

/** The credential sync service keeps this store in secure storage. */
export const createCredentialsStore = (): StoreApi<CredentialsState> =>
  createStore<CredentialsState>(() => ({ token: null, signedOutTokens: [] }));
