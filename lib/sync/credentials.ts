import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { SecretStore } from '@/lib/services';

/** One entry holds all values, so that they are written atomically. */
const CREDENTIALS_KEY = 'sunpatch.sync';

export type Credentials = { secret: Uint8Array; deviceToken: string };

export function saveCredentials(
  secrets: SecretStore,
  pairingId: string,
  { secret, deviceToken }: Credentials,
): Promise<void> {
  return secrets.setSecret(CREDENTIALS_KEY, [pairingId, bytesToHex(secret), deviceToken].join(' '));
}

/** Undefined if the keychain is empty or holds the credentials of another pairing. */
export async function loadCredentials(
  secrets: SecretStore,
  pairingId: string,
): Promise<Credentials | undefined> {
  const text = await secrets.getSecret(CREDENTIALS_KEY);
  const [storedPairingId, secret, deviceToken] = text?.split(' ') ?? [];
  return storedPairingId === pairingId ? { secret: hexToBytes(secret), deviceToken } : undefined;
}

/** Never rejects: credentials without their pairing are never used. */
export function deleteCredentials(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(CREDENTIALS_KEY).catch(() => undefined);
}
