// Dose logs are nearly nine in ten records, and most of their months are never read. In the state,
// such a month is a getter that unpacks the row's text. These functions avoid calling it.
import once from 'lodash/once';

import type { BaseRecord, MonthlyPartitions, RecordTable, Tombstone } from '@/data/record';

import { expandDoseTuples, indexRecordsById } from './partition-codec';

/** `listRecords` takes half the time of the getter, which also indexes the records by id. */
type MonthGetter<T extends BaseRecord> = {
  (): RecordTable<T>;
  listRecords(): (T | Tombstone)[];
};

/** Its reference changes only when the month does. */
export type MonthSource<T extends BaseRecord> = RecordTable<T> | MonthGetter<T>;

export function createMonthGetter(rowText: string): MonthGetter<BaseRecord> {
  const listRecords = once(() => expandDoseTuples(JSON.parse(rowText).records));
  const getPartition = once(() => indexRecordsById(listRecords()));
  return Object.assign(getPartition, { listRecords });
}

/** The getter of `parent[key]` if it has one, and otherwise its value. */
export function getPropertySource(parent: object, key: string): unknown {
  const descriptor = Object.getOwnPropertyDescriptor(parent, key);
  return descriptor?.get ?? descriptor?.value;
}

export function listMonthRecords<T extends BaseRecord>(source: MonthSource<T>): (T | Tombstone)[] {
  return typeof source === 'function' ? source.listRecords() : Object.values(source);
}

/** Like `{ ...partitions, ...changedPartitions }`, but copies a getter instead of calling it. */
export function mergePartitions<T extends BaseRecord>(
  partitions: MonthlyPartitions<T>,
  changedPartitions: MonthlyPartitions<T>,
): MonthlyPartitions<T> {
  const descriptors = {
    ...Object.getOwnPropertyDescriptors(partitions),
    ...Object.getOwnPropertyDescriptors(changedPartitions),
  };
  return Object.defineProperties({}, descriptors);
}
