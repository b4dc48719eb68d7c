import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';

import type { Alert } from '@/data/alert';
import type { Pet } from '@/data/pet';
import { RECORD_DATE_RANGE, type Tombstone } from '@/data/record';
import type { StoredState } from '@/data/stored-state';
import {
  createTombstone,
  findLiveRecord,
  isLiveRecord,
  listLiveRecords,
} from '@/lib/rules/records';
import {
  getLocationKey,
  getOwnerLocation,
  isFlatTable,
  listLocatedRecords,
  type LocatedRecord,
  RECORD_TABLE_NAMES,
  type RecordTableName,
} from '@/lib/storage/located-records';

import { recordsWritten, type RecordWrites, type WriteOrigin } from '../actions';
import { keysEnqueued } from '../sync/slices';
import type { AppThunk } from '../types';
import { reconcilePetAlerts, reconcilePetHealthAlerts } from './alerts';

/**
 * Leaves nothing under an owner that is deleted once `batch` is written. A flat record, stored or
 * incoming, gets a tombstone that does not depend on the clock. A partitioned one is dropped.
 */
function cascadeDeletions(state: StoredState, batch: LocatedRecord[]): LocatedRecord[] {
  const flatWrites = batch.filter(({ table }) => isFlatTable(table));
  const storedRecords = listLocatedRecords(state, RECORD_TABLE_NAMES.filter(isFlatTable));
  const flatRecords = new Map(
    [...storedRecords, ...flatWrites].map((located) => [getLocationKey(located), located]),
  );

  function findOwnerTombstone(located: LocatedRecord): Tombstone | undefined {
    const location = getOwnerLocation(located);
    const owner = location && flatRecords.get(getLocationKey(location))?.record;
    return isLiveRecord(owner) ? undefined : owner;
  }

  const tombstones = [...flatRecords.values()].flatMap((located) => {
    const owner = findOwnerTombstone(located);
    if (!owner) return [];
    return { ...located, record: createTombstone(located.record, Date.parse(owner.deletedAt)) };
  });
  const partitionWrites = batch.filter(
    (located) => !isFlatTable(located.table) && !findOwnerTombstone(located),
  );
  return flatWrites.concat(tombstones, partitionWrites);
}

function groupWritesByTable(records: LocatedRecord[]): RecordWrites {
  return mapValues(groupBy(records, 'table'), (writes, table) =>
    isFlatTable(table as RecordTableName) ? writes.map(({ record }) => record) : writes,
  );
}

/** The dates from which `write` can affect check-in alerts. A tombstone has only its month. */
function listAffectedDates({ table, month, record }: LocatedRecord): string[] {
  if (table !== 'checkIns' && table !== 'alerts') return [];
  const monthStartDate = `${month}-01`;
  return [monthStartDate, (record as Partial<Alert>).raisedDate ?? monthStartDate];
}

/** `writes` are the written records that `pet` owns directly. */
function reconcileWrittenPet(
  pet: Pet,
  previous: Pet | undefined,
  writes: LocatedRecord[],
): AppThunk {
  return (dispatch) => {
    // The appetite rule depends on the species.
    const fromDate =
      pet.species === previous?.species
        ? min(writes.flatMap(listAffectedDates))
        : RECORD_DATE_RANGE.startDate;
    if (fromDate) dispatch(reconcilePetAlerts(pet.id, fromDate));
    if (!previous || writes.length > 0) dispatch(reconcilePetHealthAlerts(pet.id));
  };
}

/**
 * Writes validated records, given in any order, in one action, then reconciles the alerts of their
 * pets. It compares no versions: the caller selects the records, for example with `isNewerRecord`.
 */
export function applyLocatedRecords(
  records: LocatedRecord[],
  origin: WriteOrigin = 'local',
): AppThunk {
  return (dispatch, getState) => {
    if (records.length === 0) return;
    const previousState = getState();
    const writes = cascadeDeletions(previousState, records);
    dispatch(recordsWritten(groupWritesByTable(writes), origin));
    // The server lacks the tombstones that the cascade added to pulled records.
    const addedTombstones = origin === 'sync' ? difference(writes, records) : [];
    if (addedTombstones.length > 0) dispatch(keysEnqueued(addedTombstones.map(getLocationKey)));

    const writesByOwnerId = groupBy(writes, 'ownerId');
    for (const pet of listLiveRecords(getState().pets)) {
      const previous = findLiveRecord(previousState.pets, pet.id);
      dispatch(reconcileWrittenPet(pet, previous, writesByOwnerId[pet.id] ?? []));
    }
  };
}
