import partition from 'lodash/partition';

import type { Alert } from '@/data/alert';
import type { BaseRecord, Tombstone } from '@/data/record';
import type { StoredState } from '@/data/stored-state';
import { isNewerRecord } from '@/lib/rules/record-precedence';
import { getNextUpdatedAt, isLiveRecord } from '@/lib/rules/records';

import {
  findStoredRecord,
  getLocationKey,
  getOwnerLocation,
  isFlatTable,
  type LocatedRecord,
} from '../located-records';

/** Gives the backup's record an `updatedAt` later than both versions, so that it wins any merge. */
function reviveRecord(
  located: LocatedRecord,
  stored: BaseRecord | undefined,
  nowMs: number,
): LocatedRecord {
  const { record } = located;
  const latest = stored && stored.updatedAt > record.updatedAt ? stored : record;
  return { ...located, record: { ...record, updatedAt: getNextUpdatedAt(latest, nowMs) } };
}

function listRecordWrites(
  state: StoredState,
  records: LocatedRecord[],
  nowMs: number,
): LocatedRecord[] {
  const revivedOwnerKeys = new Set<string>();
  const writes: LocatedRecord[] = [];

  function hasRevivedOwner(located: LocatedRecord): boolean {
    if (revivedOwnerKeys.size === 0) return false;
    const owner = getOwnerLocation(located);
    return owner !== undefined && revivedOwnerKeys.has(getLocationKey(owner));
  }

  for (const located of records) {
    const { table, record } = located;
    const stored = findStoredRecord(state, located);
    const isDeletedHere = stored !== undefined && !isLiveRecord(stored);
    // Reviving an undone log would show a dose as given that the pet never had.
    if (isDeletedHere && table === 'doseLogs') continue;

    if (isLiveRecord(record) && (isDeletedHere || hasRevivedOwner(located))) {
      if (isFlatTable(table)) revivedOwnerKeys.add(getLocationKey(located));
      writes.push(reviveRecord(located, stored, nowMs));
    } else if (isNewerRecord(record, stored)) {
      writes.push(located);
    }
  }
  return writes;
}

/**
 * Reconciliation decides which alerts exist, and would raise a missing one as new. So a backup
 * deletes no alert, and supplies the state of one that this phone has deleted or raised again.
 */
function mergeAlert(
  state: StoredState,
  located: LocatedRecord,
  hasPetChanges: boolean,
  nowMs: number,
): LocatedRecord | undefined {
  const alert = located.record as Alert | Tombstone;
  const stored = findStoredRecord(state, located) as Alert | Tombstone;
  if (!isLiveRecord(alert)) return undefined;

  const isStateLost = isLiveRecord(stored)
    ? stored.state === 'new' && stored.createdAt > alert.updatedAt
    : hasPetChanges;
  if (isStateLost && alert.state !== 'new') return reviveRecord(located, stored, nowMs);
  return isNewerRecord(alert, stored) ? located : undefined;
}

/**
 * The writes that merge a backup's `records` into `state`. The latest `updatedAt` wins, except that
 * a record deleted on this phone is revived, with all records that it owns.
 */
export function listRestoreWrites(
  state: StoredState,
  records: LocatedRecord[],
  nowMs: number,
): LocatedRecord[] {
  const [knownAlerts, otherRecords] = partition(
    records,
    (located) => located.table === 'alerts' && findStoredRecord(state, located) !== undefined,
  );
  const writes = listRecordWrites(state, otherRecords, nowMs);
  const changedIds = new Set(writes.map(({ ownerId, id }) => ownerId ?? id));
  const alertWrites = knownAlerts.flatMap(
    (located) => mergeAlert(state, located, changedIds.has(located.ownerId ?? ''), nowMs) ?? [],
  );
  return writes.concat(alertWrites);
}
