import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import type { Pet } from '@/data/pet';
import type { StoredState } from '@/data/stored-state';
import { isNewerRecord } from '@/lib/rules/record-precedence';
import { isLiveRecord } from '@/lib/rules/records';

import type { Backup } from './backup-file';
import type { LocatedRecord, RecordTableName } from '../located-records';

export type BackupSummary = {
  pets: Pet[];
  /** Live records by table. */
  recordCounts: Partial<Record<RecordTableName, number>>;
  /** The names of this phone's pets and therapies that a newer tombstone in the backup deletes. */
  deletedNames: string[];
};

function findDeletedName(
  state: StoredState,
  { table, id, record }: LocatedRecord,
): string | undefined {
  if (table !== 'pets' && table !== 'therapies') return undefined;
  const stored = state[table][id];
  return stored && 'name' in stored && isNewerRecord(record, stored) ? stored.name : undefined;
}

export function summarizeBackup(state: StoredState, { records }: Backup): BackupSummary {
  const liveRecords = records.filter(({ record }) => isLiveRecord(record));
  const tombstones = records.filter(({ record }) => !isLiveRecord(record));
  const pets = liveRecords
    .filter(({ table }) => table === 'pets')
    .map(({ record }) => record as Pet);
  return {
    pets: sortBy(pets, 'createdAt'),
    recordCounts: countBy(liveRecords, 'table'),
    deletedNames: tombstones.flatMap((tombstone) => findDeletedName(state, tombstone) ?? []),
  };
}
