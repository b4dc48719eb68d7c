import { createReducer, type Reducer } from '@reduxjs/toolkit';

import type { BaseRecord, PartitionedTable, RecordTable, Tombstone } from '@/data/record';

import { allDataDeleted, type PartitionWrite, recordsWritten, type RecordWrites } from './actions';

export function createTableReducer<T extends BaseRecord>(
  getWrites: (writes: RecordWrites) => (T | Tombstone)[] | undefined,
): Reducer<RecordTable<T>> {
  return createReducer<RecordTable<T>>({}, (builder) => {
    builder.addCase(allDataDeleted, () => ({}));
    builder.addCase(recordsWritten, (draft, { payload }) => {
      const table = draft as RecordTable<T>;
      for (const record of getWrites(payload) ?? []) {
        table[record.id] = record;
      }
    });
  });
}

/** An owner's tombstone also removes all of that owner's partitions. */
export function createPartitionedTableReducer<T extends BaseRecord>(
  getWrites: (writes: RecordWrites) => PartitionWrite<T>[] | undefined,
  getOwnerWrites: (writes: RecordWrites) => BaseRecord[] | undefined,
): Reducer<PartitionedTable<T>> {
  return createReducer<PartitionedTable<T>>({}, (builder) => {
    builder.addCase(allDataDeleted, () => ({}));
    builder.addCase(recordsWritten, (draft, { payload }) => {
      const table = draft as PartitionedTable<T>;
      for (const { ownerId, month, record } of getWrites(payload) ?? []) {
        table[ownerId] ??= {};
        table[ownerId][month] ??= {};
        table[ownerId][month][record.id] = record;
      }
      for (const owner of getOwnerWrites(payload) ?? []) {
        if ('deletedAt' in owner) delete table[owner.id];
      }
    });
  });
}
