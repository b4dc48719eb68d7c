import type { Pet } from '@/data/pet';
import type { BaseRecord, Tombstone } from '@/data/record';
import type { StoredState } from '@/data/stored-state';
import type { Therapy } from '@/data/therapy';
import { getNextUpdatedAt, isLiveRecord } from '@/lib/rules/records';
import {
  findStoredRecord,
  type LocatedRecord,
  type RecordTableName,
} from '@/lib/storage/located-records';

/** Two versions of one record: one is stored, and the other was pulled. */
type DeletionConflict<T> = { live: T; tombstone: Tombstone };

function listDeletionConflicts<T extends BaseRecord>(
  state: StoredState,
  pulledRecords: LocatedRecord[],
  table: RecordTableName,
): DeletionConflict<T>[] {
  return pulledRecords
    .filter((located) => located.table === table)
    .flatMap((located) => {
      const pulled = located.record;
      const stored = findStoredRecord(state, located);
      if (!stored || isLiveRecord(stored) === isLiveRecord(pulled)) return [];
      const [live, tombstone] = 'deletedAt' in pulled ? [stored, pulled] : [pulled, stored];
      return { live: live as T, tombstone: tombstone as Tombstone };
    });
}

function isDeletionOutdated({ live, tombstone }: DeletionConflict<BaseRecord>): boolean {
  return live.updatedAt > tombstone.updatedAt;
}

/**
 * The therapies that were deleted together with a pet whose later edit outranks that deletion. Each
 * has an `updatedAt` just after its tombstone's, so that it returns on every phone.
 */
export function listRevivedTherapies(
  state: StoredState,
  pulledRecords: LocatedRecord[],
): Therapy[] {
  const deletedAtByPetId = new Map(
    listDeletionConflicts<Pet>(state, pulledRecords, 'pets')
      .filter(isDeletionOutdated)
      .map(({ tombstone }) => [tombstone.id, tombstone.deletedAt]),
  );
  return listDeletionConflicts<Therapy>(state, pulledRecords, 'therapies')
    .filter((conflict) => !isDeletionOutdated(conflict))
    .filter(({ live, tombstone }) => tombstone.deletedAt === deletedAtByPetId.get(live.petId))
    .map(({ live, tombstone }) => ({
      ...live,
      updatedAt: getNextUpdatedAt(tombstone, Date.parse(tombstone.deletedAt)),
    }));
}
