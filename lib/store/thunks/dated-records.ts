import type { z } from 'zod';

import type { BaseRecord, PartitionedTable } from '@/data/record';
import { getMonth } from '@/lib/rules/calendar-date';
import { createTombstone, getNextUpdatedAt } from '@/lib/rules/records';

import { type PartitionWrite, recordsWritten } from '../actions';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../types';

type DatedRecord = BaseRecord & { date: string };

export type RecordInput<T extends BaseRecord> = Omit<T, keyof BaseRecord>;

type DatedTable<T extends DatedRecord> = {
  name: 'doseLogs' | 'effectRatings' | 'sideEffects' | 'weights' | 'symptoms';
  schema: z.ZodType<T>;
  getOwnerId: (record: T) => string;
  /** Updates what is derived from the owner's records, after each write. */
  reconcileOwner?: (ownerId: string) => AppThunk;
};

type DatedRecordThunks<T extends DatedRecord> = {
  /** Adds a record, or replaces `previous`. Returns the stored record. */
  saveRecord: (input: RecordInput<T>, previous?: T) => AppThunk<T>;
  deleteRecord: (record: T) => AppThunk;
};

/** Creates the thunks of a table that is partitioned by the month of each record's date. */
export function createDatedRecordThunks<T extends DatedRecord>({
  name,
  schema,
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

  return {
    saveRecord:
      (input, previous) =>
      (dispatch, getState, { clock, createUuid }) => {
        const nowMs = clock.getCurrentTime();
        // An id never changes its partition, so a record that moves to another month gets a new one.
        const keepsId = previous !== undefined && getMonth(previous.date) === getMonth(input.date);
        const record = schema.parse({
          ...input,
          id: keepsId ? previous.id : createUuid(),
          updatedAt: getNextUpdatedAt(previous && getStoredVersion(getState(), previous), nowMs),
        });
        const deletions = previous && !keepsId ? [createDeletion(getState(), previous, nowMs)] : [];
        dispatch(
          recordsWritten({ [name]: [{ ...getPartitionKey(record), record }, ...deletions] }),
        );
        if (reconcileOwner) dispatch(reconcileOwner(getOwnerId(record)));
        return record;
      },

    deleteRecord:
      (record) =>
      (dispatch, getState, { clock }) => {
        const deletion = createDeletion(getState(), record, clock.getCurrentTime());
        dispatch(recordsWritten({ [name]: [deletion] }));
        if (reconcileOwner) dispatch(reconcileOwner(getOwnerId(record)));
      },
  };
}
