import { weakMapMemoize } from '@reduxjs/toolkit';

import type { BaseRecord, MonthlyPartitions, RecordTable } from '@/data/record';
import { listLiveRecords } from '@/lib/rules/records';

/**
 * Creates a function that lists an owner's live records, month by month. `transformMonth` is
 * memoized per partition, so a write costs one month's work however long the history is.
 */
export function createPartitionReader<T extends BaseRecord>(
  transformMonth: (records: T[]) => T[],
): (partitions: MonthlyPartitions<T> | undefined) => T[] {
  const readPartition = weakMapMemoize((partition: RecordTable<T>) =>
    transformMonth(listLiveRecords(partition)),
  );
  return (partitions = {}) => {
    const months = Object.keys(partitions).sort();
    return ([] as T[]).concat(...months.map((month) => readPartition(partitions[month])));
  };
}

export function sortByDate<T extends { date: string }>(records: T[]): T[] {
  return [...records].sort((left, right) => {
    if (left.date === right.date) return 0;
    return left.date < right.date ? -1 : 1;
  });
}
