import { equalBytes } from '@noble/ciphers/utils.js';
import { blake3 } from '@noble/hashes/blake3.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import type { RandomByteSource } from '@/lib/services';

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;

/** The number of characters in a code, without separators. */
export const PAIRING_CODE_LENGTH = 32;

type PairingCodeResult =
  { status: 'valid'; secret: Uint8Array } | { status: 'too_short' | 'too_long' | 'mistyped' };

function calculateChecksum(secret: Uint8Array): Uint8Array {
  return blake3(secret, { dkLen: CHECKSUM_BYTE_COUNT });
}

export function createGroupSecret(getRandomBytes: RandomByteSource): Uint8Array {
  return getRandomBytes(SECRET_BYTE_COUNT);
}

/** `secret` and its checksum in Crockford's Base32, as eight groups of four characters. */
export function formatPairingCode(secret: Uint8Array): string {
  const characters = base32crockford.encode(concatBytes(secret, calculateChecksum(secret)));
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores letter case, spacing and punctuation, and reads O as 0, and I and L as 1. */
export function parsePairingCode(text: string): PairingCodeResult {
  const characters = text.toUpperCase().replace(/[^0-9A-Z]/g, '');
  if (characters.length < PAIRING_CODE_LENGTH) return { status: 'too_short' };
  if (characters.length > PAIRING_CODE_LENGTH) return { status: 'too_long' };
  // U is the only letter that the alphabet neither contains nor maps to a digit.
  if (characters.includes('U')) return { status: 'mistyped' };

  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_BYTE_COUNT);
  return equalBytes(bytes.slice(SECRET_BYTE_COUNT), calculateChecksum(secret))
    ? { status: 'valid', secret }
    : { status: 'mistyped' };
}
