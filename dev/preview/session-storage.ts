import type { KeyValueStorage } from '@/platform/storage';

/** With `sessionStorage`, each tab is its own phone and a reload is a restart. */
export const createSessionStorage = (keyPrefix: string): KeyValueStorage => ({
  getItem: (key) => sessionStorage.getItem(keyPrefix + key),
  setItem: (key, value) => sessionStorage.setItem(keyPrefix + key, value),
  removeItem: (key) => sessionStorage.removeItem(keyPrefix + key),
  getAllKeys: () =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length)),
});
