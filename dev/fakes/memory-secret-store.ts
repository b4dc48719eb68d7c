import type { SecretStore } from '@/lib/services';

export type MemorySecretStore = SecretStore & { values: Map<string, string> };

export function createMemorySecretStore(): MemorySecretStore {
  const values = new Map<string, string>();
  return {
    values,
    async getSecret(key) {
      return values.get(key) ?? null;
    },
    async setSecret(key, value) {
      values.set(key, value);
    },
    async deleteSecret(key) {
      values.delete(key);
    },
  };
}
