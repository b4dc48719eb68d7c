import { randomBytes } from 'node:crypto';

import { createHttpSyncTransport } from '@/lib/device/sync-transport';
import type { SyncTransport } from '@/lib/services';
import type { EncryptedRecord } from '@/lib/sync/protocol';

export function createCredential(): string {
  return randomBytes(32).toString('hex');
}

/** An unregistered device with a new token. */
export function createHttpDevice(serverUrl: string): SyncTransport {
  return createHttpSyncTransport({ serverUrl, deviceToken: createCredential() });
}

/** Two registered devices of a new group. */
export async function pairDevices(createDevice: () => SyncTransport) {
  const groupKey = createCredential();
  const [first, second] = [createDevice(), createDevice()];
  await first.register({ mode: 'create', groupKey });
  await second.register({ mode: 'join', groupKey });
  return { first, second, groupKey };
}

/** A well-formed record that no key decrypts. Its id is `index` in hexadecimal. */
export function createRecord(
  index: number,
  fields: Partial<EncryptedRecord> = {},
): EncryptedRecord {
  return {
    id: index.toString(16).padStart(32, '0'),
    updatedAt: '2027-03-19T09:00:00.000Z',
    tag: '5'.repeat(32),
    ciphertext: 'AAAA',
    ...fields,
  };
}
