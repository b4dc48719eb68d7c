import type { z } from 'zod';

import { alertSchema } from '@/data/alert';
import { checkInSchema } from '@/data/check-in';
import { doseLogSchema } from '@/data/dose-log';
import { petSchema } from '@/data/pet';
import { DEFAULT_SETTINGS, settingsSchema } from '@/data/settings';
import type { StoredState } from '@/data/stored-state';
import { symptomSchema } from '@/data/symptom';
import {
  INITIAL_SKIPPED_RECORDS,
  INITIAL_SYNC_QUEUE,
  INITIAL_SYNC_STATE,
  skippedRecordsSchema,
  syncQueueSchema,
  syncStateSchema,
} from '@/data/sync';
import { therapySchema } from '@/data/therapy';
import { effectRatingSchema, sideEffectSchema } from '@/data/therapy-effects';
import { weightEntrySchema } from '@/data/weight';

import { moveWeightToHistory } from './migrations';

/** A table name, then the keys that lead to the row's value: `['checkIns', petId, month]`. */
export type RowPath = readonly string[];
/** For a loaded month of dose logs, `value` is a getter that unpacks the month on first use. */
export type Row = { path: RowPath; value: unknown };

/** The stored state, or a branch of it, without its record types. */
export type StateTree = Record<string, unknown>;

/** A live record's `idField` holds the id of its owner in `table`. */
type Owner = { table: 'pets' | 'therapies'; idField: string };

const PET_OWNER: Owner = { table: 'pets', idField: 'petId' };
const THERAPY_OWNER: Owner = { table: 'therapies', idField: 'therapyId' };

export type TableDefinition =
  /** One row holds the whole value. */
  | { layout: 'single'; schema: z.ZodType; initialValue: object }
  /** One row per record. */
  | { layout: 'flat'; schema: z.ZodType; owner?: Owner }
  /** One row per owner and month. */
  | { layout: 'partitioned'; schema: z.ZodType; owner: Owner };

export const ROW_PATH_LENGTHS = { single: 1, flat: 2, partitioned: 3 } as const;

/** Returns the rows that replace `row` in the next version, or `[row]` to leave it as it is. */
export type Migration = (row: Row) => Row[];

export type StorageFormat = {
  /** In write order: an owner precedes its records, and a record precedes what derives from it. */
  tables: Record<string, TableDefinition>;
  /** The migration at index 0 converts version 1 to version 2, and so on. */
  migrations: Migration[];
};

export const STORAGE_FORMAT: StorageFormat = {
  tables: {
    settings: { layout: 'single', schema: settingsSchema, initialValue: DEFAULT_SETTINGS },
    // Before the records, so that no change is stored without its queue entry.
    syncQueue: { layout: 'single', schema: syncQueueSchema, initialValue: INITIAL_SYNC_QUEUE },
    pets: { layout: 'flat', schema: petSchema },
    checkIns: { layout: 'partitioned', schema: checkInSchema, owner: PET_OWNER },
    weights: { layout: 'partitioned', schema: weightEntrySchema, owner: PET_OWNER },
    symptoms: { layout: 'partitioned', schema: symptomSchema, owner: PET_OWNER },
    alerts: { layout: 'partitioned', schema: alertSchema, owner: PET_OWNER },
    therapies: { layout: 'flat', schema: therapySchema, owner: PET_OWNER },
    doseLogs: { layout: 'partitioned', schema: doseLogSchema, owner: THERAPY_OWNER },
    effectRatings: { layout: 'partitioned', schema: effectRatingSchema, owner: THERAPY_OWNER },
    sideEffects: { layout: 'partitioned', schema: sideEffectSchema, owner: THERAPY_OWNER },
    skippedRecords: {
      layout: 'single',
      schema: skippedRecordsSchema,
      initialValue: INITIAL_SKIPPED_RECORDS,
    },
    // Last, so that the sync token is stored only after the records that it covers.
    sync: { layout: 'single', schema: syncStateSchema, initialValue: INITIAL_SYNC_STATE },
  } satisfies Record<keyof StoredState, TableDefinition>,
  migrations: [moveWeightToHistory],
};

export function getFormatVersion(format: StorageFormat): number {
  return format.migrations.length + 1;
}

/** The rows that replace `row`, which was written in `version`, in the current version. */
export function migrateRow(format: StorageFormat, row: Row, version: number): Row[] {
  return format.migrations
    .slice(version - 1)
    .reduce((olderRows, migrate) => olderRows.flatMap(migrate), [row]);
}
