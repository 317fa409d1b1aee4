import type { KeyValueStorage } from './keyValueStorage';

/** Browsers have no keychain. Local storage is private to the origin, like the database that the session protects. */
export const secureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
