import { z } from 'zod';

/** A `YYYY-MM-DD` date. It is fixed when entered, and a time zone change never moves it. */
export const calendarDateSchema = z.iso.date();

/** A local `HH:mm` time. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A UTC instant in the form of `Date.toISOString`, so that string order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const MAX_NOTE_LENGTH = 2000;
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

export const baseRecordSchema = z.object({ id: z.string().min(1), updatedAt: timestampSchema });

/** Replaces a deleted record, and keeps none of its content. */
export const tombstoneSchema = baseRecordSchema.extend({ deletedAt: timestampSchema });

export type BaseRecord = z.infer<typeof baseRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Both dates are inclusive. */
export type DateRange = { startDate: string; endDate: string };

/** The dates that a record can have, a pet's own aside. It bounds every loop over days or doses. */
export const RECORD_DATE_RANGE: DateRange = { startDate: '2000-01-01', endDate: '2100-12-31' };

/** Records and tombstones by id. */
export type RecordTable<T extends BaseRecord> = Record<string, T | Tombstone>;

/** One owner's records, partitioned by `YYYY-MM` month. */
export type MonthlyPartitions<T extends BaseRecord> = Record<string, RecordTable<T>>;

/** A table that grows with history: `table[ownerId][month][recordId]`. */
export type PartitionedTable<T extends BaseRecord> = Record<string, MonthlyPartitions<T>>;
