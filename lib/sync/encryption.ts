// The construction is specified in docs/sync.md. Changing it makes stored records unreadable.
import { gcmsiv } from '@noble/ciphers/aes.js';
import type { Cipher } from '@noble/ciphers/utils.js';
import { blake3 } from '@noble/hashes/blake3.js';
import { abytes, bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import type { RandomByteSource } from '@/lib/services';

import {
  CREDENTIAL_BYTE_COUNT,
  type EncryptedRecord,
  RECORD_ID_BYTE_COUNT,
  TAG_BYTE_COUNT,
} from './protocol';

const ID_KEY_BYTE_COUNT = 32;
const ENCRYPTION_KEY_BYTE_COUNT = 16;
const NONCE_BYTE_COUNT = 12;

type PlainRecord = {
  /** Unique across all record types. It is hashed, so `plaintext` must identify the record too. */
  key: string;
  updatedAt: string;
  /** Must be canonical: the tie-break treats different text as a different version. */
  plaintext: string;
};

export type GroupCipher = {
  /** Proves knowledge of the secret to the server, and reveals no other key. */
  groupKey: string;
  /** The `id` under which the server stores the record with `key`. */
  hashRecordKey(key: string): string;
  /** Deterministic: equal records give equal results on every phone of the group. */
  encryptRecord(record: PlainRecord): EncryptedRecord;
  /** The plaintext, or null if any field of `record` was altered or is from another group. */
  decryptRecord(record: EncryptedRecord): string | null;
};

export function createDeviceToken(getRandomBytes: RandomByteSource): string {
  return bytesToHex(getRandomBytes(CREDENTIAL_BYTE_COUNT));
}

/**
 * Encrypts with AES-128-GCM-SIV. All versions of a record share a nonce, which in this mode reveals
 * only whether two versions are identical.
 */
export function createGroupCipher(secret: Uint8Array): GroupCipher {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const groupKey = bytesToHex(deriveKey('group', CREDENTIAL_BYTE_COUNT));
  const idKey = deriveKey('record id', ID_KEY_BYTE_COUNT);
  const encryptionKey = deriveKey('encryption', ENCRYPTION_KEY_BYTE_COUNT);

  function deriveKey(purpose: string, byteCount: number): Uint8Array {
    const context = encoder.encode(`sunpatch sync v1 ${purpose}`);
    return blake3(secret, { context, dkLen: byteCount });
  }

  function hashRecordKey(key: string): string {
    return bytesToHex(blake3(encoder.encode(key), { key: idKey, dkLen: RECORD_ID_BYTE_COUNT }));
  }

  function createRecordCipher(id: string, updatedAt: string): Cipher {
    const nonce = hexToBytes(id).subarray(0, NONCE_BYTE_COUNT);
    return gcmsiv(encryptionKey, nonce, encoder.encode(`${id} ${updatedAt}`));
  }

  function encryptRecord({ key, updatedAt, plaintext }: PlainRecord): EncryptedRecord {
    const id = hashRecordKey(key);
    const bytes = createRecordCipher(id, updatedAt).encrypt(encoder.encode(plaintext));
    return {
      id,
      updatedAt,
      tag: bytesToHex(bytes.subarray(-TAG_BYTE_COUNT)),
      ciphertext: fromByteArray(bytes.subarray(0, -TAG_BYTE_COUNT)),
    };
  }

  function decryptRecord({ id, updatedAt, tag, ciphertext }: EncryptedRecord): string | null {
    try {
      const tagBytes = abytes(hexToBytes(tag), TAG_BYTE_COUNT);
      const bytes = concatBytes(toByteArray(ciphertext), tagBytes);
      return decoder.decode(createRecordCipher(id, updatedAt).decrypt(bytes));
    } catch {
      return null;
    }
  }

  return { groupKey, hashRecordKey, encryptRecord, decryptRecord };
}
