import type { BaseRecord, PartitionedTable, RecordTable } from '@/data/record';
import type { LocalState, StoredState } from '@/data/stored-state';
import { isLiveRecord } from '@/lib/rules/records';

import { type Row, type StateTree, STORAGE_FORMAT, type TableDefinition } from './format';
import { listChangedRows } from './state-rows';

export type RecordTableName = Exclude<keyof StoredState, keyof LocalState>;
type RecordTableDefinition = Exclude<TableDefinition, { layout: 'single' }>;

/** Only a partitioned table has `ownerId` and `month`. A record never changes its location. */
export type RecordLocation = {
  table: RecordTableName;
  ownerId?: string;
  month?: string;
  id: string;
};

/** `record` may be a tombstone. */
export type LocatedRecord = RecordLocation & { record: BaseRecord };

/** The tables that hold records, owners first. The phone's settings are not among them. */
export const RECORD_TABLES = Object.fromEntries(
  Object.entries(STORAGE_FORMAT.tables).filter(([, { layout }]) => layout !== 'single'),
) as Record<RecordTableName, RecordTableDefinition>;

export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as RecordTableName[];

export function isRecordTableName(name: string): name is RecordTableName {
  return RECORD_TABLE_NAMES.includes(name as RecordTableName);
}

/** True for a table with one row per record, and false for one that is partitioned by month. */
export function isFlatTable(table: RecordTableName): boolean {
  return RECORD_TABLES[table].layout === 'flat';
}

/** A string that is unique to `location`. */
export function getLocationKey({ table, ownerId, month, id }: RecordLocation): string {
  return month === undefined ? `${table}/${id}` : `${table}/${ownerId}/${month}/${id}`;
}

export function parseLocationKey(key: string): RecordLocation {
  const [table, ...path] = key.split('/') as [RecordTableName, ...string[]];
  if (isFlatTable(table)) return { table, id: path[0] };
  const [ownerId, month, id] = path;
  return { table, ownerId, month, id };
}

/** Undefined for a table without an owner, and for a flat table's tombstone, which names none. */
export function getOwnerLocation({
  table,
  ownerId,
  record,
}: LocatedRecord): RecordLocation | undefined {
  const { owner } = RECORD_TABLES[table];
  if (!owner) return undefined;
  const id = ownerId ?? (record as StateTree)[owner.idField];
  return typeof id === 'string' ? { table: owner.table, id } : undefined;
}

/** The storage rows of `tableNames`, owners first. */
export function listRecordRows(
  state: StoredState,
  tableNames: RecordTableName[] = RECORD_TABLE_NAMES,
): Row[] {
  const tables = Object.fromEntries(tableNames.map((name) => [name, state[name]]));
  return listChangedRows(STORAGE_FORMAT, {}, tables);
}

export function listRowRecords({ path, value }: Row): LocatedRecord[] {
  const table = path[0] as RecordTableName;
  if (isFlatTable(table)) {
    return [{ table, id: path[1], record: value as BaseRecord }];
  }
  const [, ownerId, month] = path;
  const partition = value as RecordTable<BaseRecord>;
  return Object.keys(partition).map((id) => ({ table, ownerId, month, id, record: partition[id] }));
}

/** Every record and tombstone of `tableNames`, by default of all tables, owners first. */
export function listLocatedRecords(
  state: StoredState,
  tableNames?: RecordTableName[],
): LocatedRecord[] {
  return listRecordRows(state, tableNames).flatMap(listRowRecords);
}

/** The record or tombstone at a location. */
export function findStoredRecord(
  state: StoredState,
  { table, ownerId, month, id }: RecordLocation,
): BaseRecord | undefined {
  return ownerId === undefined || month === undefined
    ? (state[table] as RecordTable<BaseRecord>)[id]
    : (state[table] as PartitionedTable<BaseRecord>)[ownerId]?.[month]?.[id];
}

/** Whether `located` is a live pet or therapy of which `state` holds a tombstone. */
export function isOwnerRevival(state: StoredState, located: LocatedRecord): boolean {
  if (!isFlatTable(located.table)) return false;
  const stored = findStoredRecord(state, located);
  return stored !== undefined && !isLiveRecord(stored) && isLiveRecord(located.record);
}
