import { type SecretStorage } from '@/lib/storage';

/** A browser has no keychain; the origin's own storage is the safest place it offers. */
export const secrets: SecretStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
