import { weakMapMemoize } from '@reduxjs/toolkit';

import type { BaseRecord, MonthlyPartitions } from '@/data/record';
import { isLiveRecord } from '@/lib/rules/records';
import { getPropertySource, listMonthRecords, type MonthSource } from '@/lib/storage/packed-months';

/** Ascending. */
export function listMonths(partitions: MonthlyPartitions<BaseRecord>): string[] {
  return Object.keys(partitions).sort();
}

/**
 * Creates a function that lists an owner's live records of `months`, by default all of them.
 * `transformMonth` is memoized per partition, so a write costs one month's work however long the
 * history is.
 */
export function createPartitionReader<T extends BaseRecord>(
  transformMonth: (records: T[]) => T[],
): (partitions: MonthlyPartitions<T> | undefined, months?: string[]) => T[] {
  const readMonth = weakMapMemoize((source: MonthSource<T>) =>
    transformMonth(listMonthRecords(source).filter(isLiveRecord<T>)),
  );
  return (partitions = {}, months = listMonths(partitions)) => {
    const sources = months.map((month) => getPropertySource(partitions, month) as MonthSource<T>);
    return ([] as T[]).concat(...sources.map((source) => readMonth(source)));
  };
}

export function sortByDate<T extends { date: string }>(records: T[]): T[] {
  return [...records].sort((left, right) => {
    if (left.date === right.date) return 0;
    return left.date < right.date ? -1 : 1;
  });
}
