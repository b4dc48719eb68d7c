import type { z } from 'zod';

import type { BaseRecord, PartitionedTable } from '@/data/record';
import { createTombstone, findLiveRecord, getNextUpdatedAt } from '@/lib/rules/records';
import { getMonth } from '@/lib/rules/time/calendar-date';

import { type PartitionWrite, recordsWritten } from '../actions';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../types';

type DatedRecord = BaseRecord & { date: string };

type RecordInput<T extends BaseRecord> = Omit<T, keyof BaseRecord>;

type DatedTable<T extends DatedRecord> = {
  name: 'doseLogs' | 'effectRatings' | 'sideEffects' | 'weights' | 'symptoms';
  schema: z.ZodType<T>;
  ownerTable: 'pets' | 'therapies';
  getOwnerId: (record: T) => string;
  /** Updates what is derived from the owner's records, after each write. */
  reconcileOwner?: (ownerId: string) => AppThunk;
};

type DatedRecordThunks<T extends DatedRecord> = {
  /** Adds a record, or replaces `previous`. Returns the new version. */
  saveRecord: (input: RecordInput<T>, previous?: T) => AppThunk<T>;
  deleteRecord: (record: T) => AppThunk;
};

/**
 * Creates the thunks of a table that is partitioned by the month of each record's date. They write
 * nothing for a deleted owner, which an open sheet or an Undo toast can outlive.
 */
export function createDatedRecordThunks<T extends DatedRecord>({
  name,
  schema,
  ownerTable,
  getOwnerId,
  reconcileOwner,
}: DatedTable<T>): DatedRecordThunks<T> {
  function getPartitionKey(record: T): Omit<PartitionWrite<T>, 'record'> {
    return { ownerId: getOwnerId(record), month: getMonth(record.date) };
  }

  /** A form may hold `record` from before another write replaced it. */
  function getStoredVersion(state: RootState, record: T): BaseRecord {
    const table: PartitionedTable<BaseRecord> = state[name];
    const { ownerId, month } = getPartitionKey(record);
    return table[ownerId]?.[month]?.[record.id] ?? record;
  }

  function createDeletion(state: RootState, record: T, nowMs: number): PartitionWrite<T> {
    return {
      ...getPartitionKey(record),
      record: createTombstone(getStoredVersion(state, record), nowMs),
    };
  }

  function writeRecords(ownerId: string, writes: PartitionWrite<T>[]): AppThunk {
    return (dispatch, getState) => {
      if (!findLiveRecord<BaseRecord>(getState()[ownerTable], ownerId)) return;
      dispatch(recordsWritten({ [name]: writes }));
      if (reconcileOwner) dispatch(reconcileOwner(ownerId));
    };
  }

  function saveRecord(input: RecordInput<T>, previous?: T): AppThunk<T> {
    return (dispatch, getState, { clock, createUuid }) => {
      const nowMs = clock.getCurrentTime();
      // An id never changes its partition, so a record that moves to another month gets a new one.
      const keepsId = previous !== undefined && getMonth(previous.date) === getMonth(input.date);
      const record = schema.parse({
        ...input,
        id: keepsId ? previous.id : createUuid(),
        updatedAt: getNextUpdatedAt(previous && getStoredVersion(getState(), previous), nowMs),
      });
      const writes: PartitionWrite<T>[] = [{ ...getPartitionKey(record), record }];
      if (previous && !keepsId) writes.push(createDeletion(getState(), previous, nowMs));
      dispatch(writeRecords(getOwnerId(record), writes));
      return record;
    };
  }

  function deleteRecord(record: T): AppThunk {
    return (dispatch, getState, { clock }) => {
      const deletion = createDeletion(getState(), record, clock.getCurrentTime());
      dispatch(writeRecords(getOwnerId(record), [deletion]));
    };
  }

  return { saveRecord, deleteRecord };
}
