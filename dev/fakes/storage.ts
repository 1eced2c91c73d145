import type { KeyValueStorage, SecureStorage } from '@/platform/storage';

export const createMemoryStorage = (entries = new Map<string, string>()): KeyValueStorage => ({
  getItem: (key) => entries.get(key) ?? null,
  setItem: (key, value) => {
    entries.set(key, value);
  },
  removeItem: (key) => {
    entries.delete(key);
  },
  getAllKeys: () => [...entries.keys()],
});

export const createFakeSecureStorage = (backingStorage: KeyValueStorage): SecureStorage => ({
  getItem: async (key) => backingStorage.getItem(key),
  setItem: async (key, value) => backingStorage.setItem(key, value),
});
