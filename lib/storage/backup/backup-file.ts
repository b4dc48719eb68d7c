import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { PHOTO_URI_PATTERN } from '@/data/pet';
import { calendarDateSchema } from '@/data/record';
import type { StoredState } from '@/data/stored-state';
import type { PickedFile } from '@/lib/services';

import { countUtf8Bytes, packedRowSchema, packRow, unpackRow, validateRows } from './backup-rows';
import { getFormatVersion, migrateRow, STORAGE_FORMAT } from '../format';
import {
  listRecordRows,
  type LocatedRecord,
  RECORD_TABLE_NAMES,
  type RecordTableName,
} from '../located-records';
import type { PhotoContents } from '../pet-photos';

const FORMAT_NAME = 'sunpatch-backup';

export const MAX_BACKUP_MEGABYTES = 100;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The fields that every version of the file has. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const bodySchema = z.object({
  date: calendarDateSchema,
  rows: z
    .array(packedRowSchema)
    .refine((rows) => uniqBy(rows, ({ path }) => path.join('/')).length === rows.length),
  /** JPEG files in base64, by a pet's `photoUri`. */
  photos: z.record(z.string().regex(PHOTO_URI_PATTERN), z.base64()),
});

/** The validated content of a file. `records` lists owners first. */
export type Backup = { date: string; records: LocatedRecord[]; photos: PhotoContents };

export type RefusalCause =
  'too_large' | 'unreadable' | 'truncated' | 'foreign' | 'newer_version' | 'damaged';

type BackupReadResult =
  { status: 'valid'; backup: Backup } | { status: 'refused'; cause: RefusalCause };

export type BackupWriteResult =
  { status: 'created'; text: string; omittedRecordCount: number } | { status: 'too_large' };

/** Applies the reader's own checks, so that one damaged record cannot make the file unusable. */
export function serializeBackup(
  state: StoredState,
  { date, photos }: Omit<Backup, 'records'>,
): BackupWriteResult {
  const { validRows, invalidRecordCount } = validateRows(listRecordRows(state));
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: getFormatVersion(STORAGE_FORMAT),
    date,
    rows: validRows.map(packRow),
    photos,
  });
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTES) return { status: 'too_large' };
  return { status: 'created', text, omittedRecordCount: invalidRecordCount };
}

function refuseFile(cause: RefusalCause): BackupReadResult {
  return { status: 'refused', cause };
}

/** Throws unless all of `json` is valid. */
function parseBody(json: unknown, version: number): Backup {
  const { date, rows, photos } = bodySchema.parse(json);
  const migratedRows = rows.flatMap((row) => migrateRow(STORAGE_FORMAT, unpackRow(row), version));
  const { validRows, invalidRecordCount } = validateRows(
    sortBy(migratedRows, ({ path }) => RECORD_TABLE_NAMES.indexOf(path[0] as RecordTableName)),
  );
  if (invalidRecordCount > 0) throw new Error(`invalidRecordCount is ${invalidRecordCount}.`);
  return { date, photos, records: validRows.flatMap(({ records }) => records) };
}

export function parseBackup(fileText: string): BackupReadResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  const json: unknown = attempt(JSON.parse, text);
  if (isError(json)) {
    const isBackupPrefix =
      text.includes(`"${FORMAT_NAME}"`) || JSON.stringify({ format: FORMAT_NAME }).startsWith(text);
    return refuseFile(isBackupPrefix ? 'truncated' : 'foreign');
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return refuseFile('foreign');
  if (header.data.version > getFormatVersion(STORAGE_FORMAT)) return refuseFile('newer_version');

  const backup = attempt(() => parseBody(json, header.data.version));
  return isError(backup) ? refuseFile('damaged') : { status: 'valid', backup };
}

/** Never rejects, and never reads a file that is over the size limit. */
export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return refuseFile('too_large');
  return file.readText().then(parseBackup, () => refuseFile('unreadable'));
}
