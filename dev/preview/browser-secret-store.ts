import type { SecretStore } from '@/lib/services';

const KEY_PREFIX = 'preview-secret:';

/** A browser has no keychain, so the preview keeps secrets unencrypted in `localStorage`. */
export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
