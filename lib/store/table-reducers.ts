import { createReducer, freeze, original, type Reducer } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import type {
  BaseRecord,
  MonthlyPartitions,
  PartitionedTable,
  RecordTable,
  Tombstone,
} from '@/data/record';
import { mergePartitions } from '@/lib/storage/packed-months';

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

/** Immer would unpack every month of `partitions` to copy it, or to walk an unfrozen result. */
function applyWrites<T extends BaseRecord>(
  partitions: MonthlyPartitions<T>,
  writes: PartitionWrite<T>[],
): MonthlyPartitions<T> {
  const changedPartitions: MonthlyPartitions<T> = {};
  for (const { month, record } of writes) {
    changedPartitions[month] ??= { ...partitions[month] };
    changedPartitions[month][record.id] = record;
  }
  return Object.freeze(mergePartitions(partitions, freeze(changedPartitions, true)));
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
      const previousTable = original<PartitionedTable<T>>(draft);
      for (const [ownerId, writes] of Object.entries(groupBy(getWrites(payload), 'ownerId'))) {
        table[ownerId] = applyWrites(previousTable[ownerId] ?? {}, writes);
      }
      for (const owner of getOwnerWrites(payload) ?? []) {
        if ('deletedAt' in owner) delete table[owner.id];
      }
    });
  });
}
