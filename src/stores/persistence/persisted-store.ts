import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { decodeStoredValue, type PersistencePlatform, writeStoredValue } from './stored-value';

interface PersistedStoreOptions<T> {
  key: string;
  schema: z.ZodType<T>;
  initialState: T;
  /** Applied over `initialState` when the key exists and its value cannot be decoded. */
  recoveryState?: Partial<T>;
}

/**
 * Creates a store that is loaded synchronously and written before any other listener runs.
 * zustand's `persist` writes after the listeners, so an action could be sent before it is stored.
 */
export const createPersistedStore = <T extends object>(
  platform: PersistencePlatform,
  { key, schema, initialState, recoveryState = {} }: PersistedStoreOptions<T>
): StoreApi<T> => {
  const store = createStore<T>(() => initialState);
  const storedText = platform.storage.getItem(key);
  if (storedText !== null) store.setState(decodeStoredValue(storedText, schema) ?? recoveryState);

  store.subscribe((state, previousState) => {
    if (!shallow(state, previousState)) writeStoredValue(platform, key, state);
  });
  return store;
};
