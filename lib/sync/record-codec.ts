import { z } from 'zod';

import type { Pet } from '@/data/pet';
import { stringifyWithSortedKeys } from '@/lib/rules/record-precedence';
import { getFormatVersion, migrateRow, STORAGE_FORMAT } from '@/lib/storage/format';
import { getLocationKey, listRowRecords, type LocatedRecord } from '@/lib/storage/located-records';
import type { PhotoContents } from '@/lib/storage/pet-photos';
import { parseLocatedRecord } from '@/lib/storage/record-validation';

import type { GroupCipher } from './encryption';
import type { EncryptedRecord, RecordVersion } from './protocol';

/** A larger photo is omitted, so that its pet still fits in a batch. */
const MAX_PHOTO_BASE64_LENGTH = 700_000;

const FORMAT_VERSION = getFormatVersion(STORAGE_FORMAT);

const payloadSchema = z.object({
  version: z.int().min(1).max(FORMAT_VERSION),
  table: z.string(),
  ownerId: z.string().optional(),
  month: z.string().optional(),
  id: z.string(),
  record: z.unknown(),
  photo: z.base64().optional(),
});

type Payload = z.infer<typeof payloadSchema>;

export type DecodedRecord = RecordVersion & { located: LocatedRecord; photos?: PhotoContents };

function getPhotoUri({ record }: LocatedRecord): string | undefined {
  return (record as Partial<Pet>).photoUri;
}

/** A pet includes its photo, so that neither can arrive without the other. */
export function encodeRecord(
  cipher: GroupCipher,
  located: LocatedRecord,
  photos: PhotoContents,
): EncryptedRecord {
  const payload: Payload = { ...located, version: FORMAT_VERSION };
  const photoUri = getPhotoUri(located);
  const photo = photoUri && photos[photoUri];
  if (photo && photo.length <= MAX_PHOTO_BASE64_LENGTH) payload.photo = photo;
  return cipher.encryptRecord({
    key: getLocationKey(located),
    updatedAt: located.record.updatedAt,
    plaintext: stringifyWithSortedKeys(payload),
  });
}

function parsePayloadRecord(payload: Payload): LocatedRecord | undefined {
  const { version, table, ownerId, month, id, record } = payload;
  const row =
    ownerId && month
      ? { path: [table, ownerId, month], value: { [id]: record } }
      : { path: [table, id], value: record };
  const migrated = migrateRow(STORAGE_FORMAT, row, version)
    .flatMap(listRowRecords)
    .find((located) => located.table === table && located.id === id);
  return migrated && parseLocatedRecord(migrated);
}

/** Undefined for a record that is damaged, invalid or from a newer format version. */
export function decodeRecord(
  cipher: GroupCipher,
  encrypted: EncryptedRecord,
): DecodedRecord | undefined {
  const { updatedAt, tag } = encrypted;
  const plaintext = cipher.decryptRecord(encrypted);
  if (plaintext === null) return undefined;
  try {
    const payload = payloadSchema.parse(JSON.parse(plaintext));
    const located = parsePayloadRecord(payload);
    if (located?.record.updatedAt !== updatedAt) return undefined;
    const photoUri = getPhotoUri(located);
    const photos = photoUri && payload.photo ? { [photoUri]: payload.photo } : undefined;
    return { updatedAt, tag, located, photos };
  } catch {
    // `plaintext` is not a payload of a known version and table.
    return undefined;
  }
}
